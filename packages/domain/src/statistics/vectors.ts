import { computeMean } from '../descriptive-statistics';

export function isConstant(values: readonly number[]): boolean {
  return values.every((value) => value === values[0]);
}

export function computeDotProduct(first: readonly number[], second: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) sum += first[index]! * second[index]!;
  return sum;
}

export function subtractMean(values: readonly number[]): number[] {
  const mean = computeMean(values);
  return values.map((value) => value - mean);
}

/** Returns `values` with a mean of 0 and a mean square of 1. `values` must not be constant. */
export function standardizeValues(values: readonly number[]): number[] {
  const deviations = subtractMean(values);
  const scale = Math.sqrt(computeDotProduct(deviations, deviations) / values.length);
  return deviations.map((deviation) => deviation / scale);
}

/** Neither argument may be constant. */
export function computePearsonR(first: readonly number[], second: readonly number[]): number {
  const r = computeDotProduct(standardizeValues(first), standardizeValues(second)) / first.length;
  return Math.max(-1, Math.min(1, r));
}
