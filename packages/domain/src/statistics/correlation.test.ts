import { computeCorrelation } from './correlation';
import { buildSeries } from './testing/build-series';

const SMOOTH_VALUES = [2, 3, 5, 6, 5, 7, 8, 6, 4, 3, 4, 2];
const SIMILAR_VALUES = [3, 3, 4, 7, 6, 6, 9, 5, 5, 2, 3, 4];
const ALTERNATING_VALUES = [1, 6, 2, 8, 3, 9, 4, 7, 1, 5, 2, 4];

function buildExpectedCorrelation(r: number, confidenceInterval: number[]) {
  return {
    status: 'ready',
    sharedDayCount: 12,
    r: expect.closeTo(r, 4),
    confidenceInterval: confidenceInterval.map((bound) => expect.closeTo(bound, 4)),
  };
}

describe('computeCorrelation', () => {
  it('widens the interval to the effective sample size when both series persist', () => {
    // The lag-1 product is 0.273, so 12 days count as 6.85.
    expect(computeCorrelation(buildSeries(SMOOTH_VALUES), buildSeries(SIMILAR_VALUES))).toEqual(
      buildExpectedCorrelation(0.84017, [0.21917, 0.97672]),
    );
  });

  it('does not narrow the interval when the lag-1 product is negative', () => {
    expect(computeCorrelation(buildSeries(SMOOTH_VALUES), buildSeries(ALTERNATING_VALUES))).toEqual(
      buildExpectedCorrelation(0.46416, [-0.14958, 0.81971]),
    );
  });

  it('does not treat values across a gap as consecutive', () => {
    const spreadValues = (values: number[]) => buildSeries(values.flatMap((value) => [value, null]));

    expect(computeCorrelation(spreadValues(SMOOTH_VALUES), spreadValues(SIMILAR_VALUES))).toEqual(
      buildExpectedCorrelation(0.84017, [0.51422, 0.95405]),
    );
  });

  it('pairs values by date, whatever their order', () => {
    const reversedSeries = buildSeries([100, ...SIMILAR_VALUES], '2026-12-31').reverse();

    expect(computeCorrelation(buildSeries(SMOOTH_VALUES), reversedSeries)).toMatchObject({
      sharedDayCount: 12,
      r: expect.closeTo(0.84017, 4),
    });
  });

  it('needs 10 shared days', () => {
    expect(computeCorrelation(buildSeries(SMOOTH_VALUES), buildSeries(SIMILAR_VALUES, '2027-01-04'))).toEqual({
      status: 'insufficientData',
      sharedDayCount: 9,
    });
  });

  it('has no r for a series that is constant on the shared days', () => {
    expect(computeCorrelation(buildSeries(SMOOTH_VALUES), buildSeries([...Array(12).fill(36.7), 38]))).toEqual({
      status: 'constantSeries',
      sharedDayCount: 12,
    });
  });

  it('gives two steady trends the whole range as their interval', () => {
    const trend = buildSeries([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);

    expect(computeCorrelation(trend, trend)).toMatchObject({ r: expect.closeTo(1), confidenceInterval: [-1, 1] });
  });
});
