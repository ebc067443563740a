import type { Scenario, ScenarioContext } from '../scenario';
import {
  drawSignature,
  enterCode,
  mainConsent,
  openConsent,
  passConsent,
  readSections,
  reachSignUp,
  requestCode,
} from './journeys/joining';

const [firstQuestion] = mainConsent.quiz;

/** `run` starts on the consent's first page. */
function buildScenario(state: string, run: (context: ScenarioContext) => Promise<unknown>): Scenario {
  return {
    route: 'Consent',
    state,
    account: 'signedOut',
    async run(context) {
      await openConsent(context);
      await run(context);
    },
  };
}

export const scenarios: Scenario[] = [
  {
    ...buildScenario('loading', ({ waitForText }) => waitForText('Your consent')),
    preparePhone: ({ intercept }) => intercept('/consent-documents', 'pending'),
  },
  {
    ...buildScenario('offline', ({ waitForText }) => waitForText('We couldn’t load the consent')),
    preparePhone: ({ setConnected }) => setConnected(false),
  },
  buildScenario('first section', ({ waitForText }) => waitForText('Key information')),
  buildScenario('not checked', async (context) => {
    await readSections(context, mainConsent.sections.slice(0, 2));
    await context.press('Next');
  }),
  buildScenario('full section', ({ press }) => press('Read the full section')),
  buildScenario('leaving', ({ press }) => press('Close')),
  buildScenario('question', async (context) => {
    await readSections(context);
    await context.press(firstQuestion.options[1].text);
  }),
  buildScenario('wrong answer', async (context) => {
    await readSections(context);
    await context.press(firstQuestion.options[0].text);
    await context.press('Next');
  }),
  buildScenario('drawn signature', async (context) => {
    await passConsent(context);
    await context.type('Full name', 'Sample Participant');
    await drawSignature(context);
  }),
  buildScenario('typed signature', async (context) => {
    await passConsent(context);
    await context.type('Full name', 'José Nguyễn');
    await context.press('Type instead');
  }),
  buildScenario('signature errors', async (context) => {
    await passConsent(context);
    await context.type('Full name', 'Lin 林');
    await context.press('Agree and sign');
    await context.waitForText('Sign in the box');
  }),
  {
    route: 'Consent',
    state: 'refused',
    account: 'signedOut',
    async run(context) {
      await reachSignUp(context);
      const error = { code: 'consentRefused', message: 'Your phone’s date looks wrong. Correct it and sign again.' };
      await context.page.route('**/api/consent', (route) => route.fulfill({ status: 422, json: { error } }));
      await requestCode(context);
      await enterCode(context, 'Continue');
      await context.waitForText('Sign to join the study');
    },
  },
];
