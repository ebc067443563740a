import { parseLocalTime, type DateRange, type LocalDate, type LocalTime } from '@daymark/domain';

// A LocalDate parses as midnight UTC, so it is formatted in UTC.
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: LocalDate) => string {
  const format = new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
  return (date) => format.format(new Date(date));
}

/** "Jan 4" */
export const formatShortDate = createDateFormatter({ month: 'short', day: 'numeric' });
/** "January 4" */
export const formatMonthDay = createDateFormatter({ month: 'long', day: 'numeric' });
/** "January 4, 2027" */
export const formatLongDate = createDateFormatter({ month: 'long', day: 'numeric', year: 'numeric' });
/** "Monday, January 4" */
export const formatWeekdayDate = createDateFormatter({ weekday: 'long', month: 'long', day: 'numeric' });
/** "Monday" */
export const formatWeekday = createDateFormatter({ weekday: 'long' });
/** "M" */
export const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });

/** "January 4–10", or "Dec 28 – Jan 3" across months. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatMonthDay(from);
  if (from.slice(0, 7) === to.slice(0, 7)) return `${formatMonthDay(from)}–${Number(to.slice(8))}`;
  return `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

/** "7:00 PM" */
export function formatTime(time: LocalTime): string {
  const { hour } = parseLocalTime(time);
  return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "1 day", "1,200 days" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "fatigue, pain and mood" */
export function formatList(items: string[]): string {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
}
