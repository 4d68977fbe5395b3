import { readJson, writeJson } from './jsonStorage';
import type { KeyValueStorage } from './types';

const ONBOARDED_KEY = 'v1/onboarded';

// If storage fails, the only effect is that onboarding shows again.

export function loadIsOnboarded(storage: KeyValueStorage): Promise<boolean> {
  return readJson(storage, ONBOARDED_KEY, false).catch(() => false);
}

export function markOnboarded(storage: KeyValueStorage): Promise<void> {
  return writeJson(storage, ONBOARDED_KEY, true).catch(() => undefined);
}
