import { TaskScreen } from './task-screen';

export type { TaskRoutes } from './routes';
export { DueTasksSection } from './schedule/due-tasks-section';
export { TasksScreen } from './schedule/tasks-screen';
export { useInterruptedTaskRecovery } from './session/use-interrupted-task-recovery';

export const taskScreens = { Task: { component: TaskScreen, options: { gestureEnabled: false } } };
