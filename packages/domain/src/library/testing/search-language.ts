import type { SearchLanguage } from '../query-interpretation';
import { createSpellChecker } from '../spelling';
import { indexVocabulary, type LibraryTopic } from '../vocabulary';

function buildTopic(id: string, terms: Record<string, string>, hints = ''): LibraryTopic {
  return { id, label: id, group: 'Topics', terms, hints };
}

export function buildSearchLanguage(entryWordCounts: Record<string, number> = {}): SearchLanguage {
  const vocabulary = indexVocabulary({
    conditionTerm: 'multiple sclerosis',
    stopWords: 'my, so, feel, is, of, out, when, cant',
    equivalentWords: ['cant, trouble'],
    topics: [
      buildTopic('about-ms', { 'multiple sclerosis': 'ms' }),
      buildTopic('fatigue', { fatigue: 'tired, worn out' }),
      buildTopic('weakness', { weakness: 'weak, heavy legs' }, 'legs'),
      buildTopic('cognition', { cognition: 'brain fog' }),
      buildTopic('vision', { vision: 'cant see' }),
      buildTopic('exercise', { exercise: 'work out' }),
      buildTopic('depression', { depression: 'sad' }, 'feelings'),
      buildTopic('dmt', { ocrelizumab: 'ocrevus' }),
      buildTopic('crisis', { suicide: 'hotline' }),
    ],
  });
  return { vocabulary, spellChecker: createSpellChecker(vocabulary, new Map(Object.entries(entryWordCounts))) };
}
