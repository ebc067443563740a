export type TaskRoutes = {
  Task: { taskType: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TaskRoutes {}
  }
}
