import { join } from 'node:path';
import { libraryEntrySchema, libraryVocabularySchema } from '@daymark/contracts';
import type { LibraryVocabulary } from '@daymark/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Queryable } from '../../database/database';
import { ContentError, readContentFile, type ContentChange } from '../content/content-file';
import { findStoredEntries, isSameEntry, writeEntries, type StoredEntry } from './entry-storage';
import { getUrlKey, parseWebUrl } from './entry-url';
import { lockLibrary, refreshLibraryState } from './library-state';

const STARTER_ENTRY_KIND = 'starter entry';

async function readStarterEntries(path: string, vocabulary: LibraryVocabulary): Promise<StoredEntry[]> {
  const entries = await readContentFile(path, z.array(libraryEntrySchema));
  const urlKeys = new Set<string>();
  return entries.map((entry, index) => {
    const unknownTopic = entry.topics.find((topic) => !vocabulary.topics.some(({ id }) => id === topic));
    if (unknownTopic) throw new ContentError(path, `[${index}].topics`, `"${unknownTopic}" is not in the vocabulary`);
    const url = parseWebUrl(entry.url);
    if (!url) throw new ContentError(path, `[${index}].url`, `must be an https address; received "${entry.url}"`);
    const urlKey = getUrlKey(url);
    if (urlKeys.has(urlKey))
      throw new ContentError(path, `[${index}].url`, `must be unique; "${entry.url}" is repeated`);
    urlKeys.add(urlKey);
    return { ...entry, urlKey, hasAssignedTopics: false, starterIndex: index };
  });
}

async function publishVocabulary(transaction: Queryable, vocabulary: LibraryVocabulary): Promise<ContentChange[]> {
  const published = await transaction.selectFrom('libraryState').select('vocabulary').executeTakeFirstOrThrow();
  const serializedVocabulary = JSON.stringify(vocabulary);
  if (JSON.stringify(published.vocabulary) === serializedVocabulary) return [];
  await transaction.updateTable('libraryState').set({ vocabulary: serializedVocabulary }).execute();
  return [{ kind: 'search vocabulary', name: 'library', action: published.vocabulary ? 'update' : 'add' }];
}

/** An entry that only moved within the starter set is not listed. */
function describeChange(entry: StoredEntry, storedEntry: StoredEntry | undefined): ContentChange[] {
  const change = { kind: STARTER_ENTRY_KIND, name: entry.title };
  if (!storedEntry || storedEntry.starterIndex === null) return [{ ...change, action: 'add' }];
  const hasOnlyMoved = isSameEntry({ ...entry, starterIndex: storedEntry.starterIndex }, storedEntry);
  return hasOnlyMoved ? [] : [{ ...change, action: 'update' }];
}

async function publishStarterEntries(transaction: Queryable, entries: StoredEntry[]): Promise<ContentChange[]> {
  const urlKeys = entries.map(({ urlKey }) => urlKey);
  const storedEntries = await findStoredEntries(transaction, urlKeys);
  const changedEntries = entries.filter((entry) => !isSameEntry(entry, storedEntries.get(entry.urlKey)));
  await writeEntries(transaction, changedEntries);
  // An entry that leaves the starter set stays in the library, as an imported one would.
  const removedEntries = await transaction
    .updateTable('libraryEntries')
    .set({ starterIndex: null })
    .where(sql<boolean>`starter_index is not null and url_key <> all(${urlKeys}::text[])`)
    .returning('title')
    .execute();
  const changes = changedEntries.flatMap((entry) => describeChange(entry, storedEntries.get(entry.urlKey)));
  for (const { title } of removedEntries) changes.push({ kind: STARTER_ENTRY_KIND, name: title, action: 'remove' });
  const isOnlyReordered = changes.length === 0 && changedEntries.length > 0;
  return isOnlyReordered ? [{ kind: 'starter set', name: 'order', action: 'update' }] : changes;
}

/** Publishes the vocabulary and the starter set in `directory`, the root of the study content. */
export async function publishLibraryContent(transaction: Queryable, directory: string): Promise<ContentChange[]> {
  const vocabulary = await readContentFile(join(directory, 'library', 'vocabulary.json'), libraryVocabularySchema);
  const entries = await readStarterEntries(join(directory, 'library', 'starter-entries.json'), vocabulary);
  await lockLibrary(transaction);
  const changes = [
    ...(await publishVocabulary(transaction, vocabulary)),
    ...(await publishStarterEntries(transaction, entries)),
  ];
  if (changes.length > 0) await refreshLibraryState(transaction);
  return changes;
}
