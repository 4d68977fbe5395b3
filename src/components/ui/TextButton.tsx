import { StyleSheet } from 'react-native';
import { useTheme } from '../../store/ThemeProvider';
import { minHeights, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = { label: string; onPress: () => void; color?: string; hasChevron?: boolean };

export function TextButton({ label, onPress, color, hasChevron }: Props) {
  const { colors } = useTheme();
  const textColor = color ?? colors.accent;
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Typography variant='control' color={textColor}>
        {label}
      </Typography>
      {hasChevron && <Icon name='chevronRight' size={16} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: minHeights.touchTarget,
    minWidth: minHeights.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs
  }
});
