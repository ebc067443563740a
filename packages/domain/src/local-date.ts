/** A calendar date as `YYYY-MM-DD`, in the local time of the phone that recorded it. */
export type LocalDate = string;

/** A time of day as `HH:mm`. */
export type LocalTime = string;

export type DailyValue = { date: LocalDate; value: number };

/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;

/** Returns the number of days since 1970-01-01. The arithmetic is in UTC, where every day has 24 hours. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function listDates({ from, to }: DateRange): LocalDate[] {
  const firstDayNumber = toDayNumber(from);
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => fromDayNumber(firstDayNumber + index));
}

/** Returns the range of `dayCount` dates that ends on `lastDate`. */
export function getTrailingRange(lastDate: LocalDate, dayCount: number): DateRange {
  return { from: addDays(lastDate, 1 - dayCount), to: lastDate };
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns the date of `instant` in the process's local time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return `${instant.getFullYear()}-${padTwoDigits(instant.getMonth() + 1)}-${padTwoDigits(instant.getDate())}`;
}

/** Returns the time of day of `instant` in the process's local time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return `${padTwoDigits(instant.getHours())}:${padTwoDigits(instant.getMinutes())}`;
}

export function parseLocalTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}
