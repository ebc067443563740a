import type { LocalDate } from '@daymark/domain';
import type { MetricAxis, TrendMetric } from '../metrics/trend-metric';

/** More units than this share one axis, from "Lower" to "Higher". */
export const MAXIMUM_NUMERIC_AXIS_COUNT = 2;

export type Point = { x: number; y: number };

/** `tickLabels` run from the top grid line to the bottom one. */
export type AxisLayout = { unit: string; minimum: number; maximum: number; tickLabels: string[] };

/** Display values, one per date. A null is a gap. */
type DisplayValues = (number | null)[];

export type ChartData = { axes: AxisLayout[]; series: { axis: AxisLayout; displayValues: DisplayValues }[] };

/** Returns the smallest range that holds `values` and has round numbers at its ends and in its middle. */
function fitAxis({ unit, formatTick, ...fixedBounds }: MetricAxis, values: number[]): AxisLayout {
  const highestValue = Math.max(0, ...values);
  const lowestValue = fixedBounds.minimum ?? Math.max(0, Math.min(highestValue, ...values) - 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, (highestValue - lowestValue) / 2)));
  const minimum = Math.floor(lowestValue / magnitude) * magnitude;
  const step = Math.max(1, Math.ceil((highestValue - minimum) / 2 / magnitude)) * magnitude;
  const maximum = fixedBounds.maximum ?? minimum + 2 * step;
  const ticks = [maximum, (minimum + maximum) / 2, minimum];
  return { unit, minimum, maximum, tickLabels: values.length > 0 ? ticks.map((tick) => formatTick(tick)) : [] };
}

function listDisplayValues(metric: TrendMetric, dates: LocalDate[]): DisplayValues {
  const valueByDate = new Map(metric.values.map(({ date, value }) => [date, metric.toDisplayValue(value)]));
  return dates.map((date) => valueByDate.get(date) ?? null);
}

/** Returns each metric's values on `dates`, and one axis per unit. */
export function buildChartData(metrics: TrendMetric[], dates: LocalDate[]): ChartData {
  const columns = metrics.map((metric) => ({ axis: metric.axis, displayValues: listDisplayValues(metric, dates) }));
  const isNumeric = new Set(metrics.map(({ axis }) => axis.unit)).size <= MAXIMUM_NUMERIC_AXIS_COUNT;
  const series = columns.map(({ axis, displayValues }) => {
    const unitValues = columns
      .filter((column) => column.axis.unit === axis.unit)
      .flatMap((column) => column.displayValues.filter((value) => value !== null));
    // Without numbers, a baseline of 0 tells nothing and only flattens the line.
    const minimum = isNumeric || axis.maximum !== undefined ? axis.minimum : undefined;
    return { axis: fitAxis({ ...axis, minimum }, unitValues), displayValues };
  });
  return { axes: [...new Map(series.map(({ axis }) => [axis.unit, axis])).values()], series };
}

/** The rectangle that holds the lines, divided into one column per date. */
export type PlotArea = { left: number; top: number; width: number; height: number; columnCount: number };

export function getColumnCenter({ left, width, columnCount }: PlotArea, columnIndex: number): number {
  return left + ((columnIndex + 0.5) * width) / columnCount;
}

export function projectSeries({ axis, displayValues }: ChartData['series'][number], area: PlotArea): (Point | null)[] {
  return displayValues.map((value, columnIndex) =>
    value === null
      ? null
      : {
          x: getColumnCenter(area, columnIndex),
          y: area.top + (area.height * (axis.maximum - value)) / (axis.maximum - axis.minimum),
        },
  );
}
