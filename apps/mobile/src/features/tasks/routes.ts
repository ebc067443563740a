import type { TaskType } from '@daymark/domain';

export type TaskRoutes = {
  Task: { taskType: TaskType };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TaskRoutes {}
  }
}
