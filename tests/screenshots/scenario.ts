import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import type { TestParticipant } from '../../apps/server/src/testing/enroll-participant';
import type { TestServer } from '../../apps/server/src/testing/test-server';
import type { Steps } from './steps';

/** `new` and `comparison` joined today, with and without MS. `demo` has 120 days of history, up to yesterday. */
export type StartingAccount = 'signedOut' | 'new' | 'comparison' | 'demo';

export type ScenarioContext = Steps & {
  /** In `page.evaluate`, `window.phone` has the fakes. */
  page: Page;
  /** The real server, with a database of this scenario's own. */
  server: TestServer;
  /** Null for `signedOut`. */
  participant: TestParticipant | null;
};

export type Scenario = {
  /** The route that is on screen after `run`. The capture fails on any other. */
  route: string;
  state: string;
  account: StartingAccount;
  /** The time on the phone and the server. Defaults to Wednesday 2027-03-10, 18:02 in New York. */
  now?: string;
  /** Part of the message of an error that the scenario causes on purpose. Any other console error fails it. */
  expectedConsoleError?: string;
  /** Runs before the phone downloads the account: add records and content here. */
  prepareServer?(context: ScenarioContext): Promise<unknown>;
  /** Runs after that download and before the app starts: set up fakes and intercept requests here. */
  preparePhone?(context: ScenarioContext): Promise<unknown>;
  /** Brings the app to the state. The last step should wait for something that only this state shows. */
  run?(context: ScenarioContext): Promise<unknown>;
};

const SCENARIO_DIRECTORY = path.resolve('tests/screenshots/scenarios');

export function listFeatures(): string[] {
  return readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
}

/** Each `scenarios/<feature>.ts` exports `scenarios`. */
export async function loadScenarios(feature: string): Promise<Scenario[]> {
  const { scenarios } = await import(path.join(SCENARIO_DIRECTORY, `${feature}.ts`));
  return scenarios;
}
