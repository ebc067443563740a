export type ReminderRoutes = {
  Reminder: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ReminderRoutes {}
  }
}
