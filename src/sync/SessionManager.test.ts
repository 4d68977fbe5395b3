import { buildClass } from '../../test/factories';
import { EMAIL } from '../../test/fakeDevice';
import type { FakeServer } from '../../test/fakeServer/FakeServer';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { flushPromises, installFakeTimers } from '../../test/sync/timers';
import { createUpsert } from '../domain/records';

const OTHER_EMAIL = 'other@example.com';

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  device = await TestDevice.createSignedIn(server);
});

describe('launch', () => {
  test('is signed out after a new install', async () => {
    const newDevice = new TestDevice(server);

    await newDevice.manager.restoreSession();

    expect(newDevice.session).toEqual({ status: 'signedOut', reason: null, email: '' });
  });

  test('opens the cache without a connection', async () => {
    await device.setConnected(false);

    await device.restartApp();

    expect(device.rooms).toEqual(['LLT2']);
    expect(device.syncStatus).toBe('offline');
  });

  test('opens the cache without waiting for the server', async () => {
    device.holdNextResponse('GET /sync');

    await device.restartApp();

    expect(device.rooms).toEqual(['LLT2']);
  });

  test('discards a keychain token that survived a reinstall', async () => {
    device.services.storage.values.clear();

    await device.restartApp();

    expect(device.session).toEqual({ status: 'signedOut', reason: null, email: '' });
    expect(await device.services.tokenStorage.loadToken()).toBeNull();
  });

  test('reports a storage failure, and succeeds on a retry', async () => {
    const error = new Error('The read failed');
    jest.spyOn(device.services.storage, 'getItem').mockRejectedValueOnce(error);
    await device.restartApp();
    expect(device.session).toEqual({ status: 'failed', error });

    await device.manager.restoreSession();

    expect(device.rooms).toEqual(['LLT2']);
  });

  test('runs one engine when the session is restored twice', async () => {
    await device.manager.restoreSession();

    expect(server.listOpenSockets()).toHaveLength(1);
  });

  test('lets only one replica write the queue when the session is restored twice', async () => {
    const { replica } = device.account;

    await device.manager.restoreSession();

    const save = replica.saveEdits([createUpsert('classEntry', buildClass())]);
    await expect(save).rejects.toThrow('The replica is closed');
  });
});

describe('sign-in', () => {
  beforeEach(() => device.manager.signOut(device.account));

  test('stores nothing after a wrong code', async () => {
    await expect(device.manager.signIn(EMAIL, '000000')).rejects.toMatchObject({ status: 400 });

    expect(device.services.storage.values.size).toBe(0);
  });

  test('stores the token only in the keychain', async () => {
    await device.signIn();

    const { token } = device.account;
    expect(await device.services.tokenStorage.loadToken()).toBe(token);
    expect([...device.services.storage.values.values()].join()).not.toContain(token);
  });

  test("never pairs one account's token with another account's cache", async () => {
    const { storage, tokenStorage } = device.services;
    const { getItem } = storage;
    const error = new Error('The storage failed');
    storage.getItem = (key) => (key.endsWith('queue') ? Promise.reject(error) : getItem(key));
    await expect(device.signIn()).rejects.toBe(error);
    storage.getItem = getItem;
    jest.spyOn(tokenStorage, 'saveToken').mockRejectedValueOnce(error);
    await expect(device.signIn(OTHER_EMAIL)).rejects.toBe(error);

    await device.restartApp();

    expect(device.session.status).toBe('signedOut');
  });
});

test('signs out when the socket of a revoked token closes', async () => {
  server.revokeToken(device.account.token);
  await flushPromises();

  expect(device.session).toMatchObject({ status: 'signedOut', reason: 'expired' });
});

describe('after three queued writes and a 401', () => {
  beforeEach(async () => {
    await device.setConnected(false);
    for (const room of ['A1', 'A2', 'A3']) await device.addClass({ room });
    server.revokeToken(device.account.token);
    await device.setConnected(true);
    device.requestLog = [];
  });

  test('asks the same address to sign in', () => {
    expect(device.session).toEqual({ status: 'signedOut', reason: 'expired', email: EMAIL });
  });

  test('still asks the same address after a restart', async () => {
    await device.restartApp();

    expect(device.session).toEqual({ status: 'signedOut', reason: 'expired', email: EMAIL });
  });

  test('uploads the writes when the same account signs in', async () => {
    await device.signIn();

    expect((await TestDevice.createSignedIn(server)).rooms).toEqual(['A1', 'A2', 'A3', 'LLT2']);
  });

  test('neither shows nor uploads them under another account', async () => {
    await device.signIn(OTHER_EMAIL);

    expect(device.state).toMatchObject({ cache: new Map(), queue: [], rejections: [] });
    expect(device.requestLog).not.toContain('POST /sync');
  });

  test("keeps them through another account's sign-in and sign-out", async () => {
    await device.signIn(OTHER_EMAIL);
    await device.manager.signOut(device.account);

    await device.signIn();

    expect((await TestDevice.createSignedIn(server)).rooms).toEqual(['A1', 'A2', 'A3', 'LLT2']);
  });
});
