import type { Queryable } from '../../../database/database';
import { importRows, type ImportResult } from '../importing/import-rows';
import { refreshLibraryState } from '../library-state';
import { clinicalTrialsSource } from './clinical-trials-source';
import type { FetchedPage, LibrarySource, SourceSettings } from './library-source';
import { medlinePlusSource } from './medlineplus-source';
import { pubmedSource } from './pubmed-source';

export const LIBRARY_SOURCES = {
  medlineplus: medlinePlusSource,
  clinicaltrials: clinicalTrialsSource,
  pubmed: pubmedSource,
} satisfies Record<string, LibrarySource>;

export type LibrarySourceName = keyof typeof LIBRARY_SOURCES;

type FetchOptions = SourceSettings & { onPage?(page: FetchedPage): void };

/** Commits each page by itself, so an interrupted run keeps what it has, and a repeated run adds the rest. */
export async function fetchLibrarySource(
  database: Queryable,
  sourceName: LibrarySourceName,
  options: FetchOptions,
): Promise<ImportResult> {
  const total: ImportResult = { addedCount: 0, updatedCount: 0, unchangedCount: 0, repeatedCount: 0, problems: [] };
  try {
    for await (const page of LIBRARY_SOURCES[sourceName].fetchPages(options)) {
      const result = await database.transaction().execute((transaction) => importRows(transaction, page.rows));
      total.addedCount += result.addedCount;
      total.updatedCount += result.updatedCount;
      total.unchangedCount += result.unchangedCount;
      total.repeatedCount += result.repeatedCount;
      total.problems.push(...result.problems);
      options.onPage?.(page);
    }
  } finally {
    await refreshLibraryState(database);
  }
  return total;
}
