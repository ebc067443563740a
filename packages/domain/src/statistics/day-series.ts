import { type DailyValue, toDayNumber } from '../local-date';

/** Parallel arrays in ascending order of `dayNumbers`. */
export type DaySeries = { dayNumbers: number[]; values: number[] };

/** The values of two series on the days that have both. */
export type PairedSeries = { dayNumbers: number[]; firstValues: number[]; secondValues: number[] };

export function toDaySeries(dailyValues: DailyValue[]): DaySeries {
  const valueByDayNumber = new Map(dailyValues.map(({ date, value }) => [toDayNumber(date), value]));
  const entries = [...valueByDayNumber].sort((first, second) => first[0] - second[0]);
  return { dayNumbers: entries.map((entry) => entry[0]), values: entries.map((entry) => entry[1]) };
}

export function pairSeries(first: DaySeries, second: DaySeries): PairedSeries {
  const paired: PairedSeries = { dayNumbers: [], firstValues: [], secondValues: [] };
  let secondIndex = 0;
  first.dayNumbers.forEach((dayNumber, firstIndex) => {
    while (second.dayNumbers[secondIndex]! < dayNumber) secondIndex += 1;
    if (second.dayNumbers[secondIndex] !== dayNumber) return;
    paired.dayNumbers.push(dayNumber);
    paired.firstValues.push(first.values[firstIndex]!);
    paired.secondValues.push(second.values[secondIndex]!);
  });
  return paired;
}
