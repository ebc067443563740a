import { convertNmolPerLToNgPerMl, HEALTH_METRICS } from './health-metrics';

describe('health metrics', () => {
  it.each([
    ['sleepMinutes', 340, '5 h 40 min'],
    ['sleepMinutes', 419.7, '7 h 0 min'],
    ['steps', 12_345, '12,345 steps'],
    ['bodyTempC', 37, '98.6 °F'],
    ['vitaminDIntakeMcg', 50, '50 mcg'],
    ['vitaminDngml', 30.048, '30 ng/mL'],
  ] as const)('formats %s of %d as %s', (type, value, expectedText) => {
    expect(HEALTH_METRICS[type].formatValue(value)).toBe(expectedText);
  });

  it('converts 75 nmol/L of vitamin D to 30 ng/mL', () => {
    expect(convertNmolPerLToNgPerMl(75)).toBeCloseTo(30.05, 2);
  });
});
