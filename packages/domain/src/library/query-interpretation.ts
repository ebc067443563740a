import { CRISIS_TOPIC, hasDeathWord, isCrisisText } from './crisis';
import { matchPhrases, type PhraseMatch } from './phrase-matching';
import type { SpellChecker } from './spelling';
import { getQueryKey, type VocabularyIndex } from './vocabulary';
import { splitWords } from './words';

const MAXIMUM_WORD_COUNT = 24;
const MAXIMUM_WORD_LENGTH = 40;
const MINIMUM_PREFIX_LENGTH = 3;
const HINT_WEIGHT = 0.35;
const WEIGHT_PER_EXTRA_WORD = 0.25;
/** People name the complaint before its setting: "dizzy when walking". */
const WEIGHT_DECAY_PER_MATCH = 0.9;
const MINIMUM_TOPIC_WEIGHT = 0.5;
const WEIGHT_BESIDE_CRISIS = 0.25;
/** For the condition's own topic, when the other words name none. It ranks below a title that has those words. */
const CONDITION_TOPIC_WEIGHT = 0.4;

export type SearchLanguage = { vocabulary: VocabularyIndex; spellChecker: SpellChecker };

/** One idea of a query. An entry satisfies it with every word of any alternative, or a word that starts with `prefix`. */
export type QueryClause = { alternatives: string[][]; prefix?: string };

/** `weight` is at most 1. */
type TopicWeight = { topic: string; weight: number };

export type LibraryQuery = {
  /** The text that was searched for, if it differs from the typed text by a spelling correction. */
  correctedText: string | null;
  /** Whether 988 comes first. */
  isCrisis: boolean;
  clauses: QueryClause[];
  /** Whether the query has a word that is not in the vocabulary, as the title of a particular page would. */
  isSpecific: boolean;
  /** The best topic first. */
  topicWeights: TopicWeight[];
};

function resolveSpelling(
  typedWords: string[],
  spellChecker: SpellChecker,
  isExact: boolean,
): { words: string[]; correctedText: string | null } {
  const lastWord = typedWords.at(-1) ?? '';
  const completion = spellChecker.isKnownWord(lastWord) ? undefined : spellChecker.completeWord(lastWord);
  const finishedWords = completion ? typedWords.slice(0, -1) : typedWords;
  const correctedWords = finishedWords.flatMap((word) =>
    isExact || spellChecker.isKnownWord(word) ? [word] : spellChecker.correctWord(word),
  );
  const words = completion ? [...correctedWords, completion] : correctedWords;
  return { words, correctedText: correctedWords.join() === finishedWords.join() ? null : words.join(' ') };
}

function computeTopicWeights(matches: PhraseMatch[]): TopicWeight[] {
  const weights = new Map<string, number>();
  matches.forEach(({ wordIndexes, phrases }, matchIndex) => {
    const termWeight = 1 + WEIGHT_PER_EXTRA_WORD * (wordIndexes.length - 1);
    for (const topic of new Set(phrases.map((phrase) => phrase.topic))) {
      const isTerm = phrases.some((phrase) => phrase.topic === topic && phrase.term !== null);
      const weight = (isTerm ? termWeight : HINT_WEIGHT) * WEIGHT_DECAY_PER_MATCH ** matchIndex;
      weights.set(topic, (weights.get(topic) ?? 0) + weight);
    }
  });
  const maximumWeight = Math.max(...weights.values());
  return [...weights]
    .map(([topic, weight]) => ({ topic, weight: weight / maximumWeight }))
    .filter(({ weight }) => weight >= MINIMUM_TOPIC_WEIGHT)
    .sort((first, second) => second.weight - first.weight);
}

/** Returns the vocabulary's phrases and, as matches without phrases, the other words that are not stop words. */
function findIdeas(words: string[], vocabulary: VocabularyIndex): PhraseMatch[] {
  const matches = matchPhrases(words, vocabulary);
  const matchedIndexes = new Set(matches.flatMap((match) => match.wordIndexes));
  const otherWords = words.flatMap((word, index) =>
    matchedIndexes.has(index) || vocabulary.stopKeys.has(getQueryKey(word, vocabulary))
      ? []
      : [{ wordIndexes: [index], phrases: [] }],
  );
  return [...matches, ...otherWords];
}

