import { PROVIDER_REPORT_TEXT, type ProviderReport } from '../provider-report';
import type { EventMarker } from '../provider-report-events';
import type { LargestChange, MeasureRow } from '../provider-report-measures';
import type { TaskRow } from '../provider-report-tasks';
import {
  buildMarkerPath,
  HIGH_SCORE_PATH,
  HIGH_SCORE_THRESHOLD,
  SPARKLINE_HEIGHT,
  SPARKLINE_WIDTH,
} from '../sparkline';
import { html, type Markup } from './markup';

const MEASURE_COLUMN_PERCENTAGES = [18, 6.5, 10.5, 7, 7, 8, 40, 3];
const MEASURE_COLUMNS = MEASURE_COLUMN_PERCENTAGES.map((width) => html`<col style="width: ${width}%" />`);

export function renderHeading(title: string, caption: string | null = null): Markup {
  return html`<div class="heading">
    <h2>${title}</h2>
    <span class="muted">${caption}</span>
  </div>`;
}

function renderChange({ label, firstThird, lastThird, magnitude, direction }: LargestChange): Markup {
  return html`<div class="change">
    <b>${label}</b>
    <div>
      <span><big>${firstThird}</big> to <big>${lastThird}</big></span>
      <b>${direction === 'worse' ? '▲' : '▼'} ${magnitude} ${direction}</b>
    </div>
  </div>`;
}

export function renderLargestChanges({ symptoms, captions }: ProviderReport): Markup {
  const hasChanges = symptoms.largestChanges.length > 0;
  return html`<section>
    ${renderHeading('Largest changes', captions.changes)}
    ${hasChanges ? html`<div class="columns">${symptoms.largestChanges.map(renderChange)}</div>` : symptoms.noChangeText}
  </section>`;
}

function renderMeasureRow(row: MeasureRow, markers: EventMarker[]): Markup {
  return html`<tr>
    <th>${row.label} <span class="muted">${row.unit}</span></th>
    ${[row.mean, row.highDays, row.firstThird, row.lastThird].map((value) => html`<td>${value}</td>`)}
    <td><b>${row.change}</b></td>
    <td class="chart">
      <svg viewBox="0 0 ${SPARKLINE_WIDTH} ${SPARKLINE_HEIGHT}" preserveAspectRatio="none">
        <path class="area" d="${row.sparkline.areaPath}" />
        ${row.highDays !== null && html`<path class="threshold" d="${HIGH_SCORE_PATH}" />`}
        <path class="marker" d="${buildMarkerPath(markers)}" />
        <path class="line" d="${row.sparkline.linePath}" />
      </svg>
    </td>
    <td class="scale muted">${row.maximumLabel}<br />0</td>
  </tr>`;
}

function renderMeasureTable({ axisLabels, eventLog }: ProviderReport, rows: MeasureRow[], hasHeader: boolean): Markup {
  const letters = eventLog.markers
    .filter((marker) => marker.letter)
    .map((marker) => html`<span class="letter" style="left: ${marker.letterPosition * 100}%">${marker.letter}</span>`);
  const header = html`<thead>
    <tr>
      <th></th>
      <th>Mean</th>
      <th>${rows[0]?.highDays !== null && html`Days at ${HIGH_SCORE_THRESHOLD}<br />or above`}</th>
      <th>First<br />third</th>
      <th>Last<br />third</th>
      <th>Change</th>
      <th class="chart">
        <div class="axis"><span>${axisLabels.start}</span><span>${axisLabels.end}</span></div>
        ${letters.length > 0 && html`<div class="letters">${letters}</div>`}
      </th>
    </tr>
  </thead>`;
  return html`<table>
    ${MEASURE_COLUMNS} ${hasHeader && header}
    <tbody>
      ${rows.map((row) => renderMeasureRow(row, eventLog.markers))}
    </tbody>
  </table>`;
}

export function renderSymptoms(report: ProviderReport): Markup {
  return html`<section>
    ${renderHeading('Daily symptoms', report.captions.symptoms)}
    ${renderMeasureTable(report, report.symptoms.rows, true)}
  </section>`;
}

/** The columns line up with the symptom table's, so the header is repeated only if that table is absent. */
export function renderHealth(report: ProviderReport): Markup {
  return html`<section>
    ${renderHeading('Sleep and steps', report.captions.health)}
    ${renderMeasureTable(report, report.healthRows, report.symptoms.rows.length === 0)}
  </section>`;
}

function renderTaskRow({ label, unit, baseline, latest, change }: TaskRow): Markup {
  return html`<tr>
    <th>${label} <span class="muted">${unit}</span></th>
    <td>${baseline}</td>
    <td>${latest}</td>
    <td><b>${change}</b></td>
  </tr>`;
}

export function renderTasks(rows: TaskRow[]): Markup {
  return html`<section class="tasks">
    ${renderHeading('Phone tasks', PROVIDER_REPORT_TEXT.tasksCaption)}
    <table>
      <thead>
        <tr>
          <th style="width: 58%"></th>
          <th>Baseline</th>
          <th>Latest</th>
          <th>Change</th>
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderTaskRow)}
      </tbody>
    </table>
    <p class="note muted">${PROVIDER_REPORT_TEXT.tasksNote}</p>
  </section>`;
}
