import { buildSurveyRecord, uploadTestRecords } from '../../../apps/server/src/testing/test-records';
import type { Scenario, ScenarioContext } from '../scenario';
import { publishAmendment } from './journeys/amendment';

const LONG_NAME = 'María de los Ángeles Featherstonehaugh y Fernández de Córdoba';
const NEXT_MONDAY = '2027-03-15T13:00:00.000Z';

async function openReports({ press }: ScenarioContext) {
  await press(/^More/);
  await press(/^Reports/);
}

async function openProviderReport(context: ScenarioContext) {
  await openReports(context);
  await context.press(/^Provider report/);
}

async function openPreview(context: ScenarioContext) {
  await openProviderReport(context);
  await context.press('Preview report');
  await context.waitForText('Share as PDF');
}

/** The first week of a participant who joined on Wednesday and answered on `dates`. */
function buildFirstWeekScenario(state: string, dates: string[]): Scenario {
  const answers = { fatigue: 3, brainFog: 2, pain: 0, mood: 1 };
  return {
    route: 'WeeklyReport',
    state,
    account: 'new',
    prepareServer: ({ server, participant }) =>
      uploadTestRecords(
        server,
        participant!,
        dates.map((date) => buildSurveyRecord({ date, answers })),
      ),
    preparePhone: ({ page }) => page.evaluate((now) => window.phone.clock.setNow(now), NEXT_MONDAY),
    run: ({ press }) => press(/^Your weekly report/),
  };
}

export const scenarios: Scenario[] = [
  { route: 'Reports', state: 'list', account: 'demo', run: openReports },
  { route: 'Reports', state: 'first week', account: 'new', run: openReports },
  {
    route: 'Reports',
    state: 'loading',
    account: 'demo',
    preparePhone: ({ intercept }) => intercept('/sync', 'pending'),
    async run(context) {
      await openReports(context);
      await context.page.getByRole('progressbar', { name: /^Preparing/ }).waitFor();
    },
  },
  {
    route: 'Reports',
    state: 'paused',
    account: 'demo',
    now: NEXT_MONDAY,
    prepareServer: publishAmendment,
    async run(context) {
      await openReports(context);
      await context.waitForText('are paused');
    },
  },
  {
    route: 'WeeklyReport',
    state: 'flagged',
    account: 'demo',
    async run(context) {
      await openReports(context);
      await context.press(/^January 18–24/);
    },
  },
  buildFirstWeekScenario('nothing to flag', ['2027-03-10', '2027-03-11', '2027-03-13']),
  buildFirstWeekScenario('not enough entries', ['2027-03-10', '2027-03-11']),
  { route: 'ProviderReport', state: 'since last visit', account: 'demo', run: openProviderReport },
  {
    route: 'ProviderReport',
    state: 'no name',
    account: 'new',
    async run(context) {
      await openProviderReport(context);
      await context.type('Name on the report', '');
      await context.press('Preview report');
      await context.waitForText('Enter the name');
    },
  },
  { route: 'ProviderReportPreview', state: 'history', account: 'demo', run: openPreview },
  {
    route: 'ProviderReportPreview',
    state: 'no entries, long name',
    account: 'comparison',
    async run(context) {
      await openProviderReport(context);
      await context.type('Name on the report', LONG_NAME);
      await context.press('Preview report');
      await context.waitForText('No entries');
    },
  },
  {
    route: 'ProviderReportPreview',
    state: 'sharing failed',
    account: 'new',
    async run(context) {
      await openPreview(context);
      await context.page.evaluate(() => void (window.phone.printer.error = new Error('disk full')));
      await context.press('Share as PDF');
      await context.waitForText('couldn’t share');
    },
  },
];
