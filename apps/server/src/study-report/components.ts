import { html } from 'hono/html';
import type { Html } from '../html/page';
import { formatCount } from './format';

export type Section = { title: string; finding: string; content?: Html; method?: string };

/** A section without `content` has nothing to chart yet, and its `finding` says when it will. */
export function renderSection({ title, finding, content, method }: Section): Html {
  return html`<section class="card">
    <h2>${title}</h2>
    <p class="${content ? 'finding' : 'secondary'}">${finding}</p>
    ${content} ${method && html`<p class="method">${method}</p>`}
  </section>`;
}

/** The first cell of each row is its heading. */
export function renderDataTable(headings: string[], rows: string[][]): Html {
  const renderRow = ([heading, ...cells]: string[]): Html =>
    html`<tr>
      <th scope="row">${heading}</th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<div class="table-area">
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th scope="col">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </div>`;
}

export function renderBarChart(bars: { label: string; count: number }[]): Html {
  const maximum = Math.max(1, ...bars.map(({ count }) => count));
  const rows = bars.map(
    ({ label, count }) =>
      html`<dt>${label}</dt>
        <dd>
          <span class="track"><span style="width: ${((100 * count) / maximum).toFixed(1)}%"></span></span>
          <b>${formatCount(count)}</b>
        </dd>`,
  );
  return html`<dl class="bars">${rows}</dl>`;
}
