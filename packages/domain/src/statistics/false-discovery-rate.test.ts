import { selectDiscoveries } from './false-discovery-rate';

function selectPValues(pValues: number[]) {
  const tests = pValues.map((pValue) => ({ pValue }));
  return selectDiscoveries(tests, 0.05).map(({ pValue }) => pValue);
}

describe('selectDiscoveries', () => {
  it('rejects every test up to the last one below its threshold', () => {
    expect(selectPValues([0.9, 0.02, 0.036, 0.03])).toEqual([0.02, 0.03, 0.036]);
  });

  it('rejects no test when each p-value exceeds its threshold', () => {
    expect(selectPValues([0.02, 0.04, 0.5, 0.9])).toEqual([]);
  });
});
