import type { LibrarySearchRequest, LibrarySearchResponse } from '@daymark/contracts';
import {
  countEntryWords,
  createSpellChecker,
  indexEntry,
  interpretQuery,
  listTopicEntries,
  searchEntries,
  type IndexedEntry,
  type LibraryContentType,
  type LibraryEntry,
  type SearchLanguage,
  type VocabularyIndex,
} from '@daymark/domain';

export type SearchFilters = Omit<LibrarySearchRequest, 'offset'>;
export type SearchResults = Omit<LibrarySearchResponse, 'nextOffset'>;
export type OfflineIndex = { entries: IndexedEntry[]; language: SearchLanguage };

export function createOfflineIndex(savedEntries: LibraryEntry[], vocabulary: VocabularyIndex): OfflineIndex {
  const entries = savedEntries.map(indexEntry);
  return { entries, language: { vocabulary, spellChecker: createSpellChecker(vocabulary, countEntryWords(entries)) } };
}

export function searchOffline({ entries, language }: OfflineIndex, filters: SearchFilters): SearchResults {
  const { topic, contentType } = filters;
  const query = interpretQuery(filters.query, language, { isExact: filters.spelling === 'exact' });
  const candidates = entries.filter(({ entry }) => !topic || entry.topics.includes(topic));
  const matches =
    topic && filters.query === ''
      ? listTopicEntries(
          candidates.map(({ entry }) => entry),
          topic,
        )
      : searchEntries(candidates, query);
  const listMatches = (type: LibraryContentType): LibraryEntry[] =>
    matches.filter((entry) => entry.contentType === type);
  return {
    entries: contentType ? listMatches(contentType) : matches,
    counts: {
      guide: listMatches('guide').length,
      trial: listMatches('trial').length,
      research: listMatches('research').length,
    },
    correctedQuery: query.correctedText,
    isCrisis: query.isCrisis,
  };
}
