import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');

const PHOTO = { uri: 'file:///photo.jpg', width: 40, height: 30 };

test('a denied camera is not launched', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.pickPhoto('camera')).toBe('denied');
});

test('a photo from the camera keeps only its URI and size', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...PHOTO, exif: {} }]
  });

  expect(await photoPicker.pickPhoto('camera')).toEqual(PHOTO);
});

test('closing the gallery cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhoto('gallery')).toBe('cancelled');
});

test.each([
  [{ canceled: false, assets: [PHOTO] }, PHOTO],
  [{ code: 'ERR', message: 'Failed' }, null],
  [null, null]
])('the pending result %j recovers %j', async (result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.recoverPhoto()).toEqual(expected);
});
