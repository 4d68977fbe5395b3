import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import type { IconName } from '../../theme/icons';
import { minHeights, radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'outline' | 'accentOutline' | 'danger';
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style
}: Props) {
  const { colors } = useTheme();
  const { fill, border, text } = {
    primary: { fill: colors.accentFill, border: colors.accentFill, text: colors.onAccentFill },
    outline: { fill: colors.card, border: colors.outline, text: colors.foreground },
    accentOutline: { fill: colors.card, border: colors.outline, text: colors.accent },
    danger: { fill: colors.dangerSoft, border: colors.dangerSoft, text: colors.danger }
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={text} />}
      {icon && !isBusy && <Icon name={icon} color={text} />}
      <Typography variant='button' color={text} isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: minHeights.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1
  }
});
