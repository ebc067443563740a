import { computeNormalPValue } from './association';

describe('computeNormalPValue', () => {
  it.each([
    [1.959964, 0.05],
    [3.290527, 0.001],
    [4.417173, 0.00001],
  ])('is within 0.3%% of the tabulated value at z = %d', (z, expectedPValue) => {
    expect(Math.abs(computeNormalPValue(z) / expectedPValue - 1)).toBeLessThan(0.003);
  });
});
