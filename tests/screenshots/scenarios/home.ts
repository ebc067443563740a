import type { Scenario, ScenarioContext } from '../scenario';
import { answerSliders, submitSurvey } from './survey/steps';

async function submitAndReturn(context: ScenarioContext) {
  await submitSurvey(context);
  await context.press('Done');
}

async function leaveDraft(context: ScenarioContext) {
  await answerSliders(context, [6, 3]);
  await context.press('Finish later');
  await context.press('Come back later');
}

export const scenarios: Scenario[] = [
  { route: 'Home', state: 'first day', account: 'new' },
  { route: 'Home', state: 'after the first survey', account: 'new', run: submitAndReturn },
  { route: 'Home', state: 'survey due', account: 'demo' },
  { route: 'Home', state: 'survey done', account: 'demo', run: submitAndReturn },
  {
    route: 'Home',
    state: 'consent e-mail delayed',
    account: 'new',
    async preparePhone({ server, participant, intercept }) {
      const { body: account } = await server.request('GET', '/account', { sessionToken: participant?.sessionToken });
      await intercept('/account', {
        status: 200,
        json: { ...account, consents: [{ ...account.consents[0], emailStatus: 'retrying' }] },
      });
    },
    run: ({ waitForText }) => waitForText('we will resend'),
  },
  { route: 'Home', state: 'comparison participant', account: 'comparison' },
  {
    route: 'Home',
    state: 'offline',
    account: 'new',
    async run(context) {
      await context.setConnected(false);
      await submitAndReturn(context);
    },
  },
  { route: 'Home', state: 'draft', account: 'new', run: leaveDraft },
  {
    route: 'Home',
    state: 'draft discarded',
    account: 'new',
    now: '2027-03-10T23:58:00-05:00',
    async run(context) {
      await leaveDraft(context);
      await context.advanceClock(240_000);
      await context.waitForText('A new day has started');
    },
  },
];
