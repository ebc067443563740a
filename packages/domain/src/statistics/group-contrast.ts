import { computeMean, computeMedian } from '../descriptive-statistics';
import type { DailyValue } from '../local-date';
import { pairSeries, toDaySeries } from './day-series';

/** The fewest days that may stand on either side of a comparison. */
export const MINIMUM_GROUP_DAY_COUNT = 3;

export type DayGroup = { dayCount: number; meanScore: number };

/** A symptom's mean on the days on which a metric was below `threshold`, and on the other days. */
export type GroupContrast = { threshold: number; below: DayGroup; atOrAbove: DayGroup };

function summarizeGroup(scores: number[]): DayGroup {
  return { dayCount: scores.length, meanScore: computeMean(scores) };
}

/**
 * Splits the shared days at the multiple of `thresholdStep` nearest to the metric's median that leaves
 * `MINIMUM_GROUP_DAY_COUNT` days in each group. The symptom has no part in that choice, so the contrast is not
 * inflated by it. Returns null if no such multiple is adjacent to the median.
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
  const contrasts = [nearestMultiple, nearestMultiple + thresholdStep, nearestMultiple - thresholdStep].map(
    (threshold) => ({
      threshold,
      below: summarizeGroup(scores.filter((_, index) => levels[index]! < threshold)),
      atOrAbove: summarizeGroup(scores.filter((_, index) => levels[index]! >= threshold)),
    }),
  );
  return (
    contrasts.find(({ below, atOrAbove }) => Math.min(below.dayCount, atOrAbove.dayCount) >= MINIMUM_GROUP_DAY_COUNT) ??
    null
  );
}
