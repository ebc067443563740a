import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Queryable } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import type { Services } from '../services';
import { DUMP_FILE_NAME, FILES_DIRECTORY_NAME, verifyBackup } from './backup-manifest';
import type { BackupOptions } from './create-backup';
import { runPostgresTool } from './postgres-tool';

/**
 * Starts a new epoch, which makes every phone upload its records again, and releases the jobs that workers held when
 * the backup was taken.
 */
export async function markDatabaseRestored(transaction: Queryable): Promise<{ databaseEpoch: string }> {
  await sql`
    select graphile_worker.force_unlock_workers(array(select distinct locked_by from graphile_worker.jobs))
  `.execute(transaction);
  return transaction
    .updateTable('databaseState')
    .set({ epoch: sql`default` })
    .returning('epoch as databaseEpoch')
    .executeTakeFirstOrThrow();
}

/** Restores into an empty database. With `dryRun`, it only checks the backup and the database. */
export async function restoreBackup(
  { database, fileStore, config }: Services,
  { directory, onProgress, dryRun }: BackupOptions & { dryRun: boolean },
): Promise<{ backupCreatedAt: string; fileCount: number }> {
  if ((await database.introspection.getTables()).length > 0) {
    throw new Error('DATABASE_URL must name an empty database, so that a restore never overwrites data');
  }
  onProgress('Verifying checksums');
  const manifest = await verifyBackup(directory);
  const fileKeys = Object.keys(manifest.fileChecksums);
  const summary = { backupCreatedAt: manifest.createdAt, fileCount: fileKeys.length };
  if (dryRun) return summary;

  // Files come first: if copying fails, the database is still empty and the command can be repeated.
  for (const [index, key] of fileKeys.entries()) {
    onProgress(`Copying file ${index + 1} of ${fileKeys.length}`);
    await fileStore.writeFile(key, await readFile(path.join(directory, FILES_DIRECTORY_NAME, key)));
  }
  onProgress('Restoring the database');
  const restoreOptions = ['--single-transaction', '--no-owner', '--no-privileges', '--no-comments'];
  await runPostgresTool('pg_restore', config.databaseUrl, [...restoreOptions, path.join(directory, DUMP_FILE_NAME)]);
  await migrateDatabase(database);
  await markDatabaseRestored(database);
  return summary;
}
