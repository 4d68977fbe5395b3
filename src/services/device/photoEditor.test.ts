import { ImageManipulator } from 'expo-image-manipulator';
import { photoEditor } from './photoEditor';

test('rotates, crops, resizes and saves as JPEG, then releases the bitmaps', async () => {
  const calls = [];
  const recordCall =
    (name, getResult = () => context) =>
    (...args) => {
      calls.push([name, ...args]);
      return getResult();
    };
  const image = {
    saveAsync: recordCall('save', () => ({ uri: 'output.jpg' })),
    release: recordCall('releaseImage')
  };
  const context = {
    rotate: recordCall('rotate'),
    crop: recordCall('crop'),
    resize: recordCall('resize'),
    release: recordCall('releaseContext'),
    renderAsync: async () => image
  };
  ImageManipulator.manipulate = recordCall('open');
  const crop = { originX: 1, originY: 2, width: 30, height: 40 };

  const uri = await photoEditor.renderJpeg('input.heic', {
    rotationDegrees: 90,
    crop,
    outputWidth: 15,
    quality: 0.7
  });

  expect(uri).toBe('output.jpg');
  expect(calls).toEqual([
    ['open', 'input.heic'],
    ['rotate', 90],
    ['crop', crop],
    ['resize', { width: 15 }],
    ['save', { format: 'jpeg', compress: 0.7 }],
    ['releaseImage'],
    ['releaseContext']
  ]);
});
