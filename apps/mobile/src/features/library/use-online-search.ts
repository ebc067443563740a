import { librarySearchResponseSchema, type LibrarySearchResponse } from '@daymark/contracts';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccountStore, useApi } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import type { SearchFilters, SearchResults } from './offline-search';
import { removeRepeatedUrls, saveResults } from './saved-library';
import { useOnReconnect } from './use-on-reconnect';

export const TYPING_PAUSE_MS = 250;
/** After this long without a response, the saved pages are searched while the request goes on. */
export const SLOW_RESPONSE_MS = 4000;

export type OnlineSearch = {
  results: SearchResults | undefined;
  isUnreachable: boolean;
  isFetching: boolean;
  nextPage: 'none' | 'available' | 'loading' | 'failed';
  loadNextPage(): void;
  retry(): void;
};

/** Returns `text` once it has not changed for TYPING_PAUSE_MS. Empty text is returned at once. */
function useSettledText(text: string): string {
  const { clock } = usePlatform();
  const [settledText, setSettledText] = useState(text);
  useEffect(() => clock.schedule(() => setSettledText(text), TYPING_PAUSE_MS), [clock, text]);
  if (text === '' && settledText !== '') setSettledText('');
  return settledText;
}

function buildSearchPath(filters: SearchFilters, offset: number): string {
  const parameters = Object.entries({ ...filters, offset }).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return `/library?${new URLSearchParams(parameters)}`;
}

export function useOnlineSearch(typedFilters: SearchFilters): OnlineSearch {
  const api = useApi();
  const store = useAccountStore();
  const [isUnreachable, setIsUnreachable] = useState(false);
  const filters = { ...typedFilters, query: useSettledText(typedFilters.query) };
  const isEnabled = filters.query !== '' || filters.topic !== undefined;

  async function fetchPage(offset: number): Promise<LibrarySearchResponse> {
    const page = await api.get(buildSearchPath(filters, offset), librarySearchResponseSchema);
    saveResults(store, page.entries);
    return page;
  }

  /** `signal` aborts when the filters change; from then on, this request says nothing about the connection. */
  async function fetchFirstPage(signal: AbortSignal): Promise<LibrarySearchResponse> {
    const reportUnreachable = (value: boolean): void => void (signal.aborted || setIsUnreachable(value));
    const cancelSlowReport = store.clock.schedule(() => reportUnreachable(true), SLOW_RESPONSE_MS);
    try {
      const page = await fetchPage(0);
      reportUnreachable(false);
      return page;
    } catch (error) {
      reportUnreachable(true);
      throw error;
    } finally {
      cancelSlowReport();
    }
  }

  const search = useInfiniteQuery({
    queryKey: ['library', 'search', filters],
    queryFn: ({ pageParam, signal }) => (pageParam === 0 ? fetchFirstPage(signal) : fetchPage(pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    enabled: isEnabled,
    placeholderData: isEnabled ? keepPreviousData : undefined,
    gcTime: 0,
  });
  const retry = (): void => void (isEnabled && search.refetch());
  useOnReconnect(() => isUnreachable && retry());

  const pages = search.data?.pages;
  const results = useMemo(
    () => pages?.[0] && { ...pages[0], entries: removeRepeatedUrls(pages.flatMap((page) => page.entries)) },
    [pages],
  );

  function getNextPageStatus(): OnlineSearch['nextPage'] {
    if (isUnreachable || !search.hasNextPage) return 'none';
    if (search.isFetchingNextPage) return 'loading';
    return search.isFetchNextPageError ? 'failed' : 'available';
  }

  return {
    results,
    isUnreachable,
    isFetching: search.isFetching,
    nextPage: getNextPageStatus(),
    loadNextPage: () => void search.fetchNextPage({ cancelRefetch: false }),
    retry,
  };
}
