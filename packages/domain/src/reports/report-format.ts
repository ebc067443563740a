import type { LocalDate } from '../local-date';

const MONTH_DAY_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric', timeZone: 'UTC' });

/** Shown in place of a value that has no data. */
const MISSING_VALUE_TEXT = '–';

export function formatReportMonthDay(date: LocalDate): string {
  return MONTH_DAY_FORMAT.format(new Date(date));
}

export function formatReportDate(date: LocalDate): string {
  return `${formatReportMonthDay(date)}, ${date.slice(0, 4)}`;
}

export function formatReportNumber(value: number | null, fractionDigitCount: number): string {
  if (value === null) return MISSING_VALUE_TEXT;
  const scale = 10 ** fractionDigitCount;
  return (Math.round(value * scale) / scale).toFixed(fractionDigitCount).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** A change that rounds to zero has no sign. */
export function formatReportChange(change: number | null, fractionDigitCount: number): string {
  if (change === null) return MISSING_VALUE_TEXT;
  const magnitude = formatReportNumber(Math.abs(change), fractionDigitCount);
  if (Number(magnitude) === 0) return magnitude;
  return `${change > 0 ? '+' : '−'}${magnitude}`;
}

export function formatDayCount(dayCount: number): string {
  return dayCount === 1 ? '1 day' : `${dayCount} days`;
}
