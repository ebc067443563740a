import { parseLocalTime } from '@daymark/domain';
import * as Notifications from 'expo-notifications';
import { createEmitter } from '../ports/emitter';
import type { NotificationPermission, NotificationScheduler } from '../ports/notification-scheduler';

/** Scheduling under an identifier that is in use replaces that notification. */
const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'reminders';

/** Android shows no permission prompt until a channel exists. On iOS this does nothing. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android 13 reports `denied` before it has asked, so only a refusal that cannot be asked again is `denied`. */
function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  const taps = createEmitter();
  let hasUnconsumedTap = false;
  Notifications.addNotificationResponseReceivedListener(() => {
    hasUnconsumedTap = true;
    taps.emit();
  });
  // While the app is open the reminder goes to the list only, so that it cannot cover a running task.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    async scheduleDailyReminder({ time, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DAILY,
          channelId: CHANNEL_ID,
          ...parseLocalTime(time),
        },
      });
    },
    async cancelDailyReminder() {
      await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
      await Notifications.dismissAllNotificationsAsync();
    },
    consumeReminderTap() {
      // The tap that launched the app precedes the listener, and is only available as the last response.
      const hadTap = hasUnconsumedTap || Notifications.getLastNotificationResponse() !== null;
      hasUnconsumedTap = false;
      Notifications.clearLastNotificationResponse();
      return hadTap;
    },
    subscribeToReminderTaps: taps.subscribe,
  };
}
