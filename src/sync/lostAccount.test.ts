import { buildProfile, buildWrite } from '../../test/factories';
import { EMAIL } from '../../test/fakeDevice';
import type { FakeServer } from '../../test/fakeServer/FakeServer';
import { createSeededServer, TestDevice } from '../../test/sync/TestDevice';
import { installFakeTimers } from '../../test/sync/timers';

let server: FakeServer;
let device: TestDevice;

beforeEach(async () => {
  installFakeTimers();
  server = createSeededServer();
  const account = server.getAccount(EMAIL);
  const profile = buildProfile({ id: account.userId, programme: 'Law' });
  account.applyWrites([buildWrite('profile', profile)], new Date());
  device = await TestDevice.createSignedIn(server);
});

async function signInAgain(target: TestDevice, email = EMAIL): Promise<void> {
  await target.setConnected(true);
  await target.restartApp();
  await target.signIn(email);
}

test('a lost account asks for a sign-in', async () => {
  server.loseAccount(EMAIL);

  await device.restartApp();

  expect(device.session).toEqual({ status: 'signedOut', reason: 'expired', email: EMAIL });
});

test('signing in again uploads the cached records and the pending writes', async () => {
  await device.setConnected(false);
  await device.addClass({ room: 'A1' });
  server.loseAccount(EMAIL);

  await signInAgain(device);

  expect((await TestDevice.createSignedIn(server)).rooms).toEqual(['A1', 'LLT2']);
});

test('the profile moves to the new user id', async () => {
  server.loseAccount(EMAIL);

  await signInAgain(device);

  const { records, account } = await TestDevice.createSignedIn(server);
  expect(records.profile).toMatchObject([{ id: account.userId, programme: 'Law' }]);
});

test('an outdated copy on a second phone does not replace a newer one', async () => {
  const outdatedDevice = await TestDevice.createSignedIn(server);
  await outdatedDevice.setConnected(false);
  await device.editSeededClass({ room: 'A1' });
  server.loseAccount(EMAIL);

  await signInAgain(device);
  await signInAgain(outdatedDevice);

  expect(outdatedDevice.rooms).toEqual(['A1']);
});

test('another address gets none of the records', async () => {
  server.loseAccount(EMAIL);

  await signInAgain(device, 'other@example.com');

  expect(device.rooms).toEqual([]);
});
