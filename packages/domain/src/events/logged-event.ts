import type { LocalDate } from '../local-date';
import type { HasMs } from '../survey';

export const EVENT_KINDS = [
  'possibleRelapse',
  'medicineStarted',
  'medicineStopped',
  'medicineChanged',
  'steroids',
  'infection',
  'fall',
  'clinicVisit',
  'question',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  possibleRelapse: 'Possible relapse',
  medicineStarted: 'Medicine started',
  medicineStopped: 'Medicine stopped',
  medicineChanged: 'Medicine changed',
  steroids: 'Steroids',
  infection: 'Infection',
  fall: 'Fall',
  clinicVisit: 'Clinic visit',
  question: 'Question for next visit',
};

const MS_ONLY_EVENT_KINDS: EventKind[] = ['possibleRelapse', 'steroids'];

export const MAXIMUM_EVENT_NOTE_LENGTH = 500;

export const CHECKLIST_ANSWERS = ['yes', 'no', 'unsure'] as const;
export type ChecklistAnswer = (typeof CHECKLIST_ANSWERS)[number];

/** A null answer was skipped. */
export type RelapseChecklist = {
  lastedOver24Hours: ChecklistAnswer | null;
  hasFeverInfectionOrHeat: ChecklistAnswer | null;
  is30DaysSinceLast: ChecklistAnswer | null;
};

export type LoggedEvent = {
  /** Shared by all edits of one event. */
  eventId: string;
  kind: EventKind;
  date: LocalDate;
  /** The only free text of an event. */
  note: string | null;
  /** Non-null only if `kind` is `possibleRelapse`. */
  checklist: RelapseChecklist | null;
  isDeleted: boolean;
};

export function listEventKinds(hasMs: HasMs): EventKind[] {
  return EVENT_KINDS.filter((kind) => hasMs !== 'no' || !MS_ONLY_EVENT_KINDS.includes(kind));
}

/** A question is a note for the clinician, so charts do not mark its date. */
export function isChartedEvent(event: LoggedEvent): boolean {
  return !event.isDeleted && event.kind !== 'question';
}
