import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type LayoutSize = {
  width: number;
  height: number;
  handleLayout: (event: LayoutChangeEvent) => void;
};

/** Measures the view whose `onLayout` is `handleLayout`. Both sizes are 0 until then. */
export function useLayoutSize(): LayoutSize {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen under another one reports an empty layout.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return { width, height, handleLayout };
}
