import { computeMean, computeSum } from '../descriptive-statistics';

export function computeMeanOrNull(values: number[]): number | null {
  return values.length === 0 ? null : computeMean(values);
}

/**
 * Returns the mean of `laterValues` minus the mean of `earlierValues`, or null if either is empty. For integers the
 * only rounding is the final division, so thresholds and ties are exact; 11/3 - 5/3 in floating point is below 2.
 */
export function computeMeanChange(earlierValues: number[], laterValues: number[]): number | null {
  const denominator = earlierValues.length * laterValues.length;
  const numerator = computeSum(laterValues) * earlierValues.length - computeSum(earlierValues) * laterValues.length;
  return denominator === 0 ? null : numerator / denominator;
}
