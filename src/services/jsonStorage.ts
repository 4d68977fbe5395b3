import type { KeyValueStorage } from './types';

export async function readJson<T>(
  storage: KeyValueStorage,
  key: string,
  defaultValue: T
): Promise<T> {
  const text = await storage.getItem(key);
  return text === null ? defaultValue : JSON.parse(text);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
