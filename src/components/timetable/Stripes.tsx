import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';

const STRIPE_PITCH = 14;

type Props = { color: string };

/** The diagonal stripes that mark an exam. They fill the parent. */
export function Stripes({ color }: Props) {
  const { width, height, handleLayout } = useLayoutSize();
  const stripeCount = Math.ceil((width + height) / STRIPE_PITCH) + 1;
  const reach = height + STRIPE_PITCH;
  const path = Array.from(
    { length: stripeCount },
    (_, index) => `M${index * STRIPE_PITCH} ${-STRIPE_PITCH / 2}l${-reach} ${reach}`
  ).join('');
  return (
    <View aria-hidden onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={color} strokeWidth={5} strokeOpacity={0.16} />
      </Svg>
    </View>
  );
}
