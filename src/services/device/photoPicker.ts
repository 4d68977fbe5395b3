import * as ImagePicker from 'expo-image-picker';
import type { Photo, PhotoPicker } from '../types';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function extractPhoto(result: ImagePicker.ImagePickerResult): Photo | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    if (source === 'gallery') {
      // The system's photo picker needs no permission.
      return extractPhoto(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)) ?? 'cancelled';
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    return extractPhoto(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)) ?? 'cancelled';
  },

  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? extractPhoto(result) : null;
  }
};
