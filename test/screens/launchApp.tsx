import { render, screen } from '@testing-library/react-native';
import { FakeNotifier } from '../../dev/FakeNotifier';
import { App } from '../../src/App';
import type { Records } from '../../src/domain/records';
import { markOnboarded } from '../../src/services/onboarding';
import { SessionManager } from '../../src/sync/SessionManager';
import { buildAccountWrites, buildRecords } from '../factories';
import { createFakeDevice, EMAIL } from '../fakeDevice';
import { FakeServer } from '../fakeServer/FakeServer';
import { waitForIdle } from './actions';

export const PHOTO = { uri: 'file:///cache/photo.heic', width: 4000, height: 3000 };

export function createPhone(server: FakeServer) {
  const device = createFakeDevice(server);
  return {
    ...device,
    notifier: new FakeNotifier(device.clock),
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue(PHOTO),
      recoverPhoto: jest.fn().mockResolvedValue(null)
    },
    photoEditor: { renderJpeg: jest.fn().mockResolvedValue('file:///cache/crop.jpg') },
    files: {
      openFile: jest.fn().mockResolvedValue(new Blob(['jpeg'])),
      deleteFile: jest.fn(),
      shareFile: jest.fn(),
      deleteSharedFiles: jest.fn()
    },
    system: { openSettings: jest.fn(), setAppearance: jest.fn() }
  };
}

type Phone = ReturnType<typeof createPhone>;

/** Returns a server whose account has a profile, a semester and `records`. */
export function createServer(records: Partial<Records> = {}): FakeServer {
  const server = new FakeServer();
  const account = server.getAccount(EMAIL);
  account.applyWrites(buildAccountWrites(buildRecords(records), account.userId), new Date());
  return server;
}

export async function createSignedInPhone(server: FakeServer): Promise<Phone> {
  const phone = createPhone(server);
  const manager = new SessionManager(phone);
  await markOnboarded(phone.storage);
  await phone.api.requestCode(EMAIL);
  await manager.signIn(EMAIL, server.getCode(EMAIL));
  await jest.advanceTimersByTimeAsync(0);
  await manager.stopSync();
  return phone;
}

export async function renderApp(phone: Phone): Promise<void> {
  render(<App services={phone} />);
  await waitForIdle();
}

export async function relaunchApp(phone: Phone): Promise<void> {
  screen.unmount();
  await renderApp(phone);
}

/** Opens the app on Today, signed in to an account that holds `records`. */
export async function launchApp(records: Partial<Records> = {}) {
  const server = createServer(records);
  const phone = await createSignedInPhone(server);
  await renderApp(phone);
  return { server, phone };
}

export function listServerRecords(server: FakeServer, entity: keyof Records) {
  const changes = server
    .getAccount(EMAIL)
    .listChanges(0)
    .map(({ change }) => change);
  return changes
    .filter((change) => change.entity === entity && change.op === 'upsert')
    .map(({ payload }) => payload);
}
