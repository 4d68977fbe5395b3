import { WebSocket } from 'ws';
import type { ApiClient, Transport } from '../../src/lib/api/client';
import type { SignInResponse } from '../../src/lib/api/types';
import { startApiProcess, type ApiProcess } from '../apiProcess';
import type { FakeServer } from '../fakeServer/FakeServer';

/** The fake or the real server, with the transport that reaches it. */
export type Backend = ApiProcess & { transport: Transport };

export function createFakeBackend(server: FakeServer): Backend {
  return {
    url: 'https://api.test',
    transport: {
      fetch: (request) => server.handleRequest(request),
      createSocket: () => server.createSocket()
    },
    readCode: async (email) => server.getCode(email)!,
    stop: async () => server.listOpenSockets().forEach((socket) => socket.close())
  };
}

function createNodeSocket(url: string) {
  const socket = new WebSocket(url);
  // Unlike a phone's socket, `ws` throws an error that has no listener. A close event follows it.
  socket.on('error', () => undefined);
  return socket as unknown as ReturnType<Transport['createSocket']>;
}

export async function startRealBackend(): Promise<Backend> {
  return { ...(await startApiProcess()), transport: { fetch, createSocket: createNodeSocket } };
}

export async function createSession(
  backend: Backend,
  api: ApiClient,
  email: string
): Promise<SignInResponse> {
  await api.requestCode(email);
  return api.verifyCode(email, await backend.readCode(email));
}
