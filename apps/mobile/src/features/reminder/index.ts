import { ReminderScreen } from './reminder-screen';

export type { ReminderRoutes } from './routes';
export { useReminder } from './use-reminder';

export const reminderScreens = { Reminder: { component: ReminderScreen } };
