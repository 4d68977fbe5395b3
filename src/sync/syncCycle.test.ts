import { buildClass } from '../../test/factories';
import { createErrorResponse, type FakeServer } from '../../test/fakeServer/FakeServer';
import {
  dropRequest,
  respondAsCaptivePortal,
  respondWithError
} from '../../test/sync/interceptors';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { advanceTime, installFakeTimers } from '../../test/sync/timers';
import { createUpsert, type ClassEntry } from '../domain/records';

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  device = await TestDevice.createSignedIn(server);
  await device.setConnected(false);
});

function queueClasses(rooms: string[]): Promise<void> {
  return device.saveEdits(...rooms.map((room) => createUpsert('classEntry', buildClass({ room }))));
}

/**
 * Returns a live list of the rooms in each pushed batch. A batch fails with the status of its
 * first room that is in `errorStatusByRoom`.
 */
function recordBatches(errorStatusByRoom: Record<string, number> = {}): string[][] {
  const batches: string[][] = [];
  device.interceptRequests('POST /sync', async (forward, request) => {
    const { writes } = await request.clone().json();
    const rooms: string[] = writes.map(({ payload }: { payload: ClassEntry }) => payload.room);
    batches.push(rooms);
    const status = rooms.map((room) => errorStatusByRoom[room]).find(Boolean);
    return status ? createErrorResponse(status, 'injected_error') : forward();
  });
  return batches;
}

test('pushes before it pulls', async () => {
  await queueClasses(['A1']);

  await device.setConnected(true);

  expect(device.requestLog).toEqual(['POST /sync', 'GET /sync']);
});

test('pushes a long queue in order, 200 writes at a time', async () => {
  const rooms = Array.from({ length: 450 }, (_, index) => `A${index}`);
  await queueClasses(rooms);
  const batches = recordBatches();

  await device.setConnected(true);

  expect(batches).toEqual([rooms.slice(0, 200), rooms.slice(200, 400), rooms.slice(400)]);
});

test('pulls every page', async () => {
  server.pageSize = 1;

  const newDevice = await TestDevice.createSignedIn(server);

  expect(newDevice.rooms).toEqual(['LLT2']);
});

test('reports an invalid write and applies the rest of its batch', async () => {
  await device.addClass({ room: 'A1', start: '10:00', end: '09:00' });
  await device.addClass({ room: 'A2' });

  await device.setConnected(true);

  expect(device.rooms).toEqual(['A2', 'LLT2']);
  expect(device.state.rejections).toMatchObject([
    { errorCode: 'invalid_write', write: { payload: { room: 'A1' } } }
  ]);
});

describe.each([
  ['a network error', dropRequest],
  ['status 408', respondWithError(408)],
  ['status 429', respondWithError(429)],
  ['status 500', respondWithError(500)],
  ['status 503', respondWithError(503)],
  ["a captive portal's 200", respondAsCaptivePortal(200)],
  ["a captive portal's 401", respondAsCaptivePortal(401)],
  ["a captive portal's 403", respondAsCaptivePortal(403)]
])('after %s', (_, interceptor) => {
  beforeEach(async () => {
    await queueClasses(['A1']);
    device.interceptNextRequest('POST /sync', interceptor);
    await device.setConnected(true);
  });

  test('is offline with the write pending', () => {
    expect(device.syncStatus).toBe('offline');
    expect(device.state.queue).toHaveLength(1);
  });

  test('uploads the write on the retry', async () => {
    await advanceTime(1_000);

    expect((await TestDevice.createSignedIn(server)).rooms).toEqual(['A1', 'LLT2']);
  });
});

describe('after another 4xx on a batch', () => {
  beforeEach(() => queueClasses(['A1', 'A2', 'A3']));

  test.each([400, 413, 422])('sends the writes singly (status %d)', async (status) => {
    const batches = recordBatches({ A2: status });

    await device.setConnected(true);

    expect(batches).toEqual([['A1', 'A2', 'A3'], ['A1'], ['A2'], ['A3']]);
  });

  test('drops and reports only the write that fails alone', async () => {
    recordBatches({ A2: 422 });

    await device.setConnected(true);

    expect(device.rooms).toEqual(['A1', 'A3', 'LLT2']);
    expect(device.state.rejections).toMatchObject([{ write: { payload: { room: 'A2' } } }]);
  });

  test('stops at a transient failure, so that later writes do not overtake', async () => {
    recordBatches({ A1: 422, A2: 503 });

    await device.setConnected(true);

    expect(device.state.queue).toMatchObject([
      { payload: { room: 'A2' } },
      { payload: { room: 'A3' } }
    ]);
  });
});
