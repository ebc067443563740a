import { indexVocabulary } from '@daymark/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../../database/database';
import { findStoredEntries, isSameEntry, writeEntries, type StoredEntry } from '../entry-storage';
import { getUrlKey } from '../entry-url';
import { setEntriesHidden } from '../entry-visibility';
import { getVocabulary, lockLibrary } from '../library-state';
import { mergeEntry } from './entry-merging';
import { listHttpsHosts, validateRows, type LocatedProblem } from './row-validation';
import type { SourceRow } from './source-row';

const WRITE_BATCH_SIZE = 5000;

export type ImportResult = {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Rows whose address an earlier row of the same import had. */
  repeatedCount: number;
  problems: LocatedProblem[];
};

export type ImportOptions = {
  isDryRun?: boolean;
  onProgress?(writtenCount: number, totalCount: number): void;
};

async function listStoredHosts(database: Queryable): Promise<string[]> {
  const host = sql<string>`split_part(url, '/', 3)`.as('host');
  const rows = await database.selectFrom('libraryEntries').select(host).distinct().execute();
  return rows.map((row) => row.host);
}

/**
 * Upserts the valid rows in `transaction`, hides stored articles that are now retracted, and reports the other rows.
 * The caller calls `refreshLibraryState` after its last import.
 */
export async function importRows(
  transaction: Queryable,
  rows: SourceRow[],
  { isDryRun = false, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  await lockLibrary(transaction);
  const vocabulary = await getVocabulary(transaction);
  const httpsHosts = new Set([...listHttpsHosts(rows), ...(await listStoredHosts(transaction))]);
  const { validRows, retractedUrls, problems } = validateRows(rows, { vocabulary, httpsHosts });

  const keyedRows = validRows.map((row) => ({ row, urlKey: getUrlKey(row.url) }));
  const storedEntries = await findStoredEntries(
    transaction,
    keyedRows.map(({ urlKey }) => urlKey),
  );
  const vocabularyIndex = indexVocabulary(vocabulary);
  const entries = new Map<string, StoredEntry>();
  for (const { row, urlKey } of keyedRows) {
    entries.set(urlKey, mergeEntry(row, entries.get(urlKey) ?? storedEntries.get(urlKey), vocabularyIndex));
  }
  const changedEntries = [...entries.values()].filter((entry) => !isSameEntry(entry, storedEntries.get(entry.urlKey)));

  if (!isDryRun) {
    for (let startIndex = 0; startIndex < changedEntries.length; startIndex += WRITE_BATCH_SIZE) {
      const batch = changedEntries.slice(startIndex, startIndex + WRITE_BATCH_SIZE);
      await writeEntries(transaction, batch);
      onProgress?.(startIndex + batch.length, changedEntries.length);
    }
    await setEntriesHidden(transaction, retractedUrls, true);
  }

  const addedCount = entries.size - storedEntries.size;
  return {
    addedCount,
    updatedCount: changedEntries.length - addedCount,
    unchangedCount: entries.size - changedEntries.length,
    repeatedCount: validRows.length - entries.size,
    problems,
  };
}
