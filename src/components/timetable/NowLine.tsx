import { StyleSheet, View } from 'react-native';
import { getMinuteOfDay } from '../../domain/dates';
import { useNow } from '../../hooks/useClock';
import { getSolidColor } from '../../theme/colors';
import { radii } from '../../theme/tokens';

type Props = { gridHeight: number; getOffset: (minuteOfDay: number) => number };

export function NowLine({ gridHeight, getOffset }: Props) {
  const top = getOffset(getMinuteOfDay(useNow()));
  if (top < 0 || top > gridHeight) return null;
  return (
    <View testID='now-line' style={[styles.line, { top }]}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: getSolidColor('red'),
    pointerEvents: 'none'
  },
  dot: {
    position: 'absolute',
    left: -3,
    top: -3,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: getSolidColor('red')
  }
});
