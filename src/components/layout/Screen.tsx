import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../store/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { Column } from '../ui/Flex';

/** The root of every screen: the background, clear of the status bar. */
export function Screen({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Column
      fill
      style={{
        backgroundColor: colors.background,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right
      }}
    >
      {children}
    </Column>
  );
}

/** Scrolling content inside the screen's margins. */
export function ScreenBody({
  isCentered,
  ...scrollProps
}: ScrollViewProps & { isCentered?: boolean }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        screenStyles.content,
        isCentered && screenStyles.centered,
        { paddingBottom: bottom + spacing.lg }
      ]}
    />
  );
}

/** The buttons at the bottom of a screen, clear of the home bar. */
export function ScreenFooter(viewProps: ViewProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column
      {...viewProps}
      gap='sm'
      style={[
        screenStyles.footer,
        { backgroundColor: colors.background, paddingBottom: bottom + spacing.md }
      ]}
    />
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.md
  },
  centered: { justifyContent: 'center' },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md }
});
