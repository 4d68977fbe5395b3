import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { clamp } from '../../lib/math';
import { fixedColors } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Typography } from './Typography';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const MIN_SIZE = 86;
const STROKE_WIDTH = 7;

type Props = { fraction: number; value: string; unit: string };

/** The ring on a hero card. It grows with its text. */
export function RingGauge({ fraction, value, unit }: Props) {
  const { width, height, handleLayout } = useLayoutSize();
  const size = Math.max(MIN_SIZE, Math.hypot(width, height) + spacing.md);
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View style={[styles.gauge, { minWidth: size, minHeight: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.ring}>
        <Circle {...ring} stroke={fixedColors.heroTrack} />
        {fraction > 0 && (
          <Circle
            {...ring}
            stroke={fixedColors.white}
            strokeLinecap='round'
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
          />
        )}
      </Svg>
      <View onLayout={handleLayout}>
        <Typography variant='heading' color={fixedColors.white} isCentered isTabular>
          {value}
        </Typography>
        <Typography variant='caption' color={fixedColors.white} isCentered>
          {unit}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] }
});
