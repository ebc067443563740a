import { addDays } from '@daymark/domain';
import { buildSurveyRecord, uploadTestRecords } from '../../../apps/server/src/testing/test-records';
import type { Scenario, ScenarioContext } from '../scenario';

async function openTrends({ press }: ScenarioContext, ...controlNames: (string | RegExp)[]) {
  for (const name of ['Trends', ...controlNames]) await press(name);
}

function uploadSurveys(dayCount: number) {
  return ({ server, participant }: ScenarioContext) => {
    const surveys = Array.from({ length: dayCount }, (_, index) =>
      buildSurveyRecord({ date: addDays('2027-03-10', -index), answers: { fatigue: 3 + ((index * 3) % 5), pain: 0 } }),
    );
    return uploadTestRecords(server, participant!, surveys);
  };
}

const chooseMetrics = (...labels: string[]) => [/change measures/, 'Clear', ...labels, 'Done'];

export const scenarios: Scenario[] = [
  { route: 'Trends', state: 'empty', account: 'new', run: (context) => openTrends(context) },
  {
    route: 'Trends',
    state: 'first days',
    account: 'new',
    prepareServer: uploadSurveys(4),
    run: (context) => openTrends(context),
  },
  {
    route: 'Trends',
    state: 'constant series',
    account: 'new',
    prepareServer: uploadSurveys(12),
    run: (context) => openTrends(context),
  },
  { route: 'Trends', state: '30 days', account: 'demo', run: (context) => openTrends(context) },
  {
    route: 'Trends',
    state: '7 days with three units',
    account: 'demo',
    run: (context) => openTrends(context, '7 days', 'Add a measure', 'Steps', 'Done'),
  },
  {
    route: 'Trends',
    state: 'dragged to the first day',
    account: 'demo',
    async run(context) {
      await openTrends(context, '90 days');
      const chart = context.page.getByRole('img', { name: /^Chart from/ });
      await chart.hover();
      await context.page.mouse.down();
      const { x, y, height } = (await chart.boundingBox())!;
      await context.page.mouse.move(x, y + height / 2, { steps: 10 });
      await context.page.mouse.up();
      await context.waitForText('Fri, Dec 11');
    },
  },
  { route: 'Trends', state: '90 days', account: 'demo', run: (context) => openTrends(context, '90 days') },
  {
    route: 'Trends',
    state: 'task and factor',
    account: 'demo',
    run: (context) => openTrends(context, ...chooseMetrics('Finger tapping, right hand', 'Heat')),
  },
  {
    route: 'Trends',
    state: 'no values in range',
    account: 'demo',
    run: (context) => openTrends(context, ...chooseMetrics('Vitamin D blood level')),
  },
  {
    route: 'Trends',
    state: 'nothing chosen',
    account: 'demo',
    run: (context) => openTrends(context, ...chooseMetrics()),
  },
  {
    route: 'Trends',
    state: 'failed save',
    account: 'demo',
    async run(context) {
      await openTrends(context);
      await context.page.evaluate(() => void (window.phone.databaseFiles.isDiskFull = true));
      await context.press('7 days');
      await context.waitForText('We couldn’t change the chart');
    },
  },
  {
    route: 'Trends',
    state: 'picker at its limit',
    account: 'demo',
    run: (context) => openTrends(context, 'Add a measure', 'Brain fog', 'Pain'),
  },
  {
    route: 'TrendTable',
    state: 'three metrics',
    account: 'demo',
    run: (context) => openTrends(context, 'Add a measure', 'Steps', 'Done', 'Show as a table'),
  },
];
