export type { ReminderRoutes } from './routes';
export const reminderScreens = {};
export function useReminder(): void {}
