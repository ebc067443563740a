import fc from 'fast-check';
import { interpretQuery } from './query-interpretation';
import { buildSearchLanguage } from './testing/search-language';
import { findTitleTopics } from './vocabulary';

const language = buildSearchLanguage({ tolebrutinib: 40, fatique: 1 });
const interpret = (text: string) => interpretQuery(text, language);
const listTopics = (text: string) => interpret(text).topicWeights.map(({ topic }) => topic);

describe('topics of a query', () => {
  it.each([
    ['a lay term', 'so tired', ['fatigue']],
    ['a phrase in another order, with words between', 'my legs feel so heavy', ['weakness']],
    ['an equivalent word', 'trouble seeing', ['vision']],
    ['a comparative', 'weaker', ['weakness']],
    ['an unfinished word', 'fatig', ['fatigue']],
    ['a hint alone', 'legs', ['weakness']],
    ['a term, not a hint beside it', 'tired legs', ['fatigue']],
    ['two terms, the first one first', 'sad when tired', ['depression', 'fatigue']],
    ['a term, not the condition beside it', 'ms fatigue', ['fatigue']],
    ['the condition, when nothing else has a topic', 'ms tattoos', ['about-ms']],
  ])('come from %s', (_case, text, expectedTopics) => {
    expect(listTopics(text)).toEqual(expectedTopics);
  });

  it('do not come from a reordered phrase with a stop word', () => {
    expect(listTopics('out of work')).toEqual([]);
  });

  it('do not come from a stop word that shares a stem with a hint', () => {
    expect(listTopics('feel seasick')).toEqual([]);
  });
});

describe('clauses of a query', () => {
  it('offer the generic name beside a brand name', () => {
    expect(interpret('Ocrevus').clauses).toEqual([{ alternatives: [['ocrevus'], ['ocrelizumab']] }]);
  });

  it('match the last word as a prefix', () => {
    expect(interpret('toleb').clauses).toEqual([{ alternatives: [['tolebrutinib']], prefix: 'toleb' }]);
  });

  it('hold only letters and digits, for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const words = interpret(text).clauses.flatMap(({ alternatives, prefix = '' }) => [
          prefix,
          ...alternatives.flat(),
        ]);
        expect(words.join('')).toMatch(/^[\p{L}\p{N}]*$/u);
      }),
    );
  });
});

describe('spelling correction', () => {
  it.each([
    ['a missing letter', 'fatige', 'fatigue'],
    ['swapped letters', 'so tierd', 'so tired'],
    ['two errors in a long word', 'depresoin', 'depression'],
    ['a missing space', 'brainfog', 'brain fog'],
    ['a word of the entries', 'tolebrutinab', 'tolebrutinib'],
    ['an inflection of a term', 'exersising', 'exercising'],
    ['a typo that one entry also has', 'fatique', 'fatigue'],
  ])('corrects %s', (_case, text, expectedText) => {
    expect(interpret(text).correctedText).toBe(expectedText);
  });

  it('leaves an English word that is close to a term', () => {
    expect(interpret('hired').correctedText).toBeNull();
  });

  it('does not call a completion a correction', () => {
    expect(interpret('fatig').correctedText).toBeNull();
  });

  it('is off for an exact query', () => {
    expect(interpretQuery('fatige', language, { isExact: true }).clauses[0]?.alternatives).toEqual([['fatige']]);
  });
});

describe('a crisis query', () => {
  it.each(['want to die', 'sucide', 'hotline', `${'word '.repeat(30)}kill myself`])('is recognized in "%s"', (text) => {
    expect(interpret(text)).toMatchObject({ isCrisis: true, topicWeights: [{ topic: 'crisis' }] });
  });

  it('does not search for its own words', () => {
    expect(interpret('poison to kill myself').clauses).toEqual([]);
  });

  it('is assumed from a word about death, which still leaves the search as it is', () => {
    expect(interpret('die from fatigue')).toMatchObject({ isCrisis: true, topicWeights: [{ topic: 'fatigue' }] });
  });

  it('keeps its other topics, after support', () => {
    expect(listTopics('so tired, want to die')).toEqual(['crisis', 'fatigue']);
  });
});

describe('findTitleTopics', () => {
  it.each([
    ['Exercise for fatigue in multiple sclerosis', ['exercise', 'fatigue']],
    ['A history of multiple sclerosis', ['about-ms']],
    ['Tired of waiting lists', []],
  ])('gives "%s" the topics %j', (title, expectedTopics) => {
    expect(findTitleTopics(title, language.vocabulary)).toEqual(expectedTopics);
  });
});
