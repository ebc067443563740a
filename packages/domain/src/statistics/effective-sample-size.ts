/** Returns how many independent days `dayCount` days are worth, given the product of two lag-1 autocorrelations. */
export function computeEffectiveSampleSize(dayCount: number, autocorrelationProduct: number): number {
  const product = Math.max(0, autocorrelationProduct);
  return (dayCount * (1 - product)) / (1 + product);
}
