import { buildClass, buildWrite } from '../../../test/factories';
import { hangUntilAborted } from '../../../test/fakeDevice';
import { advanceTime, installFakeTimers } from '../../../test/sync/timers';
import { createApiClient, type ApiClient, type Transport } from './client';
import { ApiError, ConnectionError, TimeoutError } from './errors';
import type { AssistantRequest } from './types';

const OPTIONS = { token: 'token' };
const WRITE = buildWrite('classEntry', buildClass());

const CALLS: [name: string, timeoutMs: number, call: (api: ApiClient) => Promise<unknown>][] = [
  ['requestCode', 30_000, (api) => api.requestCode('student@example.com')],
  ['verifyCode', 30_000, (api) => api.verifyCode('student@example.com', '123456')],
  ['logOut', 5_000, (api) => api.logOut(OPTIONS)],
  ['pullChanges', 30_000, (api) => api.pullChanges(0, OPTIONS)],
  ['pushWrites', 30_000, (api) => api.pushWrites([WRITE], OPTIONS)],
  ['askAssistant', 20_000, (api) => api.askAssistant({} as AssistantRequest, OPTIONS)],
  ['scanImage', 120_000, (api) => api.scanImage(new Blob(['image']), OPTIONS)],
  ['requestDeletion', 30_000, (api) => api.requestDeletion(OPTIONS)]
];

function createClient(fetch: Transport['fetch']): ApiClient {
  return createApiClient('https://api.test', { fetch, createSocket: jest.fn() });
}

/** Returns a mock that receives the error of `promise`. */
function spyOnRejection(promise: Promise<unknown>): jest.Mock {
  const onError = jest.fn();
  promise.catch(onError);
  return onError;
}

beforeEach(installFakeTimers);

describe.each(CALLS)('%s', (_, timeoutMs, call) => {
  test(`times out after ${timeoutMs} ms`, async () => {
    const onError = spyOnRejection(call(createClient(hangUntilAborted)));

    await advanceTime(timeoutMs - 1);
    expect(onError).not.toHaveBeenCalled();

    await advanceTime(1);
    expect(onError).toHaveBeenCalledWith(expect.any(TimeoutError));
  });

  test.each(['<html>Log in</html>', '{"captive":true}', 'null', ''])(
    "treats a 200 with the body '%s' as a connection error",
    async (body) => {
      const api = createClient(async () => new Response(body));

      await expect(call(api)).rejects.toThrow(ConnectionError);
    }
  );
});

describe('errors', () => {
  test("carry the API's status, code and Retry-After", async () => {
    const body = { code: 'rate_limited', message: 'Too many requests.' };
    const api = createClient(async () =>
      Response.json(body, { status: 429, headers: { 'Retry-After': '12' } })
    );

    const error = await api.pullChanges(0, OPTIONS).catch((error) => error);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 429, code: 'rate_limited', retryAfterSeconds: 12 });
  });

  test('include a push response whose results name other writes', async () => {
    const api = createClient(async () => Response.json({ results: [{ id: 'another-write' }] }));

    await expect(api.pushWrites([WRITE], OPTIONS)).rejects.toThrow(ConnectionError);
  });

  test('include the timeout of a response body that never ends', async () => {
    const api = createClient(async () => new Response(new ReadableStream()));
    const onError = spyOnRejection(api.pullChanges(0, OPTIONS));

    await advanceTime(30_000);

    expect(onError).toHaveBeenCalledWith(expect.any(TimeoutError));
  });
});

describe("the caller's signal", () => {
  test('aborts the request, which is not a timeout', async () => {
    const fetch = jest.fn(hangUntilAborted);
    const controller = new AbortController();
    const pull = createClient(fetch).pullChanges(0, { ...OPTIONS, signal: controller.signal });

    controller.abort();

    await expect(pull).rejects.toThrow('The request was aborted');
    expect(fetch.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test('prevents the request when it is already aborted', async () => {
    const fetch = jest.fn(async () => new Response());

    const pull = createClient(fetch).pullChanges(0, { ...OPTIONS, signal: AbortSignal.abort() });

    await expect(pull).rejects.toThrow('The request was aborted');
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('openEventSocket', () => {
  function openSocket(baseUrl = 'https://api.test') {
    const socket: Record<string, jest.Mock> = { send: jest.fn(), close: jest.fn() };
    const createSocket = jest.fn().mockReturnValue(socket);
    const onCursor = jest.fn();
    const api = createApiClient(baseUrl, { fetch: jest.fn(), createSocket });
    api.openEventSocket('token', { onCursor, onClose: jest.fn() });
    return { socket, createSocket, onCursor };
  }

  test.each([
    ['https://api.test', 'wss://api.test/sync/events'],
    ['http://api.test:8000/v1/', 'ws://api.test:8000/v1/sync/events']
  ])('derives its address from %s', (baseUrl, expectedUrl) => {
    expect(openSocket(baseUrl).createSocket).toHaveBeenCalledWith(expectedUrl);
  });

  test('sends the token as its first message', () => {
    const { socket } = openSocket();

    socket.onopen();

    expect(socket.send.mock.calls).toEqual([['{"token":"token"}']]);
  });

  test.each(['<html>', 'null', '{"cursor":"7"}'])('ignores the message %s', (data) => {
    const { socket, onCursor } = openSocket();

    socket.onmessage({ data });

    expect(onCursor).not.toHaveBeenCalled();
  });
});
