import { buildClass, buildExam, buildWrite } from '../../test/factories';
import { EMAIL } from '../../test/fakeDevice';
import { FakeServer } from '../../test/fakeServer/FakeServer';
import storageV1 from '../../test/sync/storageV1.json';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { installFakeTimers } from '../../test/sync/timers';
import { createUpsert, type Exam } from '../domain/records';
import { QueueFullError } from './ReplicaStorage';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const ANDROID_MAX_TOTAL_BYTES = 6_000_000;

beforeEach(installFakeTimers);

// Installed apps hold this format. A new format needs a migration, not a change to the fixture.
describe('storage of format version 1', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = new TestDevice(new FakeServer());
    for (const [key, value] of Object.entries(storageV1)) {
      await device.services.storage.setItem(key, JSON.stringify(value));
    }
    await device.services.tokenStorage.saveToken('stored-token');
    await device.setConnected(false);
    await device.restartApp();
  });

  test('opens with every stored value', () => {
    const listValues = (keyPart: string) =>
      Object.entries(storageV1).flatMap(([key, value]) => (key.includes(keyPart) ? value : []));

    expect({ ...device.state, cache: [...device.state.cache.values()] }).toEqual({
      cache: listValues('/records/'),
      queue: listValues('/queue'),
      rejections: listValues('/rejections'),
      progress: { cursor: 42, hasCompletedPull: true, clockOffsetMs: -1500 }
    });
  });

  test('shows a record of each entity', () => {
    expect(device.records).toMatchObject({
      profile: [{ institution: 'Makerere University' }],
      semester: [{ name: 'Year 1, Semester 2' }],
      classEntry: [{ room: 'LLT2' }],
      courseResult: [{ mark: 79.5 }],
      exam: [{ title: 'Test 1' }],
      deadline: [{ title: 'Essay' }],
      personalEvent: [{ location: 'Café' }]
    });
  });
});

describe("Android's size limits", () => {
  function listValueSizes({ services }: TestDevice): number[] {
    return [...services.storage.values.values()].map((value) => Buffer.byteLength(value));
  }

  /** Returns edits that take about 1.2 MB in UTF-8, and half as many characters. */
  function buildLargeEdits(fields: Partial<Exam> = {}) {
    return Array.from({ length: 600 }, () =>
      createUpsert('exam', buildExam({ notes: '€'.repeat(500), ...fields }))
    );
  }

  test('hold for an account of 10,000 classes', async () => {
    const server = createSeededServer();
    const writes = Array.from({ length: 9_999 }, () => buildWrite('classEntry', buildClass()));
    server.getAccount(EMAIL).applyWrites(writes, new Date());

    const device = await TestDevice.createSignedIn(server);

    const sizes = listValueSizes(device);
    expect(device.rooms).toHaveLength(10_000);
    expect(Math.max(...sizes)).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
  });

  test('refuse an edit that would make the queue unreadable', async () => {
    const device = await TestDevice.createSignedIn(createSeededServer());
    await device.setConnected(false);
    await device.saveEdits(...buildLargeEdits());

    await expect(device.saveEdits(...buildLargeEdits())).rejects.toThrow(QueueFullError);

    expect(device.state.queue).toHaveLength(600);
  });

  test('refuse an edit whose rejection would make the rejections unreadable', async () => {
    const device = await TestDevice.createSignedIn(createSeededServer());
    const invalidEdits = buildLargeEdits({ endsAt: '2020-01-01T00:00:00.000Z' });
    await device.saveEdits(...invalidEdits);

    await expect(device.saveEdits(...invalidEdits)).rejects.toThrow(QueueFullError);
  });
});
