import { CRISIS_ENTRY, type LibraryEntry } from '@daymark/domain';
import { useScrollToTop } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { useLocalQuery } from '../../data';
import { Button, formatCount, ListScreen, Note, Skeleton } from '../../ui';
import { CrisisCard } from './crisis-card';
import { ResultRow } from './result-row';
import { ResultsSummary } from './results-summary';
import { getVocabulary } from './saved-library';
import { SearchField } from './search-field';
import { CorrectionNotice, NextPageFooter, NoResults, OfflineBanner } from './search-notices';
import { TopicChips } from './topic-chips';
import { TopicList } from './topic-list';
import { useCatalog } from './use-catalog';
import { useLibrarySearch } from './use-library-search';
import { useSearchFilters } from './use-search-filters';

/** The crisis patterns miss indirect wording, so a query of this many words always shows the number. */
const SENTENCE_WORD_COUNT = 4;

function describeLibrary(
  { entryCount, isUnreachable }: ReturnType<typeof useCatalog>,
  savedEntryCount: number,
): string {
  if (isUnreachable) return `Offline. You can still search the ${formatCount(savedEntryCount, 'link')} on this phone.`;
  const scope = entryCount === undefined ? '' : ` ${formatCount(entryCount, 'page')}`;
  return `Search${scope} in your own words, like “heavy legs” or “can’t sleep”.`;
}

export function LibraryScreen(): ReactElement {
  const catalog = useCatalog();
  const vocabulary = useLocalQuery(getVocabulary);
  const controls = useSearchFilters();
  const { filters } = controls;
  const search = useLibrarySearch(filters, vocabulary);

  const listRef = useRef<FlatList<LibraryEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  const isBrowsing = filters.query === '' && !filters.topic;
  const results = isBrowsing ? undefined : search.results;
  const isCrisis = !isBrowsing && search.isCrisis;
  const isSentence = filters.query.trim().split(/\s+/).length >= SENTENCE_WORD_COUNT;
  // The crisis card stands for the Lifeline's entry, and replaces the count, the chips and the empty state.
  const entries = (results?.entries ?? []).filter(({ url }) => !isCrisis || url !== CRISIS_ENTRY.url);

  function renderEmptyList(): ReactElement | null {
    if (isBrowsing) return <TopicList topics={vocabulary.topics} onSelect={controls.setTopic} />;
    if (isCrisis) return null;
    return results ? <NoResults search={search} controls={controls} /> : <Skeleton accessibilityLabel="Searching" />;
  }

  return (
    <ListScreen
      isTab
      title="Library"
      action={!isBrowsing && <Button variant="inline" icon={LayoutGrid} label="Topics" onPress={controls.reset} />}
      list={{
        ref: listRef,
        data: entries,
        keyExtractor: ({ url }) => url,
        renderItem: ({ item, index }) => (
          <ResultRow entry={item} isFirst={index === 0} isLast={index === entries.length - 1} />
        ),
        ItemSeparatorComponent: null,
        ListEmptyComponent: renderEmptyList(),
        ListFooterComponent: results ? <NextPageFooter search={search} /> : null,
        onEndReached: () => search.nextPage === 'available' && search.loadNextPage(),
      }}
    >
      <SearchField
        controls={controls}
        hint={isBrowsing ? describeLibrary(catalog, search.savedEntryCount) : undefined}
      />
      {isCrisis && <CrisisCard />}
      {!isCrisis && isSentence && <Note>If you’re in crisis, call or text 988 at any hour.</Note>}
      {!isBrowsing && !isCrisis && (
        <TopicChips topics={vocabulary.topics} selectedId={filters.topic} onSelect={controls.setTopic} />
      )}
      {results && search.isUnreachable && <OfflineBanner search={search} />}
      {results?.correctedQuery && !isCrisis ? (
        <CorrectionNotice correctedQuery={results.correctedQuery} controls={controls} />
      ) : null}
      {results && entries.length > 0 && !isCrisis && (
        <ResultsSummary
          counts={results.counts}
          contentType={filters.contentType}
          onChangeContentType={controls.setContentType}
        />
      )}
    </ListScreen>
  );
}
