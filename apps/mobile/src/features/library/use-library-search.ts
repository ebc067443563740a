import { CRISIS_TOPIC, indexVocabulary, interpretQuery, type LibraryVocabulary } from '@daymark/domain';
import { useMemo } from 'react';
import { useLocalQuery } from '../../data';
import { createOfflineIndex, searchOffline, type SearchFilters } from './offline-search';
import { listSavedEntries, STARTER_ENTRIES } from './saved-library';
import { useOnlineSearch, type OnlineSearch } from './use-online-search';

export type LibrarySearch = OnlineSearch & { isCrisis: boolean; savedEntryCount: number };

/** Searches the server, or the saved pages while the server cannot be reached. */
export function useLibrarySearch(filters: SearchFilters, vocabulary: LibraryVocabulary): LibrarySearch {
  const onlineSearch = useOnlineSearch(filters);
  const { isUnreachable } = onlineSearch;
  const savedEntries = useLocalQuery(listSavedEntries);
  const vocabularyIndex = useMemo(() => indexVocabulary(vocabulary), [vocabulary]);
  // Online, the index serves only the crisis check, and is not rebuilt for each page of results that is saved.
  const indexedEntries = isUnreachable ? savedEntries : STARTER_ENTRIES;
  const index = useMemo(() => createOfflineIndex(indexedEntries, vocabularyIndex), [indexedEntries, vocabularyIndex]);
  const offlineResults = useMemo(
    () => (isUnreachable ? searchOffline(index, filters) : undefined),
    [isUnreachable, index, filters],
  );
  const results = offlineResults ?? onlineSearch.results;
  // The phone decides for itself, so that 988 never waits for the network.
  const isCrisisQuery = useMemo(() => interpretQuery(filters.query, index.language).isCrisis, [filters.query, index]);
  const isCrisis = isCrisisQuery || filters.topic === CRISIS_TOPIC || results?.isCrisis === true;
  return { ...onlineSearch, results, isCrisis, savedEntryCount: savedEntries.length };
}
