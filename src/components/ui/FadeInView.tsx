import { useLayoutEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../../theme/tokens';

const START_OPACITY = 0.2;

type Props = ViewProps & { contentKey: string | undefined };

/** Fades in on mount and whenever `contentKey` changes, without remounting its children. */
export function FadeInView({ contentKey, style, ...viewProps }: Props) {
  const opacity = useSharedValue(START_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const lastKeyRef = useRef<Props['contentKey'] | null>(null);

  useLayoutEffect(() => {
    // A layout effect also runs when its frozen tab is shown again.
    if (contentKey === lastKeyRef.current) return;
    lastKeyRef.current = contentKey;
    opacity.set(START_OPACITY);
    opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [contentKey, opacity]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
