import type { Scenario } from '../scenario';
import { publishAmendment } from './journeys/amendment';
import { answerSliders, dragSlider, startSurvey, submitSurvey, TYPICAL_SCORES } from './survey/steps';

export const scenarios: Scenario[] = [
  {
    route: 'Survey',
    state: 'slider without an answer',
    account: 'new',
    async run(context) {
      await startSurvey(context);
      await context.press('Next');
    },
  },
  {
    route: 'Survey',
    state: 'slider',
    account: 'new',
    async run(context) {
      await answerSliders(context, TYPICAL_SCORES.slice(0, 5));
      await dragSlider(context, 1, 6);
    },
  },
  {
    route: 'Survey',
    state: 'multiple choice',
    account: 'new',
    async run(context) {
      await answerSliders(context, TYPICAL_SCORES);
      await context.press('Heat');
      await context.press('Stress');
    },
  },
  {
    route: 'Survey',
    state: 'yes or no',
    account: 'new',
    async run(context) {
      await answerSliders(context, [...TYPICAL_SCORES, null, null]);
      await context.press('No');
    },
  },
  {
    route: 'Survey',
    state: 'finish later',
    account: 'new',
    async run(context) {
      await answerSliders(context, [6, 3]);
      await context.press('Finish later');
      await context.waitForText('Stop here?');
    },
  },
  {
    route: 'Survey',
    state: 'after midnight',
    account: 'new',
    now: '2027-03-10T23:58:00-05:00',
    async run(context) {
      await answerSliders(context, [6]);
      await context.advanceClock(240_000);
      await context.waitForText('It’s after midnight');
    },
  },
  {
    route: 'Survey',
    state: 'feedback text',
    account: 'new',
    async run({ press, type }) {
      for (const name of ['More', 'Feedback survey', ...Array(4).fill('Skip this question')]) await press(name);
      await type('Comment', 'I would like a second reminder on weekends.');
    },
  },
  {
    route: 'Survey',
    state: 'not downloaded',
    account: 'new',
    prepareServer: ({ server }) => server.database.pool.query("update survey_definitions set definition = '{}'"),
    run: startSurvey,
  },
  {
    route: 'Survey',
    state: 'paused',
    account: 'new',
    prepareServer: publishAmendment,
    async run({ press, waitForText }) {
      for (const name of ['More', 'Feedback survey']) await press(name);
      await waitForText('Surveys are paused');
    },
  },
  { route: 'Survey', state: 'done', account: 'new', run: submitSurvey },
  {
    route: 'Survey',
    state: 'done on a hard day',
    account: 'new',
    run: (context) => submitSurvey(context, [9, 7, 6, 8, 5, 7, 4, 6, 3, 8], 'Yes'),
  },
];
