import type { LibraryCatalog } from '@daymark/contracts';
import type { LibraryEntry, LibraryVocabulary } from '@daymark/domain';
import starterEntries from '../../../../../study-content/library/starter-entries.json';
import bundledVocabulary from '../../../../../study-content/library/vocabulary.json';
import { defineStoredValue, type AccountStore } from '../../data';

const MAXIMUM_EARLIER_RESULT_COUNT = 500;

// `content publish` validates both files, and the server's tests run it.
export const STARTER_ENTRIES = starterEntries as LibraryEntry[];
const BUNDLED_VOCABULARY = bundledVocabulary as unknown as LibraryVocabulary;

const PUBLISHED_VOCABULARY = defineStoredValue<LibraryVocabulary | null>('library.vocabulary', null);
const HIDDEN_URLS = defineStoredValue<string[]>('library.hiddenUrls', []);
/** Newest first. The queries that found them are never stored. */
const EARLIER_RESULTS = defineStoredValue<LibraryEntry[]>('library.earlierResults', []);

function writeCache(write: () => void): void {
  try {
    write();
  } catch {
    // The write fails on a full disk or after sign-out. The response is still shown, and can be requested again.
  }
}

export function removeRepeatedUrls(entries: LibraryEntry[]): LibraryEntry[] {
  const seenUrls = new Set<string>();
  return entries.filter(({ url }) => !seenUrls.has(url) && seenUrls.add(url));
}

export function saveCatalog(store: AccountStore, { vocabulary, hiddenUrls }: LibraryCatalog): void {
  writeCache(() => {
    store.values.set(PUBLISHED_VOCABULARY, vocabulary);
    store.values.set(HIDDEN_URLS, hiddenUrls);
  });
}

export function saveResults(store: AccountStore, entries: LibraryEntry[]): void {
  writeCache(() => {
    const results = removeRepeatedUrls([...entries, ...store.values.get(EARLIER_RESULTS)]);
    store.values.set(EARLIER_RESULTS, results.slice(0, MAXIMUM_EARLIER_RESULT_COUNT));
  });
}

export function getVocabulary(store: AccountStore): LibraryVocabulary {
  return store.values.get(PUBLISHED_VOCABULARY) ?? BUNDLED_VOCABULARY;
}

function removeHiddenEntries(store: AccountStore, entries: LibraryEntry[]): LibraryEntry[] {
  const hiddenUrls = new Set(store.values.get(HIDDEN_URLS));
  return entries.filter(({ url }) => !hiddenUrls.has(url));
}

export function listStarterEntries(store: AccountStore): LibraryEntry[] {
  return removeHiddenEntries(store, STARTER_ENTRIES);
}

/** Returns what can be searched offline: the starter set, then earlier results. */
export function listSavedEntries(store: AccountStore): LibraryEntry[] {
  return removeHiddenEntries(store, removeRepeatedUrls([...STARTER_ENTRIES, ...store.values.get(EARLIER_RESULTS)]));
}
