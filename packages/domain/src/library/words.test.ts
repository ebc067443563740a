import { splitWords, stemWord } from './words';

describe('splitWords', () => {
  it('removes case, accents, apostrophes and punctuation', () => {
    expect(splitWords("Sjögren’s, CAN'T (Ocrevus®) beta-1a")).toEqual(['sjogrens', 'cant', 'ocrevus', 'beta', '1a']);
  });
});

describe('stemWord', () => {
  it.each([
    ['shaking', 'shakes'],
    ['dizzy', 'dizziness'],
    ['tripped', 'trip'],
    ['falling', 'falls'],
    ['peeing', 'pee'],
    ['worried', 'worry'],
  ])('gives "%s" and "%s" one stem', (first, second) => {
    expect(stemWord(first)).toBe(stemWord(second));
  });

  it.each([
    ['toes', 'to'],
    ['caring', 'car'],
  ])('keeps "%s" apart from "%s"', (first, second) => {
    expect(stemWord(first)).not.toBe(stemWord(second));
  });
});
