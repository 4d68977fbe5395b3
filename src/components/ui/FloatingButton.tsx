import { StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding with which a list scrolls clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

type Props = { label: string; onPress: () => void };

export function FloatingButton({ label, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.accentFill }]}
    >
      <Icon name='plus' size={26} color={colors.onAccentFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.hero,
    boxShadow: shadows.accent
  }
});
