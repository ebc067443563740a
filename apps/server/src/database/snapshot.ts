import type { Database, Queryable } from './database';

/** Runs `read` in a read-only transaction, whose queries all see the database as it was at the first one. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
}
