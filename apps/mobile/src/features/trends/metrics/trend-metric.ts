import type { DailyValue, DateRange, LocalDate, MetricSeries } from '@daymark/domain';

/** Metrics with one `unit` share an axis. Its values are in display units. */
export type MetricAxis = {
  unit: string;
  /** A fixed range, or the bound that is fixed. */
  minimum?: number;
  maximum?: number;
  formatTick(value: number): string;
};

/** Fragments of the sentences about a metric. */
export type MetricWording = {
  /** "sleep" */
  noun: string;
  /** "more sleep" */
  higher: string;
  /** "less sleep" */
  lower: string;
  /** "after you slept longer", to follow "On days". */
  higherDays: string;
  /** "after under 6 hours of sleep", to follow "On days". `threshold` is in display units. */
  describeDays(side: 'below' | 'atOrAbove', threshold: number): string;
  /** A round step of `threshold`. */
  thresholdStep: number;
};

export type MetricDefinition = Pick<MetricSeries, 'key' | 'kind'> & {
  label: string;
  axis: MetricAxis;
  wording: MetricWording;
  toDisplayValue(value: number): number;
  formatValue(value: number): string;
};

export type TrendMetric = MetricDefinition & {
  /** In date order and stored units. */
  values: DailyValue[];
  /** `values` without today's steps, which are still being counted. Statistics use these. */
  completeValues: DailyValue[];
};

export const NO_DATA_TEXT = 'No data';

export function filterToRange(values: DailyValue[], { from, to }: DateRange): DailyValue[] {
  return values.filter(({ date }) => date >= from && date <= to);
}

export function formatMetricOnDate(metric: TrendMetric, date: LocalDate): string {
  const value = metric.values.find((dailyValue) => dailyValue.date === date)?.value;
  return value === undefined ? NO_DATA_TEXT : metric.formatValue(value);
}
