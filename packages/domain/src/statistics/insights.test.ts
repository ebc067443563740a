import { addDays } from '../local-date';
import { computeCorrelation } from './correlation';
import { findInsights, type MetricSeries } from './insights';
import { buildSeries } from './testing/build-series';
import { LAST_SIMULATED_DATE, measureRate, type Scenario, simulateParticipant } from './testing/simulation';

const SAMPLE = { firstSeed: 1, participantCount: 100 };

function buildPair(symptomValues: number[], metricValues: number[]): MetricSeries[] {
  return [
    { key: 'fatigue', kind: 'symptom', values: buildSeries(symptomValues) },
    { key: 'heat', kind: 'dailyFactor', values: buildSeries(metricValues) },
  ];
}

function buildValues(getValue: (dayIndex: number) => number) {
  return Array.from({ length: 90 }, (_, dayIndex) => getValue(dayIndex));
}

describe('findInsights', () => {
  it.each<Scenario>([
    { autocorrelation: 0 },
    { autocorrelation: 0.5 },
    { autocorrelation: 0.8 },
    { autocorrelation: 0.5, hasWeeklyTask: true, hasDrift: true },
    { autocorrelation: 0.8, scale: 'rare', skipsWholeDays: true },
  ])('shows an insight to at most 5%% of participants without a relationship: %j', (scenario) => {
    expect(measureRate(scenario, SAMPLE, (metrics) => findInsights(metrics).length > 0)).toBeLessThanOrEqual(0.05);
  });

  it('finds a planted r of 0.6 in at least 80% of participants', () => {
    const detectionRate = measureRate({ autocorrelation: 0.5, plantedR: 0.6 }, SAMPLE, (metrics) =>
      findInsights(metrics).some(({ symptomKey, metricKey }) => symptomKey === 'symptom0' && metricKey === 'metric0'),
    );

    expect(detectionRate).toBeGreaterThanOrEqual(0.8);
  });

  it('reports the r and the day count that the chart shows', () => {
    const metrics = simulateParticipant({ autocorrelation: 0.5, plantedR: -0.8 }, 1);
    const getValues = (metricKey: string) => metrics.find(({ key }) => key === metricKey)!.values;

    const [{ r, sharedDayCount, ...pair }] = findInsights(metrics) as [ReturnType<typeof findInsights>[number]];

    expect(pair).toEqual({ symptomKey: 'symptom0', metricKey: 'metric0' });
    expect(computeCorrelation(getValues('symptom0'), getValues('metric0'))).toMatchObject({ r, sharedDayCount });
  });

  it('ignores a relationship that is older than 90 days', () => {
    const metrics = simulateParticipant({ autocorrelation: 0, plantedR: 0.9 }, 1);
    const recentMetric: MetricSeries = {
      key: 'steps',
      kind: 'health',
      values: buildSeries([1], addDays(LAST_SIMULATED_DATE, 90)),
    };

    expect(findInsights([...metrics, recentMetric])).toEqual([]);
  });

  it('does not compare one symptom with another', () => {
    const metrics = simulateParticipant({ autocorrelation: 0, plantedR: 0.9 }, 1);

    expect(findInsights(metrics.map((metric) => ({ ...metric, kind: 'symptom' })))).toEqual([]);
  });

  it('does not take one coinciding day for a pattern', () => {
    const peak = buildValues((dayIndex) => Number(dayIndex === 40));

    expect(findInsights(buildPair(peak, peak))).toEqual([]);
  });

  it('finds a strong response to an occasional factor', () => {
    const heat = buildValues((dayIndex) => Number(dayIndex % 9 === 0));
    const fatigue = buildValues((dayIndex) => 2 + (dayIndex % 2) + 4 * heat[dayIndex]!);

    expect(findInsights(buildPair(fatigue, heat))).toMatchObject([{ symptomKey: 'fatigue', metricKey: 'heat' }]);
  });

  it('does not take two steady trends for a pattern', () => {
    const trend = buildValues((dayIndex) => dayIndex / 9);

    expect(findInsights(buildPair(trend, trend))).toEqual([]);
  });

  it('finds nothing without values', () => {
    expect(findInsights(buildPair([], []))).toEqual([]);
  });
});
