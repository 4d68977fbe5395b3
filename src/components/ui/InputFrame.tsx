import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { IconName } from '../../theme/icons';
import { minHeights, radii, spacing } from '../../theme/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

type Props = PropsWithChildren<{ icon?: IconName; isFocused?: boolean; hasError?: boolean }>;

/** The outlined box that all inputs share. */
export function InputFrame({ icon, isFocused, hasError, children }: Props) {
  const { colors } = useTheme();
  const idleColor = isFocused ? colors.accent : colors.outline;
  return (
    <Row
      style={[
        styles.frame,
        icon && styles.withIcon,
        { backgroundColor: colors.card, borderColor: hasError ? colors.danger : idleColor }
      ]}
    >
      {children}
      {icon && <Icon name={icon} size={18} />}
    </Row>
  );
}

/** The value of an input that opens a picker instead of the keyboard. */
export function InputValue({ text, isPlaceholder }: { text: string; isPlaceholder?: boolean }) {
  return (
    <Typography variant='input' isMuted={isPlaceholder} style={styles.value}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: minHeights.input, borderWidth: 1, borderRadius: radii.card },
  withIcon: { paddingRight: spacing.sm },
  value: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm }
});
