import type { EventKind, LocalDate } from '@daymark/domain';

export type EventRoutes = {
  EventLog: undefined;
  /** With `eventId` it edits an event. Otherwise it logs a new one, and first asks for `kind` if that is absent. */
  EventEditor: { eventId?: string; kind?: EventKind } | undefined;
  /** `eventId` names a logged relapse. Without it, saving uses or creates the relapse of `date`, today by default. */
  RelapseChecklist: { eventId?: string; date?: LocalDate } | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends EventRoutes {}
  }
}
