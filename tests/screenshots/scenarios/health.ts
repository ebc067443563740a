import type { FakeHealthStore } from '../../../apps/mobile/src/platform/fakes/health-store';
import type { Scenario, ScenarioContext } from '../scenario';
import { publishAmendment } from './journeys/amendment';

async function openHealth({ press }: ScenarioContext, ...controlNames: (string | RegExp)[]) {
  for (const name of [/^More/, /^Health data/, ...controlNames]) await press(name);
}

/** Fills the store and denies sleep. */
function prepareStore(settings: Partial<Pick<FakeHealthStore, 'id' | 'availability' | 'isLocked'>>) {
  return ({ page }: ScenarioContext) =>
    page.evaluate((values) => {
      const { healthStore } = window.phone;
      healthStore.generateData({ from: '2027-02-01', to: '2027-03-10' });
      healthStore.deniedPermissions.add('sleepMinutes');
      Object.assign(healthStore, values);
    }, settings);
}

export const scenarios: Scenario[] = [
  { route: 'Health', state: 'not requested', account: 'new', run: (context) => openHealth(context) },
  {
    route: 'Health',
    state: 'linked on iOS',
    account: 'demo',
    preparePhone: prepareStore({}),
    run: (context) => openHealth(context, /^Walking tests/, 'Link Apple Health'),
  },
  {
    route: 'Health',
    state: 'denied on Android',
    account: 'new',
    preparePhone: prepareStore({ id: 'healthConnect' }),
    run: (context) => openHealth(context, 'Link Health Connect'),
  },
  {
    route: 'Health',
    state: 'read failed',
    account: 'new',
    preparePhone: prepareStore({ isLocked: true }),
    run: (context) => openHealth(context, 'Link Apple Health'),
  },
  {
    route: 'Health',
    state: 'store not installed',
    account: 'new',
    preparePhone: prepareStore({ id: 'healthConnect', availability: 'installRequired' }),
    run: (context) => openHealth(context),
  },
  {
    route: 'Health',
    state: 'paused',
    account: 'new',
    prepareServer: publishAmendment,
    run: (context) => openHealth(context),
  },
  {
    route: 'LabResult',
    state: 'invalid',
    account: 'new',
    async run(context) {
      await openHealth(context, 'Add a lab result');
      await context.type('Vitamin D level', '2500');
      await context.press('Save');
      await context.waitForText('outside the range');
    },
  },
  { route: 'LabResult', state: 'editing', account: 'demo', run: (context) => openHealth(context, /^24 ng\/mL/) },
  {
    route: 'LabResult',
    state: 'deleting',
    account: 'demo',
    run: (context) => openHealth(context, /^24 ng\/mL/, 'Delete this result'),
  },
];
