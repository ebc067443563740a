import { createBatcher } from '../../database/batcher';
import type { Database } from '../../database/database';
import { memoizePerDatabase } from '../../database/per-database';
import { definePreparedStatement } from '../../database/prepared-statement';

type SessionRow = { accountId: string | null; participantId: string | null; isWithdrawn: boolean; lastUsedAt: Date };

/** Takes a JSON array of hexadecimal token hashes. `limit` keeps the planner to one index lookup for each. */
const selectSessions = definePreparedStatement<SessionRow & { hash: string }>(
  'select-sessions',
  `select hash, session.* from json_array_elements_text($1) as hash, lateral (
    select sessions.account_id, participants.id as participant_id, is_withdrawn, last_used_at
    from sessions left join participants using (account_id)
    where token_hash = decode(hash, 'hex') limit 1
  ) as session`,
);

const getSessionFinder = memoizePerDatabase((database) =>
  createBatcher({
    maximumConcurrency: 1,
    maximumBatchSize: 256,
    async runBatch(hashes: string[]) {
      const rows = await selectSessions(database, [JSON.stringify(hashes)]);
      const rowsByHash = new Map(rows.map((row) => [row.hash, row]));
      return hashes.map((hash) => rowsByHash.get(hash));
    },
  }),
);

/** Concurrent requests share one query. It starts after each of them has arrived, so a revocation is never missed. */
export function findSession(database: Database, tokenHash: Buffer): Promise<SessionRow | undefined> {
  return getSessionFinder(database)(tokenHash.toString('hex'));
}
