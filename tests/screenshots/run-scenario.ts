import type { Browser, Page } from 'playwright-core';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { captureVariant, type Screenshot } from './capture';
import { servePreview } from './preview-site';
import type { Scenario, ScenarioContext } from './scenario';
import { createStartingAccount, TIME_ZONE } from './starting-account';
import { createSteps } from './steps';
import { DEFAULT_VARIANT, type Variant } from './variants';

type RunOptions = { browser: Browser; variants: Variant[]; pixelRatio: number; pathPrefix: string };
export type ScenarioResult = { screenshots: Screenshot[]; problems: string[] };

const DEFAULT_NOW = '2027-03-10T18:02:00-05:00';
const STEP_TIMEOUT_MS = 20_000;
const LOAD_TIMEOUT_MS = 90_000;

function isExpectedError(text: string, { expectedConsoleError }: Scenario): boolean {
  // Chromium logs every failed request, and scenarios fail requests on purpose.
  if (text.startsWith('Failed to load resource')) return true;
  return expectedConsoleError !== undefined && text.includes(expectedConsoleError);
}

async function openPage(scenario: Scenario, { browser, pixelRatio }: RunOptions, problems: string[]): Promise<Page> {
  const { width, height } = DEFAULT_VARIANT;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    timezoneId: TIME_ZONE,
    locale: 'en-US',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' && !isExpectedError(message.text(), scenario);
    if (isProblem) problems.push(`console.error: ${message.text()}`);
  });
  // tsx wraps named functions in calls to `__name`, also inside callbacks that `page.evaluate` serializes.
  await page.addInitScript('window.__name = (target) => target');
  return page;
}

async function reachState(scenario: Scenario, context: ScenarioContext, siteUrl: string): Promise<void> {
  const { page, server, participant } = context;
  await page.goto(`${siteUrl}/?phone&manual-launch`, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => window.phone);
  await page.evaluate((now) => {
    // A clock that moves only through the steps makes every run the same, whatever the machine's load.
    window.phone.clockDriver.isPaused = true;
    window.phone.clock.setNow(now);
    window.phone.display.setValues({ isReduceMotionEnabled: true });
  }, server.clock.now().toISOString());
  await scenario.prepareServer?.(context);
  if (participant) {
    const { accountId, sessionToken } = participant;
    await page.evaluate((session) => window.phone.installSession(session), { accountId, sessionToken });
  }
  await scenario.preparePhone?.(context);
  await context.restartApp();
  await scenario.run?.(context);
  // React Navigation sets the document's title to the name of the current route.
  await page
    .waitForFunction((route) => document.title === route, scenario.route)
    .catch(async () => {
      throw new Error(`The route is "${await page.title()}"; expected "${scenario.route}"`);
    });
  await page.mouse.move(0, 0);
}

/** Never rejects for a failed step: it reports the failure and saves what was on screen. */
export async function runScenario(scenario: Scenario, options: RunOptions): Promise<ScenarioResult> {
  const result: ScenarioResult = { screenshots: [], problems: [] };
  const server = await startTestServer({ now: scenario.now ?? DEFAULT_NOW });
  const site = await servePreview(server.app.fetch);
  const page = await openPage(scenario, options, result.problems);
  try {
    const participant = await createStartingAccount(server, scenario.account);
    await reachState(scenario, { ...createSteps(page), page, server, participant }, site.url);
    for (const variant of options.variants) {
      const filePath = `${options.pathPrefix}.${variant.name}.png`;
      const height = await captureVariant(page, variant, filePath);
      if (height) result.screenshots.push({ title: `${scenario.route}: ${scenario.state}`, variant, filePath, height });
    }
  } catch (error) {
    const filePath = `${options.pathPrefix}.failed.png`;
    await page.screenshot({ path: filePath }).catch(() => {});
    result.problems.push(`${String(error)}\nSee ${filePath}`);
  } finally {
    await page.close();
    site.stop();
    await server.stop();
  }
  return result;
}
