import { CategoryValueSleepAnalysis, type QueryStatisticsResponse } from '@kingstinct/react-native-healthkit/types';
import { mapQuantitySample, mapSleepSample, mapStepStatistics } from './health-kit-mapping';

const OWN_SOURCE = { name: 'Daymark', bundleIdentifier: 'org.example.daymark' };
const PHONE_SOURCE = { name: 'iPhone', bundleIdentifier: 'com.apple.health.phone' };
const WATCH_SOURCE = { name: 'Watch', bundleIdentifier: 'com.apple.health.watch' };

function buildStatistics(overrides: Partial<QueryStatisticsResponse>): QueryStatisticsResponse {
  return {
    startDate: new Date('2027-01-10T00:00'),
    endDate: new Date('2027-01-11T00:00'),
    sumQuantity: { unit: 'count', quantity: 6000 },
    sources: [PHONE_SOURCE, WATCH_SOURCE],
    ...overrides,
  };
}

describe('HealthKit mapping', () => {
  it.each([
    [CategoryValueSleepAnalysis.inBed, 'inBed'],
    [CategoryValueSleepAnalysis.awake, 'awake'],
    [CategoryValueSleepAnalysis.asleepUnspecified, 'asleep'],
    [CategoryValueSleepAnalysis.asleepCore, 'asleep'],
    [CategoryValueSleepAnalysis.asleepDeep, 'asleep'],
    [CategoryValueSleepAnalysis.asleepREM, 'asleep'],
  ])('maps sleep value %d to %s', (value, stage) => {
    const [start, end] = [new Date('2027-01-10T23:00'), new Date('2027-01-11T07:00')];

    expect(mapSleepSample({ startDate: start, endDate: end, value })).toEqual({ start, end, stage });
  });

  it('dates a measurement in local time', () => {
    const sample = { startDate: new Date('2027-01-11T03:30:00Z'), quantity: 37.2 };

    expect(mapQuantitySample(sample)).toEqual({ date: '2027-01-10', value: 37.2 });
  });

  it("takes the store's merged total of a day with two devices", () => {
    expect(mapStepStatistics([buildStatistics({})], OWN_SOURCE.bundleIdentifier)).toEqual([
      { date: '2027-01-10', value: 6000 },
    ]);
  });

  it('has no value for a day without a sum', () => {
    expect(mapStepStatistics([buildStatistics({ sumQuantity: undefined })], OWN_SOURCE.bundleIdentifier)).toEqual([]);
  });

  it("has no value for a day with only this app's walking test", () => {
    expect(mapStepStatistics([buildStatistics({ sources: [OWN_SOURCE] })], OWN_SOURCE.bundleIdentifier)).toEqual([]);
  });
});
