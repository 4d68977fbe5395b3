import { randomUUID } from 'node:crypto';
import { createApiClient } from '../src/lib/api/client';
import { createObservable } from '../src/lib/observable';
import type { FakeServer } from './fakeServer/FakeServer';

export const EMAIL = 'student@example.com';

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    removeItem: async (key: string) => void values.delete(key)
  };
}

/** Returns the services that sync needs, in memory and connected to `server`. */
export function createFakeDevice(server: FakeServer) {
  const isConnected = createObservable(true);
  const keychain = createMemoryStorage();
  // A test replaces `network.fetch` to inject a fault.
  const network = { fetch: (request: Request) => server.handleRequest(request) };

  const api = createApiClient('https://api.test', {
    async fetch(request) {
      if (!isConnected.getValue()) throw new TypeError('Network request failed');
      return network.fetch(request);
    },
    createSocket: () => server.createSocket()
  });

  return {
    api,
    network,
    clock: { now: () => new Date() },
    createId: () => randomUUID(),
    storage: createMemoryStorage(),
    tokenStorage: {
      loadToken: () => keychain.getItem('token'),
      saveToken: (token: string) => keychain.setItem('token', token),
      deleteToken: () => keychain.removeItem('token')
    },
    isConnected,
    isForeground: createObservable(true)
  };
}

/** A `fetch` that never responds, and rejects when its request is aborted. */
export function hangUntilAborted(request: Request): Promise<Response> {
  return new Promise((_, reject) => {
    request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}
