import { StyleSheet } from 'react-native';
import type { IconName } from '../../theme/icons';
import { minHeights, radii } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  size?: number;
  color?: string;
  fill?: string;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, size, color, fill, disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: minHeights.touchTarget,
    height: minHeights.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill
  }
});
