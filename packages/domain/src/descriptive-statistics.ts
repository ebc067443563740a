export function computeSum(values: readonly number[]): number {
  let sum = 0;
  // Without a JIT, as on Hermes, an index is much faster than an iterator.
  for (let index = 0; index < values.length; index += 1) sum += values[index]!;
  return sum;
}

/** Returns NaN when `values` is empty. */
export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

/** Returns NaN when `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Returns the sample standard deviation, which is undefined for fewer than two values. */
export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}
