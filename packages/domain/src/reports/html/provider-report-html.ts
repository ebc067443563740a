import { PROVIDER_REPORT_TEXT, type ProviderReport } from '../provider-report';
import type { ReportEvent, SurveyFinding } from '../provider-report-events';
import { html, type Markup } from './markup';
import { renderHeading, renderHealth, renderLargestChanges, renderSymptoms, renderTasks } from './measure-tables';
import { findPageOverflow, type PageOverflow } from './page-overflow';
import { REPORT_STYLES } from './styles';

const LONG_NAME_LENGTH = 34;

function renderHeader(report: ProviderReport, title: string): Markup {
  return html`<header>
    <div>
      <p class="brand">${title}</p>
      <h1 class="${report.name.length > LONG_NAME_LENGTH && 'long'}">${report.name}</h1>
      <p class="muted">${report.participantText}</p>
    </div>
    <p class="range"><b>${report.rangeText}</b> ${report.answeredText}</p>
  </header>`;
}

function renderFooter({ createdText }: ProviderReport): Markup {
  return html`<footer>
    <p><b>${PROVIDER_REPORT_TEXT.disclaimer}</b> <span class="muted">${PROVIDER_REPORT_TEXT.taskDisclaimer}</span></p>
    <p class="muted">${createdText}</p>
  </footer>`;
}

function renderEvent({ letter, title, date, note, checklist }: ReportEvent): Markup {
  return html`<div class="event">
    ${letter && html`<span class="letter">${letter}</span>`}
    <div>
      <p><b>${title}</b>, ${date}</p>
      ${note && html`<p class="muted">“${note}”</p>`} ${checklist && html`<p class="muted">${checklist}</p>`}
    </div>
  </div>`;
}

function renderFinding({ title, text, datesText }: SurveyFinding): Markup {
  return html`<p class="finding"><b>${title}:</b> ${text}${datesText && ` (${datesText})`}.</p>`;
}

function renderEventSummary({ eventLog, surveyFindings }: ProviderReport, overflow: PageOverflow): Markup {
  const findings = surveyFindings.map((finding) =>
    overflow.findingDates && finding.datesText ? { ...finding, datesText: 'dates on page 2' } : finding,
  );
  return html`<section>
    ${renderHeading('Logged events', overflow.events ? 'Listed on page 2.' : null)}
    ${eventLog.events.length === 0 && PROVIDER_REPORT_TEXT.noEvents}
    ${overflow.events ? eventLog.countsText : html`<div class="columns">${eventLog.events.map(renderEvent)}</div>`}
    ${findings.map(renderFinding)}
  </section>`;
}

function renderQuestions(questions: string[], isOnNextPage: boolean): Markup {
  const items = questions.map((question) => html`<li>${question}</li>`);
  return html`<section class="questions">
    ${renderHeading('Participant’s questions')}
    ${
      isOnNextPage
        ? `${questions.length} listed on page 2.`
        : html`<ol>
            ${items}
          </ol>`
    }
  </section>`;
}

function renderEntries(report: ProviderReport, overflow: PageOverflow): Markup {
  const hasSymptoms = report.symptoms.rows.length > 0;
  return html`${hasSymptoms && renderLargestChanges(report)} ${renderEventSummary(report, overflow)}
    ${hasSymptoms && renderSymptoms(report)} ${report.healthRows.length > 0 && renderHealth(report)}
    <div class="bottom">
      ${report.taskRows.length > 0 && renderTasks(report.taskRows)}
      ${report.questions.length > 0 && renderQuestions(report.questions, overflow.questions)}
    </div>`;
}

function renderSecondPage(report: ProviderReport, overflow: PageOverflow): Markup {
  const events = html`<section>
    ${renderHeading('Logged events')}
    <div class="event-list">${report.eventLog.events.map(renderEvent)}</div>
  </section>`;
  return html`<div class="continuation">
    ${renderHeader(report, `${PROVIDER_REPORT_TEXT.title}, continued`)}
    ${overflow.questions && renderQuestions(report.questions, false)} ${overflow.events && events}
    ${overflow.findingDates && html`<section>${report.surveyFindings.map(renderFinding)}</section>`}
    ${renderFooter(report)}
  </div>`;
}

/** Returns a self-contained document for US Letter paper. */
export function renderProviderReportHtml(report: ProviderReport): string {
  const overflow = findPageOverflow(report);
  const noEntries = html`<div class="empty"><h2>${PROVIDER_REPORT_TEXT.noEntries}</h2></div>`;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=816" />
        <title>${PROVIDER_REPORT_TEXT.title}</title>
        <style>
          ${REPORT_STYLES}
        </style>
      </head>
      <body>
        ${renderHeader(report, PROVIDER_REPORT_TEXT.title)}
        ${report.hasEntries ? renderEntries(report, overflow) : noEntries} ${renderFooter(report)}
        ${Object.values(overflow).includes(true) && renderSecondPage(report, overflow)}
      </body>
    </html>`.source;
}
