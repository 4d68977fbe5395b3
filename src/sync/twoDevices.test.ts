import { SEMESTER_ID } from '../../test/factories';
import { EMAIL } from '../../test/fakeDevice';
import type { FakeServer } from '../../test/fakeServer/FakeServer';
import { dropResponse } from '../../test/sync/interceptors';
import { createSeededServer, SEEDED_CLASS, TestDevice } from '../../test/sync/TestDevice';
import { advanceTime, DAY_MS, HOUR_MS, installFakeTimers, MINUTE_MS } from '../../test/sync/timers';
import { createDelete } from '../domain/records';

let server: FakeServer;
let deviceA: TestDevice;
let deviceB: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  deviceA = await TestDevice.createSignedIn(server);
  deviceB = await TestDevice.createSignedIn(server);
});

function expectRoomsOnBothDevices(expectedRooms: string[]): void {
  for (const device of [deviceA, deviceB]) {
    expect(device.state.queue).toEqual([]);
    expect(device.rooms).toEqual(expectedRooms);
  }
}

test('a push that is retried after a lost response creates one record', async () => {
  const previousRevision = server.getAccount(EMAIL).revision;
  deviceA.interceptNextRequest('POST /sync', dropResponse);

  await deviceA.addClass({ room: 'A1' });
  await advanceTime(1_000);

  expectRoomsOnBothDevices(['A1', 'LLT2']);
  expect(server.getAccount(EMAIL).revision).toBe(previousRevision + 1);
});

test('an offline edit from 09:00 that uploads at 11:00 reaches a device that pulled at 10:00', async () => {
  await deviceA.setConnected(false);
  await deviceA.editSeededClass({ room: 'A1' });
  await advanceTime(HOUR_MS);
  await deviceB.addClass({ room: 'B1' });
  await advanceTime(HOUR_MS);

  await deviceA.setConnected(true);

  expectRoomsOnBothDevices(['A1', 'B1']);
});

test('a class stays deleted when an earlier offline edit uploads', async () => {
  await deviceB.setConnected(false);
  await deviceB.editSeededClass({ room: 'B1' });
  await advanceTime(MINUTE_MS);
  await deviceA.saveEdits(createDelete('classEntry', SEEDED_CLASS.id));

  await deviceB.setConnected(true);

  expectRoomsOnBothDevices([]);
});

test('a half-open socket delays a change by at most the heartbeat timeout', async () => {
  server.listOpenSockets().forEach((socket) => (socket.isHalfOpen = true));
  await deviceA.editSeededClass({ room: 'A1' });
  expect(deviceB.rooms).toEqual(['LLT2']);

  await advanceTime(75_000);

  expectRoomsOnBothDevices(['A1']);
});

describe("when A's clock is a day fast, B's later edit wins", () => {
  test('over an edit that A uploads afterwards', async () => {
    deviceA.clockSkewMs = DAY_MS;
    await deviceA.restartApp();
    await deviceA.setConnected(false);
    await deviceA.editSeededClass({ room: 'A1' });
    await advanceTime(MINUTE_MS);
    await deviceB.editSeededClass({ room: 'B1' });
    await advanceTime(MINUTE_MS);

    await deviceA.setConnected(true);

    expectRoomsOnBothDevices(['B1']);
  });

  test('over an edit that A uploaded before it measured the skew', async () => {
    deviceA.clockSkewMs = DAY_MS;
    await deviceB.setConnected(false);
    await deviceA.editSeededClass({ room: 'A1' });
    await advanceTime(MINUTE_MS);
    await deviceB.editSeededClass({ room: 'B1' });

    await deviceB.setConnected(true);

    expectRoomsOnBothDevices(['B1']);
  });
});

describe("a semester's delete", () => {
  const semesterDelete = createDelete('semester', SEMESTER_ID);

  test("removes the semester's records from both caches", async () => {
    await deviceA.saveEdits(semesterDelete);

    expect([deviceA.state.cache.size, deviceB.state.cache.size]).toEqual([0, 0]);
  });

  test('is superseded by a later edit in that semester', async () => {
    await deviceA.setConnected(false);
    await deviceA.saveEdits(semesterDelete);
    await advanceTime(MINUTE_MS);
    await deviceB.addClass({ room: 'B1' });

    await deviceA.setConnected(true);

    expectRoomsOnBothDevices(['B1', 'LLT2']);
  });

  test('makes the other device report its offline class as rejected', async () => {
    await deviceB.setConnected(false);
    await deviceB.addClass({ room: 'B1' });
    await deviceA.saveEdits(semesterDelete);

    await deviceB.setConnected(true);

    expect(deviceB.state.rejections).toMatchObject([
      { errorCode: 'semester_not_found', write: { payload: { room: 'B1' } } }
    ]);
  });
});
