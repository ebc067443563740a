import type { LocalDate, LoggedEvent } from '@daymark/domain';
import { createId, getRecord, listRecords, saveRecord, useLocalQuery, type AccountStore } from '../../data';

export const SAVE_ERROR_TEXT = 'We couldn’t save that. Check that your phone has free storage, and try again.';

export type EventFields = Omit<LoggedEvent, 'eventId' | 'isDeleted'>;

/** Returns the events that are not deleted, newest first. */
export function listEvents(store: AccountStore): LoggedEvent[] {
  return listRecords(store, 'event', { isNewestFirst: true })
    .map(({ payload }) => payload)
    .filter((event) => !event.isDeleted);
}

export function useEvents(): LoggedEvent[] {
  return useLocalQuery(listEvents);
}

export function findEvent(store: AccountStore, eventId: string | undefined): LoggedEvent | undefined {
  const event = eventId === undefined ? undefined : getRecord(store, 'event', eventId)?.payload;
  return event?.isDeleted ? undefined : event;
}

export function findRelapseOnDate(store: AccountStore, date: LocalDate): LoggedEvent | undefined {
  return listEvents(store).find((event) => event.kind === 'possibleRelapse' && event.date === date);
}

/** Creates an event, or edits the one with `eventId`, and returns its id. Throws if the write fails. */
export function saveEvent(store: AccountStore, fields: EventFields, eventId = createId(store.random)): string {
  const checklist = fields.kind === 'possibleRelapse' ? fields.checklist : null;
  saveRecord(store, { type: 'event', payload: { ...fields, checklist, eventId, isDeleted: false } });
  return eventId;
}

export function deleteEvent(store: AccountStore, event: LoggedEvent): void {
  saveRecord(store, { type: 'event', payload: { ...event, note: null, checklist: null, isDeleted: true } });
}
