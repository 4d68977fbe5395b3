import { Platform } from 'react-native';
import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n';
import type { NotificationPermission, Notifier, Reminder, ScheduledReminder } from '../types';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: Notifications.AndroidImportance.HIGH
  });
}

function toPermission({
  granted,
  canAskAgain
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // `status` is no guide: Android 13 reports `denied` before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

/** An existing `identifier` replaces that notification. */
async function scheduleReminder(
  { recordId, fireAt, title, body }: Reminder,
  identifier?: string
): Promise<string> {
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    identifier,
    // iOS lists a date trigger as an interval, so `data` repeats the fire time.
    content: { title, body, sound: true, data: { recordId, fireAt: fireAt.getTime() } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID
    }
  });
}

function toScheduledReminder({
  identifier,
  content
}: Notifications.NotificationRequest): ScheduledReminder {
  return {
    id: identifier,
    recordId: String(content.data?.recordId),
    fireAt: new Date(Number(content.data?.fireAt)),
    title: content.title ?? '',
    body: content.body ?? ''
  };
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
  });

  // Force-stopping an Android app, as battery savers do, clears its alarms but not this list.
  let areAlarmsRegistered = Platform.OS !== 'android';

  return {
    schedule: (recordId, fireAt, title, body) =>
      scheduleReminder({ recordId, fireAt, title, body }),

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      const reminders = requests.map(toScheduledReminder);
      if (!areAlarmsRegistered) {
        const upcoming = reminders.filter(({ fireAt }) => fireAt > new Date());
        await Promise.all(upcoming.map((reminder) => scheduleReminder(reminder, reminder.id)));
        areAlarmsRegistered = true;
      }
      return reminders;
    },

    permission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android shows no prompt until a channel exists.
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    subscribeToTaps(listener) {
      const handleResponse = ({ notification }: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        listener(toScheduledReminder(notification.request).recordId);
      };
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    }
  };
}
