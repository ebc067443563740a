import { addDays, type DateRange } from '@daymark/domain';
import type { MetricDefinition, TrendMetric } from '../metrics/trend-metric';

export const RANGE: DateRange = { from: '2027-01-01', to: '2027-03-31' };

/** Returns a metric with one value per date from `RANGE.from` on. A null leaves its date out. */
export function buildMetric(definition: MetricDefinition, dailyValues: (number | null)[]): TrendMetric {
  const values = dailyValues.flatMap((value, index) =>
    value === null ? [] : { date: addDays(RANGE.from, index), value },
  );
  return { ...definition, values, completeValues: values };
}
