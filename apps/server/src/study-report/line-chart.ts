import { html } from 'hono/html';
import type { Html } from '../html/page';
import { renderDataTable } from './components';
import { formatCount, formatShare } from './format';

const GRID_INTERVAL_COUNT = 4;
const MAXIMUM_X_INTERVAL_COUNT = 4;

export type Series = {
  label: string;
  /** One value per x label. A series can end early. */
  values: number[];
};

export type LineChart = {
  xTitle: string;
  xLabels: string[];
  unit: 'count' | 'share';
  /** At most three. */
  series: Series[];
  /** Counts that appear only in the table. */
  denominators?: Series[];
};

/** Returns a round count of at least `maximum` whose grid lines are at whole numbers. */
function getCountAxisMaximum(maximum: number): number {
  const minimumStep = Math.max(1, maximum / GRID_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  return Math.ceil(minimumStep / magnitude) * magnitude * GRID_INTERVAL_COUNT;
}

function renderLegend(series: Series[]): Html {
  const entries = series.map(
    ({ label }, index) =>
      html`<li>
        <svg class="series-${index}" width="32" height="8" aria-hidden="true"><path d="M2 4H30" /></svg>${label}
      </li>`,
  );
  return html`<ul class="legend">
    ${entries}
  </ul>`;
}

/** Only the lines stretch with the page, so the labels keep their size on a phone. */
function renderPlot({ xLabels, unit, series }: LineChart, formatValue: (value: number) => string): Html {
  const maximum = unit === 'share' ? 1 : getCountAxisMaximum(Math.max(...series.flatMap(({ values }) => values)));
  const toX = (index: number): string => (xLabels.length > 1 ? (100 * index) / (xLabels.length - 1) : 50).toFixed(2);
  const toY = (value: number): string => (100 - (100 * value) / maximum).toFixed(2);
  const xStep = Math.max(1, Math.ceil((xLabels.length - 1) / MAXIMUM_X_INTERVAL_COUNT));

  const grid = Array.from({ length: GRID_INTERVAL_COUNT + 1 }, (_, index) => {
    const value = (maximum * index) / GRID_INTERVAL_COUNT;
    return html`<line x2="100%" y1="${toY(value)}%" y2="${toY(value)}%" />
      <text x="-8" y="${toY(value)}%" dy="4" text-anchor="end">${formatValue(value)}</text>`;
  });
  const ticks = xLabels.map(
    (label, index) =>
      index % xStep === 0 && html`<text x="${toX(index)}%" y="100%" dy="22" text-anchor="middle">${label}</text>`,
  );
  const lines = series.map(
    ({ values }, seriesIndex) =>
      values.length > 0 &&
      html`<g class="series-${seriesIndex}">
        <svg viewBox="0 0 100 100" preserveAspectRatio="none">
          <polyline points="${values.map((value, index) => `${toX(index)},${toY(value)}`).join(' ')}" />
        </svg>
        <circle cx="${toX(values.length - 1)}%" cy="${toY(values.at(-1)!)}%" r="4.5" />
      </g>`,
  );
  return html`<svg class="plot" aria-hidden="true">
    ${grid}
    <g class="ticks">${ticks}</g>
    ${lines}
  </svg>`;
}

/** Returns the chart, and its values as a table for screen readers and for copying. */
export function renderLineChart(chart: LineChart): Html {
  const { xTitle, xLabels, unit, series, denominators = [] } = chart;
  const formatValue = unit === 'share' ? formatShare : formatCount;
  const columns = [
    ...series.map(({ values }) => values.map(formatValue)),
    ...denominators.map(({ values }) => values.map(formatCount)),
  ];
  const headings = [xTitle, ...[...series, ...denominators].map(({ label }) => label)];
  const rows = xLabels.map((label, index) => [label, ...columns.map((cells) => cells[index] ?? '–')]);
  return html`<figure>
      ${renderLegend(series)}
      <div class="plot-area">${renderPlot(chart, formatValue)}</div>
      <figcaption>${xTitle}</figcaption>
    </figure>
    <details>
      <summary>Show the numbers</summary>
      ${renderDataTable(headings, rows)}
    </details>`;
}
