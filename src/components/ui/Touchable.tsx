import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from 'react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a pressed state, a disabled state and a light haptic. */
export function Touchable({ onPress, style, disabled, role = 'button', ...pressableProps }: Props) {
  function handlePress(event: GestureResponderEvent) {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 }
});
