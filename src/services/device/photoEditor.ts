import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoEditor } from '../types';

export const photoEditor: PhotoEditor = {
  async renderJpeg(uri, { rotationDegrees, crop, outputWidth, quality }) {
    const context = ImageManipulator.manipulate(uri);
    context.rotate(rotationDegrees).crop(crop).resize({ width: outputWidth });
    // The native bitmaps are released at once, because each takes tens of megabytes.
    const image = await context.renderAsync();
    try {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      image.release();
      context.release();
    }
  }
};
