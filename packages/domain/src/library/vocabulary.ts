import { removeDerivation, splitWords, stemWord } from './words';

/** Every list of words or phrases in the vocabulary is one comma-separated string. */
export type LibraryTopic = {
  id: string;
  label: string;
  /** The heading that the topic list shows the topic under. */
  group: string;
  /** Maps a term that publishers use to the lay terms, abbreviations and brand names for it. */
  terms: Record<string, string>;
  /** Ambiguous words that suggest the topic, such as body parts. */
  hints: string;
};

export type LibraryVocabulary = {
  /** The term that the whole library is about. It narrows nothing, so a query with other words drops it. */
  conditionTerm: string;
  stopWords: string;
  /** Each list holds words that can replace each other inside a phrase. */
  equivalentWords: string[];
  topics: LibraryTopic[];
};

export type VocabularyPhrase = {
  keys: string[];
  topic: string;
  /** The publishers' term that the phrase stands for, or null for a hint. */
  term: string | null;
  isPublisherTerm: boolean;
};

export type VocabularyIndex = {
  conditionTerm: string;
  /** Every word of the vocabulary, with the number of phrases that hold it. */
  wordCounts: Map<string, number>;
  phrasesByFirstKey: Map<string, VocabularyPhrase[]>;
  stopKeys: Set<string>;
  knownKeys: Set<string>;
  /** Returns the form in which words are compared: the stem, or that of the first equivalent word. */
  getKey(word: string): string;
};

function listPhrases({ id, terms, hints }: LibraryTopic): (Omit<VocabularyPhrase, 'keys'> & { text: string })[] {
  return [
    ...Object.entries(terms).flatMap(([term, layTerms]) =>
      [term, ...layTerms.split(',')].map((text) => ({ text, topic: id, term, isPublisherTerm: text === term })),
    ),
    ...hints.split(',').map((text) => ({ text, topic: id, term: null, isPublisherTerm: false })),
  ];
}

export function indexVocabulary(vocabulary: LibraryVocabulary): VocabularyIndex {
  const equivalentStems = new Map<string, string>();
  for (const list of vocabulary.equivalentWords) {
    const stems = splitWords(list).map(stemWord);
    for (const stem of stems) equivalentStems.set(stem, stems[0] ?? stem);
  }
  const getKey = (word: string): string => {
    const stem = stemWord(word);
    return equivalentStems.get(stem) ?? stem;
  };

  const stopKeys = new Set(splitWords(vocabulary.stopWords).map(getKey));

  const wordCounts = new Map<string, number>();
  const countWord = (word: string): void => void wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  splitWords([vocabulary.stopWords, ...vocabulary.equivalentWords].join()).forEach(countWord);

  const phrasesByFirstKey = new Map<string, VocabularyPhrase[]>();
  for (const { text, ...phrase } of vocabulary.topics.flatMap(listPhrases)) {
    const words = splitWords(text);
    words.forEach(countWord);
    const keys = words.map(getKey);
    const [firstKey] = keys;
    // A lone word with a stop word's stem would match that stop word: "feelings" in every "I feel".
    if (!firstKey || (keys.length === 1 && stopKeys.has(firstKey))) continue;
    phrasesByFirstKey.set(firstKey, [...(phrasesByFirstKey.get(firstKey) ?? []), { ...phrase, keys }]);
  }

  return {
    conditionTerm: vocabulary.conditionTerm,
    wordCounts,
    phrasesByFirstKey,
    stopKeys,
    knownKeys: new Set([...wordCounts.keys()].map(getKey)),
    getKey,
  };
}

/** Returns the key of a query's word, or that of the word it is derived from if the vocabulary has only that one. */
export function getQueryKey(word: string, { getKey, knownKeys }: VocabularyIndex): string {
  const rootKey = getKey(removeDerivation(word));
  return !knownKeys.has(getKey(word)) && knownKeys.has(rootKey) ? rootKey : getKey(word);
}

/** Returns the topics whose publishers' terms occur in `title`, in the order of their first occurrence. */
export function findTitleTopics(title: string, vocabulary: VocabularyIndex): string[] {
  const keys = splitWords(title).map(vocabulary.getKey);
  const phrases = keys.flatMap((key, index) =>
    (vocabulary.phrasesByFirstKey.get(key) ?? []).filter(
      (phrase) =>
        phrase.isPublisherTerm && phrase.keys.every((phraseKey, offset) => keys[index + offset] === phraseKey),
    ),
  );
  const specificPhrases = phrases.filter(({ term }) => term !== vocabulary.conditionTerm);
  return [...new Set((specificPhrases.length > 0 ? specificPhrases : phrases).map(({ topic }) => topic))];
}
