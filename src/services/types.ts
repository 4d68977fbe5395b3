import type { ApiClient } from '../lib/api/client';
import type { Observable, Unsubscribe } from '../lib/observable';

export type Clock = { now: () => Date };

export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

export type TokenStorage = {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type Reminder = { recordId: string; fireAt: Date; title: string; body: string };

export type ScheduledReminder = Reminder & { id: string };

export type Notifier = {
  /** Resolves with the notification's id. `recordId` names the exam, deadline or class. */
  schedule: (recordId: string, fireAt: Date, title: string, body: string) => Promise<string>;
  cancel: (id: string) => Promise<void>;
  listScheduled: () => Promise<ScheduledReminder[]>;
  permission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps: (listener: (recordId: string) => void) => Unsubscribe;
};

export type Photo = { uri: string; width: number; height: number };

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPicker = {
  pickPhoto: (source: PhotoSource) => Promise<Photo | 'cancelled' | 'denied'>;
  /** Resolves with the photo that was taken while Android destroyed the app's activity. */
  recoverPhoto: () => Promise<Photo | null>;
};

export type PixelRect = { originX: number; originY: number; width: number; height: number };

/** The operations apply in the order of these fields. */
export type PhotoEdit = {
  rotationDegrees: number;
  crop: PixelRect;
  outputWidth: number;
  quality: number;
};

export type PhotoEditor = {
  /** Writes a new JPEG file without EXIF data, and resolves with its URI. */
  renderJpeg: (uri: string, edit: PhotoEdit) => Promise<string>;
};

export type TextFile = { name: string; mimeType: string; content: string };

export type FileAccess = {
  openFile: (uri: string) => Promise<Blob>;
  deleteFile: (uri: string) => void;
  shareFile: (file: TextFile) => Promise<void>;
  /** Deletes the copies that `shareFile` left for the receiving apps. */
  deleteSharedFiles: () => void;
};

export type AppearanceMode = 'system' | 'light' | 'dark';

export type SystemControls = {
  openSettings: () => Promise<void>;
  /** Applies `mode` to native views, such as pickers and the keyboard. */
  setAppearance: (mode: AppearanceMode) => void;
};

/** Everything that the app needs from outside JavaScript. The entry point supplies it. */
export type Services = {
  api: ApiClient;
  clock: Clock;
  createId: () => string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  isConnected: Observable<boolean>;
  isForeground: Observable<boolean>;
  notifier: Notifier;
  photoPicker: PhotoPicker;
  photoEditor: PhotoEditor;
  files: FileAccess;
  system: SystemControls;
};
