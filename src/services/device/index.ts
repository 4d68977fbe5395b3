import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../../lib/api/client';
import type { Services } from '../types';
import { observeConnection } from './connection';
import './cryptoPolyfill';
import { files } from './files';
import { observeForeground } from './foreground';
import { createNotifier } from './notifier';
import { photoEditor } from './photoEditor';
import { photoPicker } from './photoPicker';
import { system } from './system';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    api: createApiClient(apiUrl),
    clock: { now: () => new Date() },
    createId: randomUUID,
    storage: AsyncStorage,
    tokenStorage,
    isConnected: observeConnection(apiUrl),
    isForeground: observeForeground(),
    notifier: createNotifier(),
    photoPicker,
    photoEditor,
    files,
    system
  };
}
