import { setTimeout } from 'node:timers/promises';
import type { Database } from '../database/database';

const POLL_INTERVAL_MS = 20;
const DEFAULT_TIMEOUT_MS = 45_000;

export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Waits until `queryCount` queries on this database are waiting for a lock. */
export function waitForBlockedQueries(database: Database, queryCount: number): Promise<void> {
  return waitUntil(`${queryCount} queries are blocked`, async () => {
    const { rows } = await database.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rows.length >= queryCount;
  });
}
