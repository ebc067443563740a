import type { Scenario } from '../scenario';
import { dragSlider, startSurvey } from './survey/steps';
import { openTask } from './tasks/steps';

/** The screens of the README's strip, from left to right. */
export const scenarios: Scenario[] = [
  { route: 'Home', state: 'survey due', account: 'demo', run: ({ waitForText }) => waitForText('How was today?') },
  {
    route: 'Survey',
    state: 'slider',
    account: 'demo',
    async run(context) {
      await startSurvey(context);
      await dragSlider(context, 1, 6);
    },
  },
  { route: 'Task', state: 'walk instructions', account: 'demo', run: (context) => openTask(context, 'walk') },
  { route: 'Trends', state: '30 days', account: 'demo', run: ({ press }) => press('Trends') },
  {
    route: 'WeeklyReport',
    state: 'flagged',
    account: 'demo',
    async run({ press }) {
      for (const name of ['More', /^Reports/, /^January 18–24/]) await press(name);
    },
  },
];