/** Drops the condition's name from a query that has other ideas, and weighs the topics of the rest. */
function weighIdeas(
  allIdeas: PhraseMatch[],
  conditionTerm: string,
): { ideas: PhraseMatch[]; topicWeights: TopicWeight[] } {
  const conditionPhrase = allIdeas.flatMap(({ phrases }) => phrases).find(({ term }) => term === conditionTerm);
  const ideas = allIdeas.filter(({ phrases }) => !phrases.some(({ term }) => term === conditionTerm));
  if (ideas.length === 0) return { ideas: allIdeas, topicWeights: computeTopicWeights(allIdeas) };
  const topicWeights = computeTopicWeights(ideas);
  if (topicWeights.length > 0 || !conditionPhrase) return { ideas, topicWeights };
  return { ideas, topicWeights: [{ topic: conditionPhrase.topic, weight: CONDITION_TOPIC_WEIGHT }] };
}

/** An explicit crisis query does not search for its own words, which would find pages on poisons and on dying. */
function limitToSupport(
  crisisTerms: string[],
  topicWeights: TopicWeight[],
): Pick<LibraryQuery, 'clauses' | 'topicWeights'> {
  const otherTopics = topicWeights
    .filter(({ topic }) => topic !== CRISIS_TOPIC)
    .map(({ topic, weight }) => ({ topic, weight: weight * WEIGHT_BESIDE_CRISIS }));
  return {
    clauses: crisisTerms.length > 0 ? [{ alternatives: crisisTerms.map(splitWords) }] : [],
    topicWeights: [{ topic: CRISIS_TOPIC, weight: 1 }, ...otherTopics],
  };
}

/** Turns any text into clauses and topics. The server and the offline search both run the result. */
export function interpretQuery(
  text: string,
  { vocabulary, spellChecker }: SearchLanguage,
  { isExact = false }: { isExact?: boolean } = {},
): LibraryQuery {
  const typedWords = splitWords(text)
    .slice(0, MAXIMUM_WORD_COUNT)
    .map((word) => [...word].slice(0, MAXIMUM_WORD_LENGTH).join(''));
  const { words, correctedText } = resolveSpelling(typedWords, spellChecker, isExact);
  const { ideas, topicWeights } = weighIdeas(findIdeas(words, vocabulary), vocabulary.conditionTerm);

  const lastWord = typedWords.at(-1) ?? '';
  const canBePrefix = lastWord.length >= MINIMUM_PREFIX_LENGTH && !vocabulary.wordCounts.has(lastWord);
  const clauses = ideas.map(({ wordIndexes, phrases }): QueryClause => {
    const ownWords = words.filter((_word, index) => wordIndexes.includes(index));
    const terms = new Set(phrases.flatMap(({ term }) => term ?? []));
    const alternatives = [ownWords, ...[...terms].map(splitWords)];
    const isLastWord = wordIndexes.length === 1 && wordIndexes[0] === words.length - 1;
    return isLastWord && canBePrefix ? { alternatives, prefix: lastWord } : { alternatives };
  });

  const crisisTerms = ideas.flatMap(({ phrases }) =>
    phrases.flatMap(({ topic, term }) => (topic === CRISIS_TOPIC && term ? [term] : [])),
  );
  const isExplicitCrisis = crisisTerms.length > 0 || isCrisisText(text) || isCrisisText(words.join(' '));
  return {
    correctedText,
    isCrisis: isExplicitCrisis || hasDeathWord(text),
    isSpecific: !isExplicitCrisis && ideas.some(({ phrases }) => phrases.length === 0),
    ...(isExplicitCrisis ? limitToSupport(crisisTerms, topicWeights) : { clauses, topicWeights }),
  };
}
