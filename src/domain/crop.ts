import { clamp } from '../lib/math';
import type { PixelRect } from '../services/types';

const MIN_CROP_FRACTION = 0.15;

type Size = { width: number; height: number };

/** The edges of a crop, as fractions of the rotated photo's size. */
export type CropBox = { left: number; top: number; right: number; bottom: number };

export type Corner = { horizontal: 'left' | 'right'; vertical: 'top' | 'bottom' };

export const FULL_CROP: CropBox = { left: 0, top: 0, right: 1, bottom: 1 };

export function getRotatedSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the same region after the photo turns a quarter clockwise. */
export function rotateCrop({ left, top, right, bottom }: CropBox): CropBox {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

/** Moves `corner` by fractions of the photo's size, within the photo and a minimum size. */
export function moveCorner(box: CropBox, corner: Corner, deltaX: number, deltaY: number): CropBox {
  const moved: CropBox = {
    left: clamp(box.left + deltaX, 0, box.right - MIN_CROP_FRACTION),
    right: clamp(box.right + deltaX, box.left + MIN_CROP_FRACTION, 1),
    top: clamp(box.top + deltaY, 0, box.bottom - MIN_CROP_FRACTION),
    bottom: clamp(box.bottom + deltaY, box.top + MIN_CROP_FRACTION, 1)
  };
  const { horizontal, vertical } = corner;
  return { ...box, [horizontal]: moved[horizontal], [vertical]: moved[vertical] };
}

export function toPixelRect(box: CropBox, { width, height }: Size): PixelRect {
  const originX = Math.round(box.left * width);
  const originY = Math.round(box.top * height);
  return {
    originX,
    originY,
    width: Math.round(box.right * width) - originX,
    height: Math.round(box.bottom * height) - originY
  };
}
