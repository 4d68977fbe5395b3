import { Platform } from 'react-native';
import { screen } from '@testing-library/react-native';
import { buildClass } from '../../../test/factories';
import {
  openTab,
  fillFields,
  performAction,
  pressButton,
  selectOption
} from '../../../test/screens/actions';
import { launchApp, relaunchApp } from '../../../test/screens/launchApp';

let phone;

beforeEach(async () => {
  ({ phone } = await launchApp({ classEntry: [buildClass({ start: '12:00', end: '14:00' })] }));
  await pressButton('Settings');
});

function listAccountKeys() {
  return [...phone.storage.values.keys()].filter((key) => key.includes('accounts'));
}

test('the time format changes the other screens at once', async () => {
  await selectOption('12 h');
  await pressButton('Back');
  await openTab('Timetable');

  expect(screen.getByLabelText(/12:00 pm – 2:00 pm/)).toBeVisible();
});

test('the dark appearance survives a relaunch', async () => {
  await pressButton(/^Appearance/);
  await selectOption('Dark');

  await relaunchApp(phone);

  expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({ color: '#F1F3F7' });
});

test('class reminders are scheduled once they are turned on', async () => {
  await pressButton(/^Class reminders/);
  await selectOption('15 min before');

  expect(phone.notifier.scheduled[0].fireAt).toEqual(new Date('2027-03-15T11:45+03:00'));
});

test('a test reminder survives a reconciler run', async () => {
  await pressButton('Send a test reminder');

  await selectOption('Sun');

  expect(phone.notifier.scheduled).toMatchObject([{ title: 'Reminders are working' }]);
});

test('the battery note shows on Android only', () => {
  expect(screen.queryByText('Reminders arriving late?') !== null).toBe(Platform.OS === 'android');
});

test.each([
  [/^Calendar/, 'lusoma-timetable.ics', 'BEGIN:VEVENT'],
  [/^Results/, 'lusoma-results.csv', 'Course code'],
  [/^All records/, 'lusoma-records.json', '"CSC1100"']
])('%s shares %s', async (rowName, name, text) => {
  await pressButton('Export');

  await pressButton(rowName);

  expect(phone.files.shareFile.mock.calls).toMatchObject([
    [{ name, content: expect.stringContaining(text) }]
  ]);
});

describe('signing out offline with a pending change', () => {
  beforeEach(async () => {
    await performAction(() => phone.isConnected.setValue(false));
    await selectOption('Sun');
    await pressButton('Sign out');
  });

  test('warns with the count', () => {
    expect(screen.getByText(/^1 change has not been uploaded/)).toBeVisible();
  });

  test('clears the cache and the exported files', async () => {
    await pressButton('Sign out anyway');

    expect(listAccountKeys()).toEqual([]);
    expect(phone.files.deleteSharedFiles).toHaveBeenCalled();
  });
});

describe('account deletion', () => {
  beforeEach(async () => {
    await pressButton('Delete my account and data');
    await fillFields({ 'Type DELETE to confirm': 'delete ' });
  });

  test('needs the typed confirmation', async () => {
    await fillFields({ 'Type DELETE to confirm': 'DELET' });

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('needs a connection', async () => {
    await performAction(() => phone.isConnected.setValue(false));

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('clears nothing when the request fails', async () => {
    const keys = listAccountKeys();
    jest
      .spyOn(phone.network, 'fetch')
      .mockRejectedValueOnce(new TypeError('Network request failed'));

    await pressButton('Delete everything');

    expect(screen.getByText(/^Couldn't delete your account/)).toBeVisible();
    expect(listAccountKeys()).toEqual(keys);
  });

  test('signs out and clears the cache', async () => {
    await pressButton('Delete everything');

    expect(screen.getByText('Your account has been deleted.')).toBeVisible();
    expect(listAccountKeys()).toEqual([]);
  });
});
