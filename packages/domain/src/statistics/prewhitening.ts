import type { DaySeries } from './day-series';
import { computeDotProduct, subtractMean } from './vectors';

const AUTOCORRELATION_CANDIDATES = Array.from({ length: 20 }, (_, index) => index / 20);

function subtractProjection(values: number[], direction: number[]): number[] {
  const coefficient = computeDotProduct(values, direction) / computeDotProduct(direction, direction);
  return values.map((value, index) => value - coefficient * direction[index]!);
}

/** Returns the residuals of a least-squares quadratic in time, which absorbs drift and most of a practice curve. */
export function removeTrend({ dayNumbers, values }: DaySeries): DaySeries {
  const linearTerm = subtractMean(dayNumbers);
  const quadraticTerm = subtractProjection(subtractMean(linearTerm.map((time) => time * time)), linearTerm);
  return {
    dayNumbers,
    values: subtractProjection(subtractProjection(subtractMean(values), linearTerm), quadraticTerm),
  };
}

/** Returns the expected share of the previous value in each value. It decays over a gap, and is 0 for the first. */
function computeCarryOvers(dayNumbers: number[], autocorrelation: number): number[] {
  return dayNumbers.map((day, index) => (index === 0 ? 0 : autocorrelation ** (day - dayNumbers[index - 1]!)));
}

/** Returns the innovations of a zero-mean AR(1) series, scaled to equal variance whatever gap precedes them. */
export function computeInnovations({ dayNumbers, values }: DaySeries, autocorrelation: number): number[] {
  return computeCarryOvers(dayNumbers, autocorrelation).map(
    (carryOver, index) =>
      (values[index]! - carryOver * (values[index - 1] ?? 0)) / Math.sqrt(1 - carryOver * carryOver),
  );
}

function computeDeviance(series: DaySeries, autocorrelation: number): number {
  const innovations = computeInnovations(series, autocorrelation);
  const logDeterminant = computeCarryOvers(series.dayNumbers, autocorrelation).reduce(
    (sum, carryOver) => sum + Math.log(1 - carryOver * carryOver),
    0,
  );
  return innovations.length * Math.log(computeDotProduct(innovations, innovations)) + logDeterminant;
}

/** Returns the maximum-likelihood daily autocorrelation of a zero-mean series. No two days need be consecutive. */
export function estimateAutocorrelation(series: DaySeries): number {
  const deviances = AUTOCORRELATION_CANDIDATES.map((candidate) => computeDeviance(series, candidate));
  return AUTOCORRELATION_CANDIDATES[deviances.indexOf(Math.min(...deviances))] ?? 0;
}
