import { createContext, use, useState, type PropsWithChildren } from 'react';
import { StyleSheet, Text, type LayoutChangeEvent } from 'react-native';
import { textVariants } from '../theme/tokens';

const MAX_SIDE_BY_SIDE_SCALE = 1.35;
const PROBE_STYLE = textVariants.secondary;

const TextScaleContext = createContext(1);

/** Returns how much larger than designed the system draws small text. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

/** True when text is so large that side-by-side layouts stack. */
export function useIsTextLarge(): boolean {
  return useTextScale() > MAX_SIDE_BY_SIDE_SCALE;
}

/** Measures a line of text, because Android 14 does not scale it linearly with `fontScale`. */
export function TextScaleProvider({ children }: PropsWithChildren) {
  const [textScale, setTextScale] = useState(1);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const ratio = nativeEvent.layout.height / PROBE_STYLE.lineHeight;
    setTextScale(Math.max(1, Math.round(ratio * 10) / 10));
  }

  return (
    <TextScaleContext value={textScale}>
      <Text aria-hidden onLayout={handleLayout} style={styles.probe}>
        .
      </Text>
      {children}
    </TextScaleContext>
  );
}

const styles = StyleSheet.create({
  probe: { ...PROBE_STYLE, position: 'absolute', opacity: 0 }
});
