import { setTimeout } from 'node:timers/promises';
import type { Database } from '../database/database';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 45_000;

export async function waitUntil(description: string, isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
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
