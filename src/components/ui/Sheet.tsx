import type { PropsWithChildren } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../store/ThemeProvider';
import { fixedColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { Typography } from './Typography';

export type SheetProps = { isOpen: boolean; onClose: () => void };

type Props = PropsWithChildren<SheetProps & { title: string; isTitleHidden?: boolean }>;

export function Sheet({ isOpen, onClose, title, isTitleHidden, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  if (!isOpen) return null;

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={Keyboard.dismiss}
      onRequestClose={onClose}
    >
      <View style={[styles.overlay, { paddingTop: insets.top }]}>
        <Pressable
          role='button'
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
        <View style={[styles.sheet, { backgroundColor: colors.card }]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {!isTitleHidden && (
              <Typography variant='heading' role='heading' style={styles.title}>
                {title}
              </Typography>
            )}
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: fixedColors.scrim },
  backdrop: { flexGrow: 1, minHeight: 56, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero
  },
  content: { padding: spacing.lg, gap: spacing.md },
  title: { paddingTop: spacing.xs }
});
