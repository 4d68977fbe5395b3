import { compressPhoto } from './photoCompression';

const MEGABYTE = 1024 * 1024;

/** Each rendered file has the next of `sizes`, and its index as its URI. */
function createServices(sizes) {
  const renderJpeg = jest.fn(async () => String(renderJpeg.mock.calls.length - 1));
  return {
    photoEditor: { renderJpeg },
    files: { openFile: async (uri) => ({ size: sizes[uri] }), deleteFile: jest.fn() }
  };
}

function compressCrop(services, width = 4000, height = 3000) {
  return compressPhoto(services, 'photo', {
    rotationDegrees: 0,
    crop: { originX: 0, originY: 0, width, height }
  });
}

test.each([
  [4000, 3000, 3000],
  [3000, 4000, 2250],
  [800, 600, 800]
])('a crop of %d x %d pixels becomes %d wide', async (width, height, outputWidth) => {
  const services = createServices([1000]);

  await compressCrop(services, width, height);

  expect(services.photoEditor.renderJpeg.mock.calls).toMatchObject([['photo', { outputWidth }]]);
});

test('a file over 1 MB is deleted and compressed further', async () => {
  const services = createServices([1.2 * MEGABYTE, 0.8 * MEGABYTE]);

  expect(await compressCrop(services)).toBe('1');
  expect(services.files.deleteFile.mock.calls).toEqual([['0']]);
});

test('a photo that stays over 4 MB is refused', async () => {
  await expect(compressCrop(createServices(Array(3).fill(5 * MEGABYTE)))).rejects.toThrow(
    'under 4 MB'
  );
});
