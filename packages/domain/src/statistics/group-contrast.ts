import { computeMean, computeMedian } from '../descriptive-statistics';
import type { DailyValue } from '../local-date';
import { pairSeries, toDaySeries } from './day-series';

export type DayGroup = { dayCount: number; meanScore: number };

/** A symptom's mean on the days on which a metric was below `threshold`, and on the other days. */
export type GroupContrast = { threshold: number; below: DayGroup; atOrAbove: DayGroup };

/**
 * Splits the shared days at the multiple of `thresholdStep` nearest to the metric's median that leaves neither group
 * empty. The symptom has no part in that choice, so the contrast is not inflated by it. Returns null if no multiple
 * separates the values.
 */
export function computeGroupContrast(
  symptomValues: DailyValue[],
  metricValues: DailyValue[],
  thresholdStep: number,
): GroupContrast | null {
  const { firstValues: scores, secondValues: levels } = pairSeries(
    toDaySeries(symptomValues),
    toDaySeries(metricValues),
  );
  const nearestMultiple = Math.round(computeMedian(levels) / thresholdStep) * thresholdStep;
  const threshold = [nearestMultiple, nearestMultiple + thresholdStep, nearestMultiple - thresholdStep].find(
    (candidate) => levels.some((level) => level < candidate) && levels.some((level) => level >= candidate),
  );
  if (threshold === undefined) return null;

  const summarizeGroup = (isBelow: boolean): DayGroup => {
    const groupScores = scores.filter((_, index) => levels[index]! < threshold === isBelow);
    return { dayCount: groupScores.length, meanScore: computeMean(groupScores) };
  };
  return { threshold, below: summarizeGroup(true), atOrAbove: summarizeGroup(false) };
}
