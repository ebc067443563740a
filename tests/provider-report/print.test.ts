import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { buildProviderReport, renderProviderReportHtml } from '@daymark/domain';
import {
  buildEmptyReportInput,
  buildEvent,
  buildEvents,
  buildFullReportInput,
} from '@daymark/domain/src/reports/testing/report-input';
import { launchChromium } from '../screenshots/chromium';

const OUTPUT_DIRECTORY = join(__dirname, '../../artifacts/provider-report');
const LONG_NAME = 'María de los Ángeles Nguyễn Featherstonehaugh-Wolfeschlegelsteinhausen y Fernández de Córdoba';
const DISCLAIMER = 'Self-reported and not clinically validated.';

let browser;
beforeAll(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  browser = await launchChromium();
});
afterAll(() => browser.close());

/** Prints the report to `<name>.pdf` in `OUTPUT_DIRECTORY`, and returns the text of each page. */
async function printReport(name, input) {
  const path = join(OUTPUT_DIRECTORY, `${name}.pdf`);
  const page = await browser.newPage();
  await page.setContent(renderProviderReportHtml(buildProviderReport(input)));
  await page.pdf({ path, preferCSSPageSize: true });
  await page.close();
  const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
}

const buildQuestion = (note) => buildEvent({ kind: 'question', note });
const listMissingTexts = (pageText, expectedTexts) => expectedTexts.filter((text) => !pageText.includes(text));

it('prints an empty range as one page that states no entries', async () => {
  const pages = await printReport('empty', buildEmptyReportInput());

  expect(pages).toHaveLength(1);
  expect(listMissingTexts(pages[0], ['0 of 90 days answered', 'No entries in this date range.', DISCLAIMER])).toEqual(
    [],
  );
});

it('prints a typical 90 days as one page with every section', async () => {
  const checklist = { lastedOver24Hours: 'yes', hasFeverInfectionOrHeat: 'no', is30DaysSinceLast: 'yes' };
  const events = [
    buildEvent({ kind: 'clinicVisit', date: '2026-10-14' }),
    buildEvent({ kind: 'medicineStarted', date: '2026-11-18', note: 'Started a nerve pain medicine.' }),
    buildEvent({ kind: 'fall', date: '2026-12-19', note: 'Tripped on the stairs. Not hurt.' }),
    buildEvent({ kind: 'possibleRelapse', date: '2027-01-08', note: 'Left leg numb and heavy for days.', checklist }),
    buildEvent({ kind: 'steroids', date: '2027-01-10' }),
    buildQuestion('Was the numbness in my left leg in January a relapse?'),
    buildQuestion('Could the new medicine be making me more tired?'),
    buildQuestion('Would physical therapy help my balance on stairs?'),
  ];
  const input = buildFullReportInput(90, { events });

  const pages = await printReport('90-days', input);

  expect(pages).toHaveLength(1);
  const expectedTexts = [
    'Sample Participant',
    'Born Apr 18, 1984. Relapsing-remitting MS, diagnosed 2016.',
    'Oct 14, 2026 – Jan 11, 2027',
    '77 of 90 days answered',
    'Largest changes',
    'Missed doses: 4 of 77 days',
    'Sleep hours',
    'Steps per day',
    'Walking, with cane',
    DISCLAIMER,
    ...input.symptoms.map((symptom) => symptom.label),
    ...events.flatMap((event) => event.note ?? []),
  ];
  expect(listMissingTexts(pages[0], expectedTexts)).toEqual([]);
});

it('prints 365 days with a long name as one page, and its 40 events on a second', async () => {
  const events = buildEvents(40);
  const input = buildFullReportInput(365, { events: [...events, buildQuestion('Is it time for another MRI?')] });
  input.participant.name = LONG_NAME;

  const pages = await printReport('365-days', input);

  expect(pages).toHaveLength(2);
  const firstPageTexts = [LONG_NAME, '313 of 365 days answered', 'Possible relapse: 5.', 'another MRI?', DISCLAIMER];
  expect(listMissingTexts(pages[0], firstPageTexts)).toEqual([]);
  expect(listMissingTexts(pages[1], [LONG_NAME, ...events.map((event) => event.note)])).toEqual([]);
});

it('fits the most events and questions that stay on the first page, under a long name', async () => {
  const events = buildEvents(6).map((event) => ({
    ...event,
    note: 'Numb left foot and a heavy leg all week, worse in the afternoon and at night',
  }));
  const questions = Array.from({ length: 6 }, () => buildQuestion('Could the new medicine be making me more tired?'));
  const input = buildFullReportInput(90, { events: [...events, ...questions] });
  input.participant.name = LONG_NAME;

  expect(await printReport('full-page', input)).toHaveLength(1);
});

it('continues past the second page rather than cutting off long questions', async () => {
  const endings = Array.from({ length: 40 }, (_, index) => `end${index}?`);
  const events = endings.map((ending) => buildQuestion(`${'word '.repeat(95)}${ending}`));

  const pages = await printReport('long-questions', buildFullReportInput(90, { events }));

  expect(listMissingTexts(pages.slice(1).join(' '), endings)).toEqual([]);
});

it('prints markup in a name, a note and a question as text', async () => {
  const texts = ['<b>Name</b>', '</p><!-- &amp;', '<style>*{display:none}</style>'];
  const input = buildEmptyReportInput({ events: [buildEvent({ note: texts[1] }), buildQuestion(texts[2])] });
  input.participant.name = texts[0];

  const pages = await printReport('markup', input);

  expect(listMissingTexts(pages[0], texts)).toEqual([]);
});
