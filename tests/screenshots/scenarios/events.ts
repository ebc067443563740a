import type { Scenario, ScenarioContext } from '../scenario';
import { publishAmendment } from './journeys/amendment';

const openEventLog = ({ press }: ScenarioContext) => press(/^Your event log/);

async function openNewEvent({ press }: ScenarioContext, kindLabel: string) {
  await press(/^Log an event/);
  await press(kindLabel);
}

async function openSavedRelapse(context: ScenarioContext) {
  await openEventLog(context);
  await context.press(/Possible relapse, Left leg/);
}

export const scenarios: Scenario[] = [
  { route: 'EventLog', state: 'list', account: 'demo', run: openEventLog },
  { route: 'EventLog', state: 'empty', account: 'new', run: openEventLog },
  {
    route: 'EventLog',
    state: 'paused',
    account: 'demo',
    prepareServer: publishAmendment,
    async run(context) {
      await openEventLog(context);
      await context.waitForText('New entries are paused');
    },
  },
  { route: 'EventEditor', state: 'kinds', account: 'new', run: ({ press }) => press(/^Log an event/) },
  { route: 'EventEditor', state: 'new', account: 'new', run: (context) => openNewEvent(context, 'Medicine started') },
  {
    route: 'EventEditor',
    state: 'empty question',
    account: 'new',
    async run(context) {
      await openNewEvent(context, 'Question for next visit');
      await context.press('Save');
      await context.waitForText('Type your question.');
    },
  },
  {
    route: 'EventEditor',
    state: 'discard',
    account: 'new',
    async run(context) {
      await openNewEvent(context, 'Fall');
      await context.type('Note (optional)', 'Slipped in the kitchen.');
      await context.press('Back');
      await context.waitForText('Discard your changes?');
    },
  },
  { route: 'EventEditor', state: 'saved relapse', account: 'demo', run: openSavedRelapse },
  {
    route: 'EventEditor',
    state: 'delete',
    account: 'demo',
    async run(context) {
      await openSavedRelapse(context);
      await context.press('Delete event');
      await context.waitForText('Delete this event?');
    },
  },
  {
    route: 'RelapseChecklist',
    state: 'partly answered',
    account: 'new',
    async run(context) {
      await openNewEvent(context, 'Possible relapse');
      await context.press('Save');
      await context.press('Yes', /over 24 hours/);
    },
  },
  {
    route: 'RelapseChecklist',
    state: 'saved',
    account: 'new',
    async run(context) {
      await openNewEvent(context, 'Possible relapse');
      await context.press('Save');
      await context.press('Save to event log');
      await context.waitForText('here is when to get help');
    },
  },
];
