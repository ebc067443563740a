import { addDays, type DateRange, type LocalDate } from '../local-date';

/** `start` is inclusive and `end` is exclusive. */
export type TimeRange = { start: Date; end: Date };

/** Returns the first instant of `date` in the process's local time zone. */
export function getStartOfDay(date: LocalDate): Date {
  return new Date(`${date}T00:00:00`);
}

export function toTimeRange({ from, to }: DateRange): TimeRange {
  return { start: getStartOfDay(from), end: getStartOfDay(addDays(to, 1)) };
}
