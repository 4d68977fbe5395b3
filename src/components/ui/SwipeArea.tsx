import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MIN_SWIPE_DISTANCE = 48;
// The gesture must move this far sideways before it moves this far up or down.
const DIRECTION_SLOP = 16;

type Props = PropsWithChildren<{
  /** `step` is 1 for a swipe to the next page and -1 for one to the previous. */
  onSwipe: (step: 1 | -1) => void;
}>;

/** It belongs inside a scroll view, which keeps the vertical drags. */
export function SwipeArea({ onSwipe, children }: Props) {
  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_SLOP, DIRECTION_SLOP])
    .failOffsetY([-DIRECTION_SLOP, DIRECTION_SLOP])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 }
});
