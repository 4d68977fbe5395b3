import { EMAIL } from '../../test/fakeDevice';
import type { FakeServer } from '../../test/fakeServer/FakeServer';
import {
  dropRequest,
  dropResponse,
  respondAsCaptivePortal,
  respondWithError
} from '../../test/sync/interceptors';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { flushPromises, installFakeTimers } from '../../test/sync/timers';
import type { Account } from './SessionManager';

const DELETION_ROUTE = 'POST /account/deletion';

let server: FakeServer;
let device: TestDevice;
let account: Account;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  // Without a socket, the device learns of a revoked token only from its own next request.
  server.areSocketsAvailable = false;
  device = await TestDevice.createSignedIn(server);
  account = device.account;
});

async function expectErasedDevice(reason: 'deleted' | null): Promise<void> {
  expect(device.session).toEqual({ status: 'signedOut', reason, email: '' });
  expect([...device.services.storage.values.keys()]).toEqual([]);
  expect(await device.services.tokenStorage.loadToken()).toBeNull();
}

async function deleteAccountOnOtherDevice(): Promise<void> {
  const otherDevice = await TestDevice.createSignedIn(server);
  await otherDevice.manager.deleteAccount(otherDevice.account);
  await flushPromises();
}

describe('sign-out', () => {
  test('revokes the token', async () => {
    await device.manager.signOut(account);
    await flushPromises();

    await expect(device.services.api.pullChanges(0, account)).rejects.toMatchObject({
      status: 401
    });
  });

  test('erases the records, rejections and queue without a connection', async () => {
    await device.addClass({ start: '10:00', end: '09:00' });
    await device.setConnected(false);
    await device.addClass({ room: 'A1' });

    await device.manager.signOut(account);

    await expectErasedDevice(null);
  });

  test('does not wait for the server', async () => {
    device.holdNextResponse('POST /auth/logout');

    await device.manager.signOut(account);

    await expectErasedDevice(null);
  });

  test('does not store a response that arrives afterwards', async () => {
    const releaseResponse = device.holdNextResponse('POST /sync');
    await device.addClass({ room: 'A1' });
    await device.manager.signOut(account);

    await releaseResponse();

    await expectErasedDevice(null);
  });

  test('erases the data when the upload before it gets a 401', async () => {
    server.revokeToken(account.token);
    await account.engine.syncNow();

    await device.manager.signOut(account);

    await expectErasedDevice(null);
  });

  test('of an earlier session leaves the current one intact', async () => {
    await device.manager.signOut(account);
    await device.signIn();

    await device.manager.signOut(account);
    await device.setConnected(false);
    await device.restartApp();

    expect(device.rooms).toEqual(['LLT2']);
  });

  test('that is interrupted leads to a full pull', async () => {
    const { storage } = device.services;
    const { removeItem } = storage;
    storage.removeItem = (key) =>
      key.endsWith('records/f') ? Promise.reject(new Error('The delete failed')) : removeItem(key);
    device.interceptRequests('POST /auth/logout', dropRequest);
    await device.manager.signOut(account);

    await device.restartApp();

    expect(device.rooms).toEqual(['LLT2']);
  });
});

describe('account deletion', () => {
  test('erases the data once the server accepts the request', async () => {
    await device.manager.deleteAccount(account);

    await expectErasedDevice('deleted');
  });

  test.each([
    ['a network error', dropRequest],
    ['status 503', respondWithError(503)],
    ["a captive portal's 200", respondAsCaptivePortal(200)]
  ])('keeps the session and the data after %s', async (_, interceptor) => {
    const storedValues = new Map(device.services.storage.values);
    device.interceptRequests(DELETION_ROUTE, interceptor);

    await expect(device.manager.deleteAccount(account)).rejects.toThrow();

    expect(device.session.status).toBe('signedIn');
    expect(device.services.storage.values).toEqual(storedValues);
  });

  test('succeeds on a retry after a lost response', async () => {
    device.interceptNextRequest(DELETION_ROUTE, dropResponse);
    await expect(device.manager.deleteAccount(account)).rejects.toThrow();

    await device.manager.deleteAccount(account);

    await expectErasedDevice('deleted');
  });

  test('rejects and asks for a sign-in when the token has expired', async () => {
    server.revokeToken(account.token);

    await expect(device.manager.deleteAccount(account)).rejects.toMatchObject({ status: 401 });

    expect(device.session).toEqual({ status: 'signedOut', reason: 'expired', email: EMAIL });
  });

  test('on another device erases the data and the pending writes here', async () => {
    await device.setConnected(false);
    await device.addClass({ room: 'A1' });
    await deleteAccountOnOtherDevice();

    await device.setConnected(true);

    await expectErasedDevice('deleted');
  });

  test("on another device erases an expired session's data at the next sign-in", async () => {
    server.revokeToken(account.token);
    await account.engine.syncNow();
    await deleteAccountOnOtherDevice();

    await device.signIn(EMAIL.toUpperCase());

    expect([...device.services.storage.values.keys()].join()).not.toContain(account.userId);
  });
});
