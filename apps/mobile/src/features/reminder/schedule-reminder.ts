import type { LocalTime } from '@daymark/domain';
import type { NotificationScheduler } from '../../platform/ports/notification-scheduler';

/** The text appears on the lock screen, so it says nothing about MS or health. */
export const REMINDER_TEXT = { title: 'Daymark', body: 'Time for your daily check-in.' };

export function scheduleReminder(notifications: NotificationScheduler, time: LocalTime): Promise<void> {
  return notifications.scheduleDailyReminder({ time, ...REMINDER_TEXT });
}
