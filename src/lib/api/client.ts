import createClient from 'openapi-fetch';
import { sendRequest } from './request';
import type { paths } from './schema';
import type {
  AssistantRequest,
  PendingWrite,
  PullResponse,
  ScannedEntry,
  SignInResponse,
  WriteResult
} from './types';

const DEFAULT_TIMEOUT_MS = 30_000;
const LOGOUT_TIMEOUT_MS = 5_000;
const ASSISTANT_TIMEOUT_MS = 20_000;
const SCAN_TIMEOUT_MS = 120_000;

type CallOptions = { token: string; signal?: AbortSignal };

type EventHandlers = { onCursor: (cursor: number) => void; onClose: () => void };

export type ApiClient = {
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<SignInResponse>;
  logOut: (options: CallOptions) => Promise<void>;
  pullChanges: (since: number, options: CallOptions) => Promise<PullResponse>;
  pushWrites: (writes: PendingWrite[], options: CallOptions) => Promise<WriteResult[]>;
  /** Returns a function that closes the socket without calling `onClose`. */
  openEventSocket: (token: string, handlers: EventHandlers) => () => void;
  askAssistant: (request: AssistantRequest, options: CallOptions) => Promise<string>;
  scanImage: (image: Blob, options: CallOptions) => Promise<ScannedEntry[]>;
  requestDeletion: (options: CallOptions) => Promise<void>;
};

export type Transport = {
  fetch: (request: Request) => Promise<Response>;
  createSocket: (
    url: string
  ) => Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;
};

const NETWORK_TRANSPORT: Transport = {
  fetch: (request) => fetch(request),
  createSocket: (url) => new WebSocket(url)
};

function buildHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function parseCursor(message: string): number | null {
  try {
    const { cursor } = JSON.parse(message);
    return typeof cursor === 'number' ? cursor : null;
  } catch {
    return null;
  }
}

export function createApiClient(baseUrl: string, transport = NETWORK_TRANSPORT): ApiClient {
  const http = createClient<paths>({ baseUrl, fetch: transport.fetch });
  const socketUrl = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/events`;

  return {
    async requestCode(email) {
      await sendRequest((signal) => http.POST('/auth/otp/request', { body: { email }, signal }), {
        timeoutMs: DEFAULT_TIMEOUT_MS,
        isExpected: ({ response }) => response.status === 204
      });
    },

    verifyCode(email, code) {
      return sendRequest(
        (signal) => http.POST('/auth/otp/verify', { body: { email, code }, signal }),
        {
          timeoutMs: DEFAULT_TIMEOUT_MS,
          isExpected: ({ data }) => typeof data?.token === 'string'
        }
      );
    },

    async logOut({ token }) {
      const headers = buildHeaders(token);
      await sendRequest((signal) => http.POST('/auth/logout', { headers, signal }), {
        timeoutMs: LOGOUT_TIMEOUT_MS,
        isExpected: ({ response }) => response.status === 204
      });
    },

    pullChanges(since, { token, signal }) {
      const init = { params: { query: { since } }, headers: buildHeaders(token) };
      return sendRequest((signal) => http.GET('/sync', { ...init, signal }), {
        timeoutMs: DEFAULT_TIMEOUT_MS,
        signal,
        isExpected: ({ data }) => Array.isArray(data?.changes)
      });
    },

    async pushWrites(writes, { token, signal }) {
      const init = { body: { writes }, headers: buildHeaders(token) };
      const { results } = await sendRequest((signal) => http.POST('/sync', { ...init, signal }), {
        timeoutMs: DEFAULT_TIMEOUT_MS,
        signal,
        isExpected: ({ data }) => writes.every(({ id }, index) => data?.results?.[index]?.id === id)
      });
      return results;
    },

    openEventSocket(token, { onCursor, onClose }) {
      const socket = transport.createSocket(socketUrl);
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => {
        const cursor = parseCursor(data);
        if (cursor !== null) onCursor(cursor);
      };
      socket.onclose = onClose;
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      };
    },

    async askAssistant(body, { token, signal }) {
      const init = { body, headers: buildHeaders(token) };
      const { reply } = await sendRequest(
        (signal) => http.POST('/assistant', { ...init, signal }),
        {
          timeoutMs: ASSISTANT_TIMEOUT_MS,
          signal,
          isExpected: ({ data }) => typeof data?.reply === 'string'
        }
      );
      return reply;
    },

    async scanImage(image, { token, signal }) {
      const form = new FormData();
      form.append('image', image);
      // The generated types declare a binary field as a string, so the form is the serialiser.
      const init = {
        body: { image: '' },
        bodySerializer: () => form,
        headers: buildHeaders(token)
      };
      const { entries } = await sendRequest((signal) => http.POST('/scan', { ...init, signal }), {
        timeoutMs: SCAN_TIMEOUT_MS,
        signal,
        isExpected: ({ data }) => Array.isArray(data?.entries)
      });
      return entries;
    },

    async requestDeletion({ token }) {
      const headers = buildHeaders(token);
      await sendRequest((signal) => http.POST('/account/deletion', { headers, signal }), {
        timeoutMs: DEFAULT_TIMEOUT_MS,
        isExpected: ({ response }) => response.status === 202
      });
    }
  };
}
