import type { DailyValue, LocalDate } from '../local-date';

function reduceByDate(values: DailyValue[], combine: (first: number, second: number) => number): DailyValue[] {
  const valueByDate = new Map<LocalDate, number>();
  for (const { date, value } of values) {
    const previousValue = valueByDate.get(date);
    valueByDate.set(date, previousValue === undefined ? value : combine(previousValue, value));
  }
  return Array.from(valueByDate, ([date, value]) => ({ date, value })).sort((first, second) =>
    first.date < second.date ? -1 : 1,
  );
}

/** Returns one total per date that has a value, in date order. */
export function sumByDate(values: DailyValue[]): DailyValue[] {
  return reduceByDate(values, (first, second) => first + second);
}

/** Returns the highest value of each date that has one, in date order. */
export function findMaximumByDate(values: DailyValue[]): DailyValue[] {
  return reduceByDate(values, Math.max);
}
