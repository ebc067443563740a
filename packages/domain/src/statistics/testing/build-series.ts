import { addDays, type DailyValue } from '../../local-date';

/** Returns one value per date from `firstDate` on. A null leaves its date out. */
export function buildSeries(values: (number | null)[], firstDate = '2027-01-01'): DailyValue[] {
  return values.flatMap((value, index) => (value === null ? [] : [{ date: addDays(firstDate, index), value }]));
}
