export type { TaskRoutes } from './routes';
export const taskScreens = {};
export function TasksScreen(): null {
  return null;
}
export function DueTasksSection(): null {
  return null;
}
export function useInterruptedTaskRecovery(): void {}
