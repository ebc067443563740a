import type { DailyValue } from '../local-date';
import { type PairedSeries, pairSeries, toDaySeries } from './day-series';
import { computeEffectiveSampleSize } from './effective-sample-size';
import { computePearsonR, isConstant } from './vectors';

export const MINIMUM_SHARED_DAY_COUNT = 10;

const NORMAL_QUANTILE_95 = 1.959964;
const MINIMUM_CONSECUTIVE_PAIR_COUNT = 3;

export type ReadyCorrelation = {
  status: 'ready';
  sharedDayCount: number;
  r: number;
  confidenceInterval: [number, number];
};

export type Correlation = { status: 'insufficientData' | 'constantSeries'; sharedDayCount: number } | ReadyCorrelation;

/** Returns the correlation of each value with the next date's value, or 0 if too few dates are consecutive. */
function computeLagOneAutocorrelation(dayNumbers: number[], values: number[]): number {
  const isFollowed = (_: number, index: number): boolean => dayNumbers[index + 1] === dayNumbers[index]! + 1;
  const earlierValues = values.filter(isFollowed);
  const laterValues = values.slice(1).filter(isFollowed);
  const isDefined =
    earlierValues.length >= MINIMUM_CONSECUTIVE_PAIR_COUNT && !isConstant(earlierValues) && !isConstant(laterValues);
  return isDefined ? computePearsonR(earlierValues, laterValues) : 0;
}

function computeAutocorrelationProduct({ dayNumbers, firstValues, secondValues }: PairedSeries): number {
  return computeLagOneAutocorrelation(dayNumbers, firstValues) * computeLagOneAutocorrelation(dayNumbers, secondValues);
}

function computeFisherInterval(r: number, sampleSize: number): [number, number] {
  if (sampleSize <= 3) return [-1, 1];
  const halfWidth = NORMAL_QUANTILE_95 / Math.sqrt(sampleSize - 3);
  return [Math.tanh(Math.atanh(r) - halfWidth), Math.tanh(Math.atanh(r) + halfWidth)];
}

/** Returns Pearson's r over the dates that both series have, with a 95% interval that allows for autocorrelation. */
export function computeCorrelation(firstSeries: DailyValue[], secondSeries: DailyValue[]): Correlation {
  const paired = pairSeries(toDaySeries(firstSeries), toDaySeries(secondSeries));
  const sharedDayCount = paired.dayNumbers.length;
  if (sharedDayCount < MINIMUM_SHARED_DAY_COUNT) return { status: 'insufficientData', sharedDayCount };
  if (isConstant(paired.firstValues) || isConstant(paired.secondValues)) {
    return { status: 'constantSeries', sharedDayCount };
  }
  const r = computePearsonR(paired.firstValues, paired.secondValues);
  const sampleSize = computeEffectiveSampleSize(sharedDayCount, computeAutocorrelationProduct(paired));
  return { status: 'ready', sharedDayCount, r, confidenceInterval: computeFisherInterval(r, sampleSize) };
}

export function isZeroExcluded({ confidenceInterval: [lowerBound, upperBound] }: ReadyCorrelation): boolean {
  return lowerBound > 0 || upperBound < 0;
}
