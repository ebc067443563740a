import type { Locator, Page } from 'playwright-core';
import { API_PATH } from './preview-site';

type Name = string | RegExp;

/** `pending` never answers, and `unreachable` fails as a lost connection does. */
export type Interception = 'pending' | 'unreachable' | { status: number; json: unknown };

export type Steps = ReturnType<typeof createSteps>;

const PRESSABLE_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'] as const;

/** DOUBLE_TAP_INTERVAL_MS of the UI kit, which cannot be imported without React Native. */
const PRESS_INTERVAL_MS = 400;
const CLOCK_STEP_MS = 100;
const MAXIMUM_CLOCK_STEP_COUNT = 600;

/** A string matches a whole accessible name, and a regular expression any part of it. */
export function createSteps(page: Page) {
  /** Of several matches it takes the last, which is the one in a sheet that covers the screen. */
  function findControl(name: Name, groupName?: Name): Locator {
    const scope = groupName ? page.getByRole('radiogroup', { name: groupName, exact: true }) : page;
    return PRESSABLE_ROLES.map((role) => scope.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  /** Lets the app render between steps, so that timers set by effects run too. */
  async function advanceClock(durationMs: number): Promise<void> {
    const stepCount = Math.min(Math.ceil(durationMs / CLOCK_STEP_MS), MAXIMUM_CLOCK_STEP_COUNT);
    await page.evaluate(
      async ({ stepCount, stepMs }) => {
        for (let index = 0; index < stepCount; index += 1) {
          window.phone.clock.advance(stepMs);
          await new Promise((resolve) => setTimeout(resolve));
        }
      },
      { stepCount, stepMs: Math.ceil(durationMs / stepCount) },
    );
  }

  return {
    findControl,
    advanceClock,
    /** Waits for the control and presses it, 400 ms later on the phone's clock. `groupName` names its radio group. */
    async press(name: Name, groupName?: Name) {
      const control = findControl(name, groupName);
      await control.waitFor();
      await page.evaluate((durationMs) => window.phone.clock.advance(durationMs), PRESS_INTERVAL_MS);
      await control.click();
    },
    type: (label: Name, text: string) => page.getByRole('textbox', { name: label, exact: true }).last().fill(text),
    /** Unlike a name, `text` may be part of a longer text. */
    waitForText: (text: Name) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    setConnected: (isConnected: boolean) =>
      page.evaluate((value) => window.phone.network.setConnected(value), isConnected),
    restartApp: () => page.evaluate(() => window.phone.launchApp()),
    /** Answers requests whose API path starts with `pathPrefix`, such as "/library". */
    async intercept(pathPrefix: string, interception: Interception) {
      await page.route(
        (url) => url.pathname.startsWith(API_PATH + pathPrefix),
        async (route) => {
          if (interception === 'unreachable') await route.abort();
          else if (interception !== 'pending') await route.fulfill(interception);
        },
      );
    },
  };
}
