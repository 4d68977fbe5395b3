import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../../src/lib/api/client';
import { createObservable, type Observable } from '../../src/lib/observable';
import { observeForeground } from '../../src/services/device/foreground';
import { photoEditor } from '../../src/services/device/photoEditor';
import { photoPicker } from '../../src/services/device/photoPicker';
import type { FileAccess, PhotoPicker, Services, TokenStorage } from '../../src/services/types';
import { FakeNotifier } from '../FakeNotifier';

const TOKEN_KEY = 'preview/token';

type BrowserServices = Services & { notifier: FakeNotifier };

const tokenStorage: TokenStorage = {
  loadToken: () => AsyncStorage.getItem(TOKEN_KEY),
  saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY)
};

/** Sharing a file downloads it. */
function createFileAccess(): FileAccess {
  const downloadUrls: string[] = [];
  return {
    openFile: async (uri) => (await fetch(uri)).blob(),
    deleteFile: (uri) => URL.revokeObjectURL(uri),
    async shareFile({ name, mimeType, content }) {
      const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      downloadUrls.push(href);
      Object.assign(document.createElement('a'), { href, download: name }).click();
    },
    deleteSharedFiles: () => downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url))
  };
}

// NetInfo misses the browser's `online` and `offline` events.
function observeConnection(): Observable<boolean> {
  const isConnected = createObservable(navigator.onLine);
  window.addEventListener('online', () => isConnected.setValue(true));
  window.addEventListener('offline', () => isConnected.setValue(false));
  return isConnected;
}

const deniedCameraPicker: PhotoPicker = {
  ...photoPicker,
  pickPhoto: async (source) => (source === 'camera' ? 'denied' : photoPicker.pickPhoto(source))
};

/** Opening the preview with `?permissions=denied` refuses notifications and the camera. */
export function createBrowserServices(apiUrl: string): BrowserServices {
  const isDenied = new URLSearchParams(window.location.search).get('permissions') === 'denied';
  const clock = { now: () => new Date() };
  return {
    api: createApiClient(apiUrl),
    clock,
    createId: randomUUID,
    storage: AsyncStorage,
    tokenStorage,
    isConnected: observeConnection(),
    isForeground: observeForeground(),
    notifier: new FakeNotifier(clock, isDenied ? 'denied' : 'granted'),
    photoPicker: isDenied ? deniedCameraPicker : photoPicker,
    photoEditor,
    files: createFileAccess(),
    system: {
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      setAppearance(mode) {
        document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
      }
    }
  };
}
