import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../store/ThemeProvider';
import { MOTION_DURATION_MS, radii } from '../../theme/tokens';
import { ListRow } from './ListRow';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

type Props = Pick<ComponentProps<typeof ListRow>, 'title' | 'subtitle' | 'leading'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch. */
export function ToggleRow({ value, onChange, ...rowProps }: Props) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) }
    ]
  }));

  const track = (
    <View
      style={[styles.track, { backgroundColor: value ? colors.accentFill : colors.outlineStrong }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onAccentFill }, thumbStyle]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role='switch'
      isChecked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill }
});
