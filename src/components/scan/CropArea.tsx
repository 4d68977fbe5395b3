import type { Dispatch, SetStateAction } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { getRotatedSize, moveCorner, type Corner, type CropBox } from '../../domain/crop';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Photo } from '../../services/types';
import { fixedColors } from '../../theme/colors';
import { CropHandle, HANDLE_SIZE } from './CropHandle';

const CORNERS: Corner[] = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' }
];

type Props = {
  photo: Photo;
  rotationDegrees: number;
  box: CropBox;
  setBox: Dispatch<SetStateAction<CropBox>>;
};

export function CropArea({ photo, rotationDegrees, box, setBox }: Props) {
  const { t } = useTranslation();
  const { handleLayout, ...available } = useLayoutSize();
  const rotated = getRotatedSize(photo, rotationDegrees);
  const scale = Math.min(
    (available.width - HANDLE_SIZE) / rotated.width,
    (available.height - HANDLE_SIZE) / rotated.height
  );
  const width = rotated.width * scale;
  const height = rotated.height * scale;
  const scrimWidths = {
    borderLeftWidth: box.left * width,
    borderTopWidth: box.top * height,
    borderRightWidth: (1 - box.right) * width,
    borderBottomWidth: (1 - box.bottom) * height
  };

  return (
    <View testID='crop-area' onLayout={handleLayout} style={[styles.area, styles.centered]}>
      {scale > 0 && (
        // The padding keeps the handles inside their parent, where Android delivers touches.
        <View style={styles.canvas}>
          <View style={[styles.centered, { width, height }]}>
            <Image
              alt={t('scan.crop.photo')}
              source={{ uri: photo.uri }}
              resizeMethod='resize'
              style={[
                styles.photo,
                {
                  width: photo.width * scale,
                  height: photo.height * scale,
                  transform: [{ rotate: `${rotationDegrees}deg` }]
                }
              ]}
            />
            <View style={[StyleSheet.absoluteFill, styles.scrim, scrimWidths]}>
              <View style={styles.outline} />
            </View>
          </View>
          {CORNERS.map((corner, index) => (
            <CropHandle
              key={index}
              corner={corner}
              x={box[corner.horizontal] * width}
              y={box[corner.vertical] * height}
              onMove={(deltaX, deltaY) =>
                setBox((current) => moveCorner(current, corner, deltaX / width, deltaY / height))
              }
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', padding: HANDLE_SIZE / 2 },
  photo: { position: 'absolute' },
  scrim: { borderColor: fixedColors.scrim },
  outline: { flex: 1, borderWidth: 1, borderColor: fixedColors.white }
});
