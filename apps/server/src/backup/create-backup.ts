import { chmod, mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { getConsentFileKey, listConsentFileKeys } from '../features/consent/consent-files';
import { createLocalFileStore } from '../file-store/local-file-store';
import type { Services } from '../services';
import { computeChecksum, DUMP_FILE_NAME, FILES_DIRECTORY_NAME, writeManifest } from './backup-manifest';
import { runPostgresTool } from './postgres-tool';

export type BackupOptions = { directory: string; onProgress(message: string): void };

/** Dumps the database, and returns the keys of the files that the same snapshot refers to. */
function dumpDatabase({ database, config }: Services, dumpPath: string): Promise<string[]> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { rows } = await sql<{ snapshotId: string }>`select pg_export_snapshot() as snapshot_id`.execute(
        transaction,
      );
      await runPostgresTool('pg_dump', config.databaseUrl, [
        `--snapshot=${rows[0]!.snapshotId}`,
        `--file=${dumpPath}`,
        '--format=custom',
        '--exclude-table-data=database_state',
      ]);
      const consents = await transaction.selectFrom('consents').select(['participantId', 'id', 'pdfUrl']).execute();
      return consents.flatMap((consent) =>
        consent.pdfUrl === null ? [getConsentFileKey(consent, 'signature')] : listConsentFileKeys(consent),
      );
    });
}

/** Backs up the database and its files while the server runs. `missingFileKeys` were not in the file store. */
export async function createBackup(
  services: Services,
  { directory, onProgress }: BackupOptions,
): Promise<{ fileCount: number; missingFileKeys: string[] }> {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0) throw new Error(`${directory} must be empty or not exist`);
  await chmod(directory, 0o700);
  const createdAt = services.clock.now().toISOString();
  const dumpPath = path.join(directory, DUMP_FILE_NAME);
  onProgress('Dumping the database');
  const fileKeys = await dumpDatabase(services, dumpPath);

  const filesDirectory = path.join(directory, FILES_DIRECTORY_NAME);
  const backupStore = createLocalFileStore(filesDirectory);
  const fileChecksums: Record<string, string> = {};
  for (const [index, key] of fileKeys.entries()) {
    onProgress(`Copying file ${index + 1} of ${fileKeys.length}`);
    const bytes = await services.fileStore.readFile(key);
    if (bytes === null) continue;
    await backupStore.writeFile(key, bytes);
    fileChecksums[key] = await computeChecksum(path.join(filesDirectory, key));
  }
  await writeManifest(directory, { createdAt, dumpChecksum: await computeChecksum(dumpPath), fileChecksums });
  const missingFileKeys = fileKeys.filter((key) => !(key in fileChecksums));
  return { fileCount: fileKeys.length - missingFileKeys.length, missingFileKeys };
}
