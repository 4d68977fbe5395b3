import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Corner } from '../../domain/crop';
import { fixedColors } from '../../theme/colors';

export const HANDLE_SIZE = 48;
const MARK_THICKNESS = 4;
// How far one screen reader swipe moves a corner.
const ACCESSIBILITY_STEP = 16;

type Props = {
  corner: Corner;
  x: number;
  y: number;
  onMove: (deltaX: number, deltaY: number) => void;
};

export function CropHandle({ corner: { horizontal, vertical }, x, y, onMove }: Props) {
  const { t } = useTranslation();
  const gesture = Gesture.Pan()
    .withTestId(`crop-${vertical}-${horizontal}`)
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onMove(changeX, changeY));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const inward =
      nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onMove(horizontal === 'left' ? inward : -inward, vertical === 'top' ? inward : -inward);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role='slider'
        aria-label={t(`scan.crop.corners.${vertical}.${horizontal}`)}
        aria-valuenow={Math.round(x)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.handle, { left: x, top: y }]}
      >
        <View style={[styles.mark, styles[horizontal], styles[vertical]]} />
      </View>
    </GestureDetector>
  );
}

const MARK_INSET = HANDLE_SIZE / 2 - MARK_THICKNESS;

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE },
  mark: { position: 'absolute', width: 26, height: 26, borderColor: fixedColors.white },
  left: { left: MARK_INSET, borderLeftWidth: MARK_THICKNESS },
  right: { right: MARK_INSET, borderRightWidth: MARK_THICKNESS },
  top: { top: MARK_INSET, borderTopWidth: MARK_THICKNESS },
  bottom: { bottom: MARK_INSET, borderBottomWidth: MARK_THICKNESS }
});
