import { computeGroupContrast } from './group-contrast';
import { buildSeries } from './testing/build-series';

describe('computeGroupContrast', () => {
  it('splits at the round value nearest to the median', () => {
    const contrast = computeGroupContrast(buildSeries([7, 8, 6, 4, 3, 5]), buildSeries([5, 5.5, 5.9, 6.4, 7, 8]), 1);

    expect(contrast).toEqual({
      threshold: 6,
      below: { dayCount: 3, meanScore: 7 },
      atOrAbove: { dayCount: 3, meanScore: 4 },
    });
  });

  it('splits a factor that is mostly absent into no and yes', () => {
    const contrast = computeGroupContrast(buildSeries([2, 2, 2, 2, 6, 6, 6]), buildSeries([0, 0, 0, 0, 1, 1, 1]), 1);

    expect(contrast).toMatchObject({ threshold: 1, atOrAbove: { dayCount: 3, meanScore: 6 } });
  });

  it('has no contrast when a group would have fewer than 3 days', () => {
    expect(computeGroupContrast(buildSeries([2, 2, 2, 2, 6, 6]), buildSeries([0, 0, 0, 0, 1, 1]), 1)).toBeNull();
  });
});
