import { runMigrations } from 'graphile-worker';
import { Migrator, type Migration } from 'kysely';
import * as content from '../features/content/migration';
import * as events from '../features/events/migration';
import * as health from '../features/health/migration';
import * as library from '../features/library/migration';
import * as reports from '../features/reports/migration';
import * as sync from '../features/sync/migration';
import * as tasks from '../features/tasks/migration';
import { createWorkerLogger } from '../jobs/worker-logger';
import * as core from './core-migration';
import type { Database } from './database';

/** Applied in the order of their names. A released migration is never edited; append a new one. */
const MIGRATIONS: Record<string, Migration> = {
  '001-core': core,
  '002-content': content,
  '003-sync': sync,
  '004-tasks': tasks,
  '005-library': library,
  '006-health': health,
  '007-reports': reports,
  '008-events': events,
};

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const lockConnection = await database.pool.connect();
  try {
    await lockConnection.query(`select pg_advisory_lock(hashtext('daymark.migrate'))`);
    await runMigrations({ pgPool: database.pool, logger: createWorkerLogger() });
    const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    // Backups omit this row, so a restored database gets a new epoch here, like a new one.
    await lockConnection.query('insert into database_state default values on conflict do nothing');
  } finally {
    // Closing the connection releases the lock.
    lockConnection.release(true);
  }
}
