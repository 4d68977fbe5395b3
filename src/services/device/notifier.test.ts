import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';
import { createNotifier } from './notifier';

jest.mock('expo-notifications');

const FIRE_AT = new Date('2027-03-18T10:00:00Z');
const REQUEST = {
  identifier: 'n1',
  content: { title: 'Title', body: 'Body', data: { recordId: 'exam', fireAt: FIRE_AT.getTime() } }
};
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.resetAllMocks());

test('notifications show while the app is in the foreground', async () => {
  createNotifier();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a reminder has a date trigger on the reminders channel', async () => {
  await createNotifier().schedule('exam', FIRE_AT, 'Title', 'Body');

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: REQUEST.content, trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' } }
  ]);
});

test('on Android, the channel exists before the permission prompt', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createNotifier().requestPermission();

  expect(channelCount).toBe(isAndroid ? 1 : 0);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied']
])('the permission %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().permission()).toBe(expected);
});

test('a listed notification has the fields that it was scheduled with', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);

  expect(await createNotifier().listScheduled()).toEqual([
    { id: 'n1', recordId: 'exam', fireAt: FIRE_AT, title: 'Title', body: 'Body' }
  ]);
});

test('on Android, the alarms are registered again once per launch', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  const notifier = createNotifier();

  await notifier.listScheduled();
  await notifier.listScheduled();

  const identifiers = Notifications.scheduleNotificationAsync.mock.calls.map(
    ([{ identifier }]) => identifier
  );
  expect(identifiers).toEqual(isAndroid ? ['n1'] : []);
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: REQUEST } });
  const listener = jest.fn();

  createNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['exam']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
