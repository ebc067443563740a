import type { LocalTime } from '@daymark/domain';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type DailyReminder = { time: LocalTime; title: string; body: string };

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the one daily reminder. `time` is in the current time zone. */
  scheduleDailyReminder(reminder: DailyReminder): Promise<void>;
  /** Cancels the reminder and removes any delivered one. */
  cancelDailyReminder(): Promise<void>;
  /** Returns true once for each tap on the reminder, including the tap that launched the app. */
  consumeReminderTap(): boolean;
  /** Calls `listener` when a tap is ready to be consumed, and returns a function that unsubscribes. */
  subscribeToReminderTaps(listener: () => void): () => void;
}
