import type { DateRange } from '@daymark/domain';
import { formatCount, formatMonthDay } from '../../../ui/formatters';
import { filterToRange, type TrendMetric } from '../metrics/trend-metric';

function summarizeMetric({ label, kind, values: allValues, formatValue }: TrendMetric, range: DateRange): string {
  const dailyValues = filterToRange(allValues, range);
  const latest = dailyValues.at(-1);
  if (!latest) return `${label}: no data.`;
  const values = dailyValues.map(({ value }) => value);
  const dayCountText = formatCount(values.length, 'day');
  if (kind === 'dailyFactor') return `${label}: yes on ${values.filter(Boolean).length} of ${dayCountText}.`;
  const latestText = `${formatValue(latest.value)} on ${formatMonthDay(latest.date)}`;
  if (values.length === 1) return `${label}: ${latestText}.`;
  const extremesText = `lowest ${formatValue(Math.min(...values))}, highest ${formatValue(Math.max(...values))}`;
  return `${label}: ${dayCountText}, ${extremesText}, latest ${latestText}.`;
}

/** Returns what a screen reader says in place of the chart. */
export function summarizeChart(metrics: TrendMetric[], range: DateRange): string {
  const heading = `Chart from ${formatMonthDay(range.from)} to ${formatMonthDay(range.to)}.`;
  return [heading, ...metrics.map((metric) => summarizeMetric(metric, range))].join(' ');
}
