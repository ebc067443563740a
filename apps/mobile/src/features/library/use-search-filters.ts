import type { LibraryContentType } from '@daymark/domain';
import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { SearchFilters } from './offline-search';

type LibraryRoutes = { Library: { topic?: string } | undefined };

const NO_FILTERS: SearchFilters = { query: '', spelling: 'corrected' };

export type SearchControls = {
  /** The field's text. `filters.query` is the same without surrounding spaces. */
  text: string;
  filters: SearchFilters;
  setText(text: string): void;
  setTopic(topic: string | undefined): void;
  setContentType(contentType: LibraryContentType | undefined): void;
  searchExactly(): void;
  reset(): void;
};

export function useSearchFilters(): SearchControls {
  const navigation = useNavigation<NavigationProp<LibraryRoutes, 'Library'>>();
  const linkedTopic = useRoute<RouteProp<LibraryRoutes, 'Library'>>().params?.topic;
  const [state, setState] = useState(NO_FILTERS);
  const [handledTopic, setHandledTopic] = useState<string>();

  if (linkedTopic !== handledTopic) {
    setHandledTopic(linkedTopic);
    if (linkedTopic) setState({ ...NO_FILTERS, topic: linkedTopic });
  }
  // The parameter is cleared once it is applied, so that the same link works a second time.
  useEffect(() => {
    if (linkedTopic) navigation.setParams({ topic: undefined });
  }, [navigation, linkedTopic]);

  return {
    text: state.query,
    filters: useMemo(() => ({ ...state, query: state.query.trim() }), [state]),
    // New text searches every topic: a topic left over from a link would hide most of its results.
    setText: (query) => setState({ ...NO_FILTERS, query, contentType: query ? state.contentType : undefined }),
    setTopic: (topic) => setState(topic || state.query ? { ...state, topic } : NO_FILTERS),
    setContentType: (contentType) => setState({ ...state, contentType }),
    searchExactly: () => setState({ ...state, spelling: 'exact' }),
    reset: () => setState(NO_FILTERS),
  };
}
