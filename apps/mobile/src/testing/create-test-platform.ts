import initSqlJs from 'sql.js';
import type { FakePlatformOptions } from '../platform/fakes/create-fake-data-platform';
import { createFakePlatform } from '../platform/fakes/create-fake-platform';

export type TestPlatformOptions = Omit<FakePlatformOptions, 'sql'>;

/** Returns a new phone with nothing stored. It reaches no server unless `options.server` names one. */
export async function createTestPlatform(options: TestPlatformOptions = {}) {
  return createFakePlatform({ sql: await initSqlJs(), ...options });
}
