export type EventRoutes = {
  EventLog: undefined;
  EventEditor: { eventId?: string } | undefined;
  RelapseChecklist: { date?: string } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends EventRoutes {}
  }
}
