import type { LoggedEvent } from '../events';
import { countDaysBetween, getTrailingRange, type DateRange, type LocalDate } from '../local-date';

export const DEFAULT_REPORT_DAY_COUNT = 90;
export const MAXIMUM_REPORT_DAY_COUNT = 365;

export type ReportRangeError = 'endsBeforeStart' | 'endsInFuture' | 'tooLong';

/** Counts both bounds. */
export function countRangeDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

export function findReportRangeError(range: DateRange, today: LocalDate): ReportRangeError | null {
  if (range.to < range.from) return 'endsBeforeStart';
  if (range.to > today) return 'endsInFuture';
  return countRangeDays(range) > MAXIMUM_REPORT_DAY_COUNT ? 'tooLong' : null;
}

/** Ignores a visit on `today` or later, which is the visit that a report is made for. */
export function findLastVisitDate(events: LoggedEvent[], today: LocalDate): LocalDate | null {
  const visits = events.filter((event) => event.kind === 'clinicVisit' && !event.isDeleted && event.date < today);
  const visitDates = visits.map((visit) => visit.date).sort();
  return visitDates.at(-1) ?? null;
}

export function getDefaultReportRange(events: LoggedEvent[], today: LocalDate): DateRange {
  const lastVisitDate = findLastVisitDate(events, today);
  const dayCount = lastVisitDate ? countRangeDays({ from: lastVisitDate, to: today }) : DEFAULT_REPORT_DAY_COUNT;
  return getTrailingRange(today, Math.min(dayCount, MAXIMUM_REPORT_DAY_COUNT));
}
