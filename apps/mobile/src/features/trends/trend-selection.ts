import { addDays, type LocalDate } from '@daymark/domain';
import { defineStoredValue } from '../../data';
import type { TrendMetric } from './metrics/trend-metric';

export const MAXIMUM_METRIC_COUNT = 3;
export const RANGE_DAY_COUNTS = [7, 30, 90] as const;
export type RangeDayCount = (typeof RANGE_DAY_COUNTS)[number];

/** Each field is null until the participant chooses. */
export type TrendSelection = { metricKeys: string[] | null; dayCount: RangeDayCount | null };

export const TREND_SELECTION = defineStoredValue<TrendSelection>('trendSelection', {
  metricKeys: null,
  dayCount: null,
});

const PREFERRED_METRIC_KEYS = ['fatigue', 'sleepMinutes'];
const DEFAULT_METRIC_COUNT = 2;

function findMetrics(metrics: TrendMetric[], keys: string[]): TrendMetric[] {
  return keys.flatMap((key) => metrics.find((metric) => metric.key === key) ?? []);
}

/** Returns the chosen metrics in the order of choosing. Before any choice, returns two that have values. */
export function getSelectedMetrics(metrics: TrendMetric[], metricKeys: string[] | null): TrendMetric[] {
  if (metricKeys) return findMetrics(metrics, metricKeys).slice(0, MAXIMUM_METRIC_COUNT);
  const candidates = new Set([...findMetrics(metrics, PREFERRED_METRIC_KEYS), ...metrics]);
  return [...candidates]
    .filter(({ kind, values }) => kind !== 'dailyFactor' && values.length > 0)
    .slice(0, DEFAULT_METRIC_COUNT);
}

/** Returns the range to show before any choice: a week, until the values reach back further. */
export function getDefaultDayCount(metrics: TrendMetric[], today: LocalDate): RangeDayCount {
  const weekAgo = addDays(today, -7);
  return metrics.some(({ values: [first] }) => first && first.date <= weekAgo) ? 30 : 7;
}
