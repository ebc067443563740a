import { findTitleTopics, type LibraryContentType, type VocabularyIndex } from '@daymark/domain';
import type { StoredEntry } from '../entry-storage';
import { getHostKey, getUrlKey } from '../entry-url';
import type { ValidRow } from './row-validation';

const TYPE_TOPICS: Record<LibraryContentType, string[]> = {
  guide: [],
  trial: ['clinical-trials'],
  research: ['research'],
};

function assignTopics(row: ValidRow, contentType: LibraryContentType, vocabulary: VocabularyIndex): string[] {
  const titleTopics = findTitleTopics(row.title, vocabulary);
  const topics = titleTopics.length > 0 ? titleTopics : findTitleTopics(row.topicContext, vocabulary);
  return [...new Set([...topics, ...TYPE_TOPICS[contentType]])];
}

/** Applies `row` to the entry at its address. What the row leaves empty is kept, and so is a whole starter entry. */
export function mergeEntry(row: ValidRow, existing: StoredEntry | undefined, vocabulary: VocabularyIndex): StoredEntry {
  if (existing && existing.starterIndex !== null) return existing;
  const contentType = row.contentType || existing?.contentType || 'guide';
  const keptTopics = existing && !existing.hasAssignedTopics ? existing.topics : [];
  const chosenTopics = row.topics.length > 0 ? row.topics : keptTopics;
  const hasAssignedTopics = chosenTopics.length === 0;
  return {
    title: row.title,
    summary: row.summary || existing?.summary || '',
    // Phones identify a hidden entry by its address, so the first spelling of the address stays.
    url: existing?.url ?? row.url.href,
    source: row.source || existing?.source || getHostKey(row.url),
    contentType,
    topics: hasAssignedTopics ? assignTopics(row, contentType, vocabulary) : chosenTopics,
    urlKey: getUrlKey(row.url),
    hasAssignedTopics,
    starterIndex: null,
  };
}
