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

/** Returns the innovations of a zero-mean AR(1) series, and the determinant of its correlation matrix. */
export function whitenSeries(
  { dayNumbers, values }: DaySeries,
  autocorrelation: number,
): { innovations: number[]; determinant: number } {
  const innovations = values.slice(0, 1);
  let determinant = 1;
  for (let index = 1; index < values.length; index += 1) {
    // The previous value's share decays over a gap, and the innovation's variance grows.
    const carryOver = autocorrelation ** (dayNumbers[index]! - dayNumbers[index - 1]!);
    const variance = 1 - carryOver * carryOver;
    innovations.push((values[index]! - carryOver * values[index - 1]!) / Math.sqrt(variance));
    determinant *= variance;
  }
  return { innovations, determinant };
}

function computeDeviance(series: DaySeries, autocorrelation: number): number {
  const { innovations, determinant } = whitenSeries(series, autocorrelation);
  return innovations.length * Math.log(computeDotProduct(innovations, innovations)) + Math.log(determinant);
}

/** Returns the maximum-likelihood daily autocorrelation of a zero-mean series. No two days need be consecutive. */
export function estimateAutocorrelation(series: DaySeries): number {
  const deviances = AUTOCORRELATION_CANDIDATES.map((candidate) => computeDeviance(series, candidate));
  return AUTOCORRELATION_CANDIDATES[deviances.indexOf(Math.min(...deviances))] ?? 0;
}
