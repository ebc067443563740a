import { computeSum } from '../descriptive-statistics';
import { LIBRARY_CONTENT_TYPES, type LibraryEntry } from './library-entry';
import type { LibraryQuery, QueryClause } from './query-interpretation';
import { splitWords, stemWord } from './words';

/** The points that an entry earns within its content type. The server's SQL adds up the same points. */
export const RANKING_POINTS = {
  topic: 3,
  /** For a topic that an import took from the title, where the study team's file named none. */
  assignedTopic: 1.5,
  clauseInTitle: 1.5,
  clauseInSummary: 0.25,
  /** For a title that satisfies every clause of a query with several. */
  wholeQueryInTitle: 2.5,
  /** For the best guide on each topic of a query with several, so that the first results cover them all. */
  topicLeader: 3,
} as const;

/** If entries have every word of a specific query, only this many guides on its topics are shown with them. */
export const RELATED_GUIDE_COUNT = 5;

type IndexedText = { words: string[]; stems: Set<string> };
export type IndexedEntry = { entry: LibraryEntry; title: IndexedText; summary: IndexedText };

function indexText(text: string): IndexedText {
  const words = splitWords(text);
  return { words, stems: new Set(words.map(stemWord)) };
}

export function indexEntry(entry: LibraryEntry): IndexedEntry {
  return { entry, title: indexText(entry.title), summary: indexText(entry.summary) };
}

export function countEntryWords(entries: IndexedEntry[]): Map<string, number> {
  const wordCounts = new Map<string, number>();
  for (const word of entries.flatMap(({ title, summary }) => [...title.words, ...summary.words])) {
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  }
  return wordCounts;
}

const getTypeIndex = (entry: LibraryEntry): number => LIBRARY_CONTENT_TYPES.indexOf(entry.contentType);

function compileClause({ alternatives, prefix }: QueryClause): (text: IndexedText) => boolean {
  const stemLists = alternatives.map((words) => words.map(stemWord));
  return (text) =>
    stemLists.some((stems) => stems.every((stem) => text.stems.has(stem))) ||
    (prefix !== undefined && text.words.some((word) => word.startsWith(prefix)));
}

/**
 * Searches `entries` in memory. An entry matches if it satisfies every clause, or is a guide on one of the query's
 * topics; if none does, one clause is enough. Ties keep the order of `entries`.
 */
export function searchEntries(entries: IndexedEntry[], query: LibraryQuery): LibraryEntry[] {
  const clauseTests = query.clauses.map(compileClause);
  const candidates = entries.map(({ entry, title, summary }) => {
    const hits = clauseTests.map((test) => ({ isInTitle: test(title), isInSummary: test(summary) }));
    const topicWeights = query.topicWeights.filter(({ topic }) => entry.topics.includes(topic));
    const hitCount = hits.filter(({ isInTitle, isInSummary }) => isInTitle || isInSummary).length;
    const score = computeSum([
      ...topicWeights.map(({ weight }) => weight * RANKING_POINTS.topic),
      ...hits.map(({ isInTitle }) => (isInTitle ? RANKING_POINTS.clauseInTitle : 0)),
      ...hits.map(({ isInTitle, isInSummary }) => (isInSummary && !isInTitle ? RANKING_POINTS.clauseInSummary : 0)),
      hits.length > 1 && hits.every(({ isInTitle }) => isInTitle) ? RANKING_POINTS.wholeQueryInTitle : 0,
    ]);
    const guideTopic = entry.contentType === 'guide' ? topicWeights[0]?.topic : undefined;
    return { entry, score, hitCount, guideTopic, hasEveryClause: hitCount > 0 && hitCount === hits.length };
  });
  for (const { topic } of query.topicWeights.length > 1 ? query.topicWeights : []) {
    const guides = candidates.filter(({ guideTopic }) => guideTopic === topic);
    const [leader] = guides.sort((first, second) => second.score - first.score);
    if (leader) leader.score += RANKING_POINTS.topicLeader;
  }
  candidates.sort(
    (first, second) => getTypeIndex(first.entry) - getTypeIndex(second.entry) || second.score - first.score,
  );

  const isLimited = query.isSpecific && candidates.some(({ hasEveryClause }) => hasEveryClause);
  const topicGuides = candidates.filter(({ guideTopic }) => guideTopic);
  const relatedGuides = new Set(isLimited ? topicGuides.slice(0, RELATED_GUIDE_COUNT) : topicGuides);
  const matches = candidates.filter((candidate) => candidate.hasEveryClause || relatedGuides.has(candidate));
  return (matches.length > 0 ? matches : candidates.filter(({ hitCount }) => hitCount > 0)).map(({ entry }) => entry);
}

/** Returns the entries on `topic`: guides first, and within a type those whose main topic it is. */
export function listTopicEntries(entries: LibraryEntry[], topic: string): LibraryEntry[] {
  return entries
    .filter((entry) => entry.topics.includes(topic))
    .sort(
      (first, second) =>
        getTypeIndex(first) - getTypeIndex(second) || first.topics.indexOf(topic) - second.topics.indexOf(topic),
    );
}
