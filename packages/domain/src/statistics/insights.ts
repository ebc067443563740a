import { computeMean } from '../descriptive-statistics';
import { type DailyValue, getTrailingRange } from '../local-date';
import { fitSeriesModel, type SeriesModel, testAssociation } from './association';
import { computeCorrelation, isZeroExcluded, MINIMUM_SHARED_DAY_COUNT } from './correlation';
import { type DaySeries, pairSeries, toDaySeries } from './day-series';
import { selectDiscoveries } from './false-discovery-rate';
import { MINIMUM_GROUP_DAY_COUNT } from './group-contrast';

export const INSIGHT_DAY_COUNT = 90;

/** Below the 5% target, because p-values of short, discrete series are approximate. */
const FALSE_DISCOVERY_RATE = 0.02;

export type MetricKind = 'symptom' | 'dailyFactor' | 'health' | 'task';
export type MetricSeries = { key: string; kind: MetricKind; values: DailyValue[] };

/** `r` is Pearson's r of the values as recorded, so it equals the figure beside their chart. */
export type Insight = { symptomKey: string; metricKey: string; r: number; sharedDayCount: number };

type FittedMetric = MetricSeries & { series: DaySeries; model: SeriesModel };

function fitRecentMetrics(metrics: MetricSeries[]): FittedMetric[] {
  const dates = metrics.flatMap(({ values }) => values.map(({ date }) => date));
  if (dates.length === 0) return [];
  const lastDate = dates.reduce((latestDate, date) => (date > latestDate ? date : latestDate));
  const { from } = getTrailingRange(lastDate, INSIGHT_DAY_COUNT);
  return metrics
    .map((metric) => ({ ...metric, values: metric.values.filter(({ date }) => date >= from) }))
    .filter(({ values }) => values.length >= MINIMUM_SHARED_DAY_COUNT)
    .map((metric) => {
      const series = toDaySeries(metric.values);
      return { ...metric, series, model: fitSeriesModel(series) };
    });
}

function hasEnoughVariation(values: number[]): boolean {
  const mean = computeMean(values);
  const highDayCount = values.filter((value) => value > mean).length;
  return Math.min(highDayCount, values.length - highDayCount) >= MINIMUM_GROUP_DAY_COUNT;
}

function isTestable(symptom: FittedMetric, metric: FittedMetric): boolean {
  const { dayNumbers, firstValues, secondValues } = pairSeries(symptom.series, metric.series);
  return (
    dayNumbers.length >= MINIMUM_SHARED_DAY_COUNT && hasEnoughVariation(firstValues) && hasEnoughVariation(secondValues)
  );
}

/**
 * Tests each symptom against each other kind of metric over the `INSIGHT_DAY_COUNT` days that end on the latest date
 * in `metrics`. Returns the discoveries by descending |r|.
 */
export function findInsights(metrics: MetricSeries[]): Insight[] {
  const fittedMetrics = fitRecentMetrics(metrics);
  const tests = fittedMetrics
    .filter(({ kind }) => kind === 'symptom')
    .flatMap((symptom) =>
      fittedMetrics
        .filter((metric) => metric.kind !== 'symptom' && isTestable(symptom, metric))
        .map((metric) => ({ symptom, metric, ...testAssociation(symptom.model, metric.model) })),
    );

  return selectDiscoveries(tests, FALSE_DISCOVERY_RATE)
    .flatMap(({ symptom, metric, sign }) => {
      // An insight opens its chart, which must not contradict it.
      const correlation = computeCorrelation(symptom.values, metric.values);
      if (correlation.status !== 'ready' || !isZeroExcluded(correlation) || Math.sign(correlation.r) !== sign)
        return [];
      const { r, sharedDayCount } = correlation;
      return [{ symptomKey: symptom.key, metricKey: metric.key, r, sharedDayCount }];
    })
    .sort((first, second) => Math.abs(second.r) - Math.abs(first.r));
}
