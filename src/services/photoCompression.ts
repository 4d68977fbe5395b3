import type { PhotoEdit, Services } from './types';

const MEGABYTE = 1024 * 1024;
// Small print on a faculty-wide sheet stays legible at this size.
const MAX_SIDE_PIXELS = 3000;

// Students pay for each megabyte, so the first two attempts aim far below the API's 4 MB.
const ATTEMPTS = [
  { maxSidePixels: MAX_SIDE_PIXELS, quality: 0.7, maxBytes: MEGABYTE },
  { maxSidePixels: MAX_SIDE_PIXELS, quality: 0.5, maxBytes: MEGABYTE },
  { maxSidePixels: 2400, quality: 0.5, maxBytes: 4 * MEGABYTE }
];

/** Resolves with the URI of a temporary JPEG, which the caller deletes. */
export async function compressPhoto(
  { photoEditor, files }: Pick<Services, 'photoEditor' | 'files'>,
  sourceUri: string,
  edit: Pick<PhotoEdit, 'rotationDegrees' | 'crop'>
): Promise<string> {
  const { width, height } = edit.crop;
  for (const { maxSidePixels, quality, maxBytes } of ATTEMPTS) {
    const outputWidth = Math.floor(width * Math.min(1, maxSidePixels / Math.max(width, height)));
    const uri = await photoEditor.renderJpeg(sourceUri, { ...edit, outputWidth, quality });
    if ((await files.openFile(uri)).size < maxBytes) return uri;
    files.deleteFile(uri);
  }
  throw new Error(`A crop of ${width} x ${height} pixels does not compress to under 4 MB`);
}
