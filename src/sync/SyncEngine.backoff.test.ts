import type { FakeServer } from '../../test/fakeServer/FakeServer';
import { dropRequest, respondWithError } from '../../test/sync/interceptors';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { advanceTime, installFakeTimers, MINUTE_MS } from '../../test/sync/timers';

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  server.areSocketsAvailable = false;
  device = await TestDevice.createSignedIn(server);
});

/** Fails every pull, and returns a live list of their times in seconds from now. */
function recordFailedPulls(interceptor = dropRequest): number[] {
  const startMs = Date.now();
  const attemptSeconds: number[] = [];
  device.interceptRequests('GET /sync', (forward, request) => {
    attemptSeconds.push((Date.now() - startMs) / 1000);
    return interceptor(forward, request);
  });
  return attemptSeconds;
}

async function failPullsFor(durationMs: number, interceptor = dropRequest): Promise<number[]> {
  const attemptSeconds = recordFailedPulls(interceptor);
  void device.account.engine.syncNow();
  await advanceTime(durationMs);
  return attemptSeconds;
}

test('doubles the delay from 1 s to 60 s, and suspends the poll', async () => {
  expect(await failPullsFor(200_000)).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('also delays the retry of a timeout during which a poll was due', async () => {
  const neverRespond = () => new Promise<Response>(() => undefined);

  expect(await failPullsFor(70_000, neverRespond)).toEqual([0, 31, 63]);
});

test('restarts at 1 s after a reconnect', async () => {
  await failPullsFor(5 * MINUTE_MS);
  await device.setConnected(false);
  const attemptSeconds = recordFailedPulls();

  await device.setConnected(true);
  await advanceTime(3_000);

  expect(attemptSeconds).toEqual([0, 1, 3]);
});

test('restarts at 1 s after a success', async () => {
  await failPullsFor(5 * MINUTE_MS);
  device.removeInterceptors();
  await device.account.engine.syncNow();

  expect(await failPullsFor(3_000)).toEqual([0, 1, 3]);
});

test('waits for Retry-After', async () => {
  expect(await failPullsFor(100_000, respondWithError(429, '45'))).toEqual([0, 45, 90]);
});

test('waits for Retry-After despite an announcement', async () => {
  server.areSocketsAvailable = true;
  await device.restartApp();
  const attemptSeconds = await failPullsFor(1_000, respondWithError(429, '45'));

  await (await TestDevice.createSignedIn(server)).editSeededClass({ room: 'B1' });

  expect(attemptSeconds).toEqual([0]);
});

test('applies when Retry-After is not a number of seconds', async () => {
  const interceptor = respondWithError(503, 'Mon, 15 Mar 2027 06:00:01 GMT');

  expect(await failPullsFor(3_000, interceptor)).toEqual([0, 1, 3]);
});

test('retries at once when the socket comes back', async () => {
  await advanceTime(20_000);
  await failPullsFor(40_000);
  device.removeInterceptors();
  server.areSocketsAvailable = true;

  // The socket's next attempt is due at 63 s, and the next retry at 83 s.
  await advanceTime(3_000);

  expect(device.syncStatus).toBe('online');
});
