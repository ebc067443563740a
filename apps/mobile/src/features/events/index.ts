import { EventEditorScreen } from './event-editor-screen';
import { EventLogScreen } from './event-log-screen';
import { RelapseChecklistScreen } from './relapse-checklist-screen';

export { CareGuidance } from './care-guidance';
export { useEvents } from './event-repository';
export { PausedBanner } from './paused-banner';
export type { EventRoutes } from './routes';

export const eventScreens = {
  EventLog: { component: EventLogScreen },
  EventEditor: { component: EventEditorScreen },
  RelapseChecklist: { component: RelapseChecklistScreen },
};
