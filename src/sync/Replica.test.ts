import { buildClass, SEMESTER_ID } from '../../test/factories';
import { dropRequest } from '../../test/sync/interceptors';
import { createSeededServer, SEEDED_CLASS, TestDevice } from '../../test/sync/TestDevice';
import { advanceTime, DAY_MS, installFakeTimers, START_TIME } from '../../test/sync/timers';
import type { FakeServer } from '../../test/fakeServer/FakeServer';
import { createDelete, createUpsert } from '../domain/records';

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  device = await TestDevice.createSignedIn(server);
  await device.setConnected(false);
});

/** Returns a function that lists the kind of each storage key written after this call. */
function spyOnStorageWrites(): () => string[] {
  const setItem = jest.spyOn(device.services.storage, 'setItem');
  return () => setItem.mock.calls.map(([key]) => key.split('/')[3]);
}

describe('saving', () => {
  test('shows a pending write on top of the cached record', async () => {
    await device.editSeededClass({ room: 'A1' });

    expect(device.rooms).toEqual(['A1']);
  });

  test('stores several edits in one write of the queue', async () => {
    const listWrites = spyOnStorageWrites();

    await device.saveEdits(
      createUpsert('classEntry', buildClass()),
      createDelete('classEntry', SEEDED_CLASS.id)
    );

    expect(listWrites()).toEqual(['queue']);
  });

  test('keeps a saved edit across a restart', async () => {
    await device.editSeededClass({ room: 'A1' });

    await device.restartApp();

    expect(device.rooms).toEqual(['A1']);
  });

  test('queues concurrent edits of one record unmerged and in call order', async () => {
    await Promise.all(['A1', 'A2', 'A3'].map((room) => device.editSeededClass({ room })));

    expect(device.state.queue.map(({ payload }) => payload)).toMatchObject([
      { room: 'A1', updatedAt: '2027-03-15T06:00:00.000Z' },
      { room: 'A2', updatedAt: '2027-03-15T06:00:00.001Z' },
      { room: 'A3', updatedAt: '2027-03-15T06:00:00.002Z' }
    ]);
  });

  test('rejects and shows no change when the storage write fails', async () => {
    device.failNextStorageWrite('queue');

    await expect(device.editSeededClass({ room: 'A1' })).rejects.toThrow('The disk is full');

    expect(device.rooms).toEqual(['LLT2']);
  });

  test('accepts the next edit after a storage failure', async () => {
    device.failNextStorageWrite('queue');

    await Promise.allSettled([device.addClass({ room: 'A1' }), device.addClass({ room: 'A2' })]);

    expect(device.rooms).toEqual(['A2', 'LLT2']);
  });

  test('refuses edits until the last page of the first pull', async () => {
    server.pageSize = 1;
    const newDevice = new TestDevice(server);
    newDevice.interceptRequests('GET /sync', (forward, request) =>
      request.url.endsWith('since=0') ? forward() : dropRequest(forward, request)
    );
    await newDevice.signIn();

    await expect(newDevice.addClass({ room: 'A1' })).rejects.toThrow('complete first pull');
  });

  test("queues only a semester's own delete, and hides its records", async () => {
    await device.saveEdits(createDelete('semester', SEMESTER_ID));

    expect(device.state.queue).toMatchObject([{ entity: 'semester', op: 'delete' }]);
    expect(device.rooms).toEqual([]);
  });
});

describe('clock offset', () => {
  test.each([DAY_MS, -DAY_MS])('corrects a skew of %d ms after a restart', async (skewMs) => {
    device.clockSkewMs = skewMs;
    await device.setConnected(true);
    await device.setConnected(false);
    await device.restartApp();

    await device.addClass({ room: 'A1' });

    expect(device.state.queue[0].payload.updatedAt).toBe(START_TIME);
  });

  test('does not mistake a slow response for clock skew', async () => {
    const releaseResponse = device.holdNextResponse('GET /sync');
    await device.setConnected(true);
    await advanceTime(20_000);

    await releaseResponse();

    expect(device.state.progress.clockOffsetMs).toBe(0);
  });
});

describe('storing a response', () => {
  test('writes records, then rejections, then the queue, then the cursor', async () => {
    await device.editSeededClass({ start: '10:00', end: '09:00' });
    const listWrites = spyOnStorageWrites();

    await device.setConnected(true);

    expect(listWrites()).toEqual(['records', 'rejections', 'queue', 'progress']);
  });

  test('pulls a page again when its records were not stored', async () => {
    await (await TestDevice.createSignedIn(server)).editSeededClass({ room: 'B1' });
    device.failNextStorageWrite('records');
    await device.setConnected(true);

    await device.restartApp();

    expect(device.rooms).toEqual(['B1']);
  });

  test.each(['records', 'rejections', 'queue', 'progress'])(
    'ends with one record and one rejection after a restart before the write of %s',
    async (keyPart) => {
      await device.addClass({ room: 'A1' });
      await device.addClass({ room: 'A2', start: '10:00', end: '09:00' });
      device.failNextStorageWrite(keyPart);
      await device.setConnected(true);

      await device.restartApp();

      expect(device.rooms).toEqual(['A1', 'LLT2']);
      expect(device.state.rejections).toMatchObject([{ write: { payload: { room: 'A2' } } }]);
    }
  );

  test('keeps an edit that is saved while a push is in flight', async () => {
    await device.editSeededClass({ room: 'A1' });
    const releaseResponse = device.holdNextResponse('POST /sync');
    await device.setConnected(true);
    await device.editSeededClass({ room: 'A2' });
    device.interceptRequests('POST /sync', dropRequest);

    await releaseResponse();

    expect(device.state.queue).toMatchObject([{ payload: { room: 'A2' } }]);
    expect(device.rooms).toEqual(['A2']);
  });

  test('does not notify subscribers of `records` after an empty pull', async () => {
    const listener = jest.fn();
    device.account.replica.records.subscribe(listener);

    await device.setConnected(true);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('rejections', () => {
  beforeEach(async () => {
    await device.addClass({ start: '10:00', end: '09:00' });
    await device.setConnected(true);
  });

  test('survive a restart', async () => {
    await device.restartApp();

    expect(device.state.rejections).toMatchObject([{ errorCode: 'invalid_write' }]);
  });

  test('are not dismissed before they are listed', async () => {
    const { replica } = device.account;
    await device.setConnected(false);
    await device.addClass({ room: 'A1' });
    const [write] = device.state.queue;
    const errorCode = 'semester_not_found';

    await Promise.all([
      replica.storePushResults([
        { id: write.id, status: 'rejected', errorCode, serverChange: null }
      ]),
      replica.dismissRejections()
    ]);

    expect(device.state.rejections).toEqual([{ write, errorCode }]);
  });

  test('stay dismissed after a restart', async () => {
    await device.account.replica.dismissRejections();

    await device.restartApp();

    expect(device.state.rejections).toEqual([]);
  });
});

describe('the identity of the records', () => {
  test('is kept for an entity that a save does not change', async () => {
    const { semester } = device.records;

    await device.editSeededClass({ room: 'LLT9' });

    expect(device.records.semester).toBe(semester);
  });

  test('is kept when the server confirms a save', async () => {
    await device.editSeededClass({ room: 'LLT9' });
    const { records } = device;

    await device.setConnected(true);

    expect(device.records).toBe(records);
  });
});
