/** Returns the difference between each value and the one before it. */
export function computeIntervals(values: readonly number[]): number[] {
  return values.slice(1).map((value, previousIndex) => value - values[previousIndex]!);
}
