import type { Scenario } from '../scenario';

/** These screens are outside the navigator, so `route` is the one that they cover or replace. */
export const scenarios: Scenario[] = [
  {
    route: 'Home',
    state: 'app switcher cover',
    account: 'new',
    async run({ page, waitForText }) {
      await waitForText('Good evening');
      await page.evaluate(() => window.phone.lifecycle.setState('inactive'));
      await page.getByLabel(/^Daymark is hidden/).waitFor();
    },
  },
  {
    route: 'Home',
    state: 'recovery screen',
    account: 'new',
    expectedConsoleError: 'The secure store is locked',
    async run({ page, restartApp, waitForText }) {
      await waitForText('Good evening');
      await page.evaluate(() => void (window.phone.secureStore.isLocked = true));
      await restartApp();
      await waitForText('Something went wrong');
    },
  },
];
