import type { FakeServer } from '../../test/fakeServer/FakeServer';
import { dropRequest } from '../../test/sync/interceptors';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { advanceTime, flushPromises, HOUR_MS, installFakeTimers } from '../../test/sync/timers';

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  device = await TestDevice.createSignedIn(server);
});

async function editOnOtherDevice(room: string): Promise<void> {
  const otherDevice = await TestDevice.createSignedIn(server);
  await otherDevice.editSeededClass({ room });
  await otherDevice.manager.stopSync();
}

function requestSync(): Promise<void> {
  void device.account.engine.syncNow();
  return flushPromises();
}

describe('triggers', () => {
  test('does not pull again for the announcement of its own push', async () => {
    await device.addClass({ room: 'A1' });

    expect(device.requestLog).toEqual(['POST /sync', 'GET /sync']);
  });

  test('pulls after an announcement', async () => {
    await editOnOtherDevice('B1');

    expect(device.rooms).toEqual(['B1']);
  });

  test('pulls again for a change that is announced during a pull', async () => {
    const releaseResponse = device.holdNextResponse('GET /sync');
    await requestSync();
    await editOnOtherDevice('B1');

    await releaseResponse();

    expect(device.rooms).toEqual(['B1']);
  });

  test('sends no request in an idle hour while the socket is up', async () => {
    await advanceTime(HOUR_MS);

    expect(device.requestLog).toEqual([]);
  });

  test('sends no request without a connection', async () => {
    await device.setConnected(false);
    const pushWrites = jest.spyOn(device.services.api, 'pushWrites');

    await device.addClass({ room: 'A1' });
    await advanceTime(HOUR_MS);

    expect(pushWrites).not.toHaveBeenCalled();
  });

  test('leaves no timer or socket after it stops', async () => {
    device.interceptRequests('GET /sync', dropRequest);
    await requestSync();

    await device.manager.stopSync();

    expect(jest.getTimerCount()).toBe(0);
    expect(server.listOpenSockets()).toEqual([]);
  });
});

describe('without a socket', () => {
  beforeEach(async () => {
    server.areSocketsAvailable = false;
    await device.restartApp();
    await editOnOtherDevice('B1');
  });

  test('pulls at launch', async () => {
    await device.restartApp();

    expect(device.rooms).toEqual(['B1']);
  });

  test('pulls on returning to the foreground', async () => {
    await device.setForeground(false);
    await device.setForeground(true);

    expect(device.rooms).toEqual(['B1']);
  });

  test('pulls on reconnect', async () => {
    await device.setConnected(false);
    await device.setConnected(true);

    expect(device.rooms).toEqual(['B1']);
  });

  test('pulls at the 15 s poll', async () => {
    await advanceTime(14_999);
    expect(device.rooms).toEqual(['LLT2']);

    await advanceTime(1);
    expect(device.rooms).toEqual(['B1']);
  });

  test('resolves syncNow when every pull takes longer than the poll interval', async () => {
    device.interceptRequests('GET /sync', (forward) =>
      new Promise((resolve) => setTimeout(resolve, 20_000)).then(forward)
    );
    const onSynced = jest.fn();
    void device.account.engine.syncNow().then(onSynced);

    await advanceTime(21_000);

    expect(onSynced).toHaveBeenCalled();
  });
});

describe('in the background', () => {
  test('closes the socket and does not poll', async () => {
    await device.setForeground(false);

    await editOnOtherDevice('B1');
    await advanceTime(HOUR_MS);

    expect(server.listOpenSockets()).toEqual([]);
    expect(device.requestLog).toEqual([]);
  });

  test('cancels a scheduled retry', async () => {
    device.interceptRequests('POST /sync', dropRequest);
    await device.addClass({ room: 'A1' });

    await device.setForeground(false);
    await advanceTime(HOUR_MS);

    expect(device.requestLog).toEqual(['POST /sync']);
  });

  test('does not retry a request that times out', async () => {
    device.holdNextResponse('POST /sync');
    await device.addClass({ room: 'A1' });
    await device.addClass({ room: 'A2' });

    await device.setForeground(false);
    await advanceTime(HOUR_MS);

    expect(device.requestLog).toEqual(['POST /sync']);
  });

  test('ignores a reconnect', async () => {
    await device.setForeground(false);

    await device.setConnected(false);
    await device.setConnected(true);

    expect(device.requestLog).toEqual([]);
  });

  test('completes the upload that is in flight', async () => {
    const releaseResponse = device.holdNextResponse('POST /sync');
    await device.addClass({ room: 'A1' });
    await device.setForeground(false);

    await releaseResponse();

    expect(device.state.queue).toEqual([]);
  });
});

describe('requests in flight', () => {
  let releaseResponse: () => Promise<void>;

  beforeEach(async () => {
    releaseResponse = device.holdNextResponse('GET /sync');
    await editOnOtherDevice('B1');
  });

  test('sends one request at a time', async () => {
    await device.addClass({ room: 'A1' });
    await requestSync();

    expect(device.requestLog).toEqual(['GET /sync']);
  });

  test('runs one more cycle for any number of waiting calls', async () => {
    await Promise.all([requestSync(), requestSync(), requestSync()]);

    await releaseResponse();

    expect(device.requestLog).toEqual(['GET /sync', 'GET /sync']);
  });

  test('resolves syncNow after the writes that were pending at the call', async () => {
    await device.addClass({ room: 'A1' });
    const queueAfterSync = device.account.engine.syncNow().then(() => device.state.queue);

    await releaseResponse();

    expect(await queueAfterSync).toEqual([]);
  });

  test('ignores a response that arrives after its timeout', async () => {
    await editOnOtherDevice('B2');
    await advanceTime(31_000);
    device.interceptRequests('GET /sync', dropRequest);

    await releaseResponse();

    expect(device.rooms).toEqual(['B2']);
  });

  test('replaces a request from before the app was suspended', async () => {
    await device.setForeground(false);

    await device.setForeground(true);

    expect(device.rooms).toEqual(['B1']);
  });
});

describe('status', () => {
  test('is offline without a connection', async () => {
    await device.setConnected(false);

    expect(device.syncStatus).toBe('offline');
  });

  test('is online after a reconnect', async () => {
    await device.setConnected(false);
    await device.setConnected(true);

    expect(device.syncStatus).toBe('online');
  });

  test('is storageFailed when a response cannot be stored', async () => {
    device.failNextStorageWrite('records');

    await editOnOtherDevice('B1');

    expect(device.syncStatus).toBe('storageFailed');
  });

  test('recovers from a storage failure at the next retry', async () => {
    device.failNextStorageWrite('records');
    await editOnOtherDevice('B1');

    await advanceTime(1_000);

    expect(device.syncStatus).toBe('online');
    expect(device.rooms).toEqual(['B1']);
  });
});
