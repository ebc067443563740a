import { getQueryKey, type VocabularyIndex, type VocabularyPhrase } from './vocabulary';

/** How many other words may stand between the words of a phrase, as in "legs feel so heavy". */
const MAXIMUM_GAP_WORD_COUNT = 3;

/** The words at `wordIndexes` spell each of `phrases`. One phrase can be listed under several topics. */
export type PhraseMatch = { wordIndexes: number[]; phrases: VocabularyPhrase[] };

function countGapWords(wordIndexes: number[]): number {
  return Math.max(...wordIndexes) - Math.min(...wordIndexes) + 1 - wordIndexes.length;
}

function findPhrasesAt(keys: string[], firstIndex: number, vocabulary: VocabularyIndex): PhraseMatch[] {
  return (vocabulary.phrasesByFirstKey.get(keys[firstIndex] ?? '') ?? []).flatMap((phrase) => {
    // Word order carries the meaning of a phrase with a stop word: "work out" is not "out of work".
    const isOrdered = phrase.keys.some((key) => vocabulary.stopKeys.has(key));
    const wordIndexes = [firstIndex];
    for (const key of phrase.keys.slice(1)) {
      const nextIndex = keys.indexOf(key, Math.max(...wordIndexes) + 1);
      const index = nextIndex >= 0 || isOrdered ? nextIndex : keys.indexOf(key);
      if (index < 0 || wordIndexes.includes(index)) return [];
      wordIndexes.push(index);
    }
    if (countGapWords(wordIndexes) > MAXIMUM_GAP_WORD_COUNT) return [];
    return [{ wordIndexes: wordIndexes.sort((first, second) => first - second), phrases: [phrase] }];
  });
}

/** Finds the vocabulary's phrases in `words`. A word belongs to one match: the longest, then the most compact. */
export function matchPhrases(words: string[], vocabulary: VocabularyIndex): PhraseMatch[] {
  const keys = words.map((word) => getQueryKey(word, vocabulary));
  const candidates = keys
    .flatMap((_key, index) => findPhrasesAt(keys, index, vocabulary))
    .sort(
      (first, second) =>
        second.wordIndexes.length - first.wordIndexes.length ||
        countGapWords(first.wordIndexes) - countGapWords(second.wordIndexes),
    );

  const matches: PhraseMatch[] = [];
  for (const candidate of candidates) {
    const overlap = matches.find((match) => match.wordIndexes.some((index) => candidate.wordIndexes.includes(index)));
    if (!overlap) matches.push(candidate);
    else if (overlap.wordIndexes.join() === candidate.wordIndexes.join()) overlap.phrases.push(...candidate.phrases);
  }
  return matches.sort((first, second) => Math.min(...first.wordIndexes) - Math.min(...second.wordIndexes));
}
