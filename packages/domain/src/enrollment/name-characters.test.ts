import { findUnsupportedNameCharacters } from './name-characters';

test.each(['José Nguyễn', 'Siobhán O’Brien-Łukasz', 'Σοφία', 'Дмитрий', 'प्रिया शर्मा', 'Kaʻiulani'])(
  'supports %s',
  (name) => {
    expect(findUnsupportedNameCharacters(name)).toEqual([]);
  },
);

test('lists each unsupported character once', () => {
  expect(findUnsupportedNameCharacters('Lin 林林 🌞')).toEqual(['林', '🌞']);
});

test('composes characters before checking them', () => {
  expect(findUnsupportedNameCharacters('김'.normalize('NFD'))).toEqual(['김']);
});

test.each(['\n', '\u202e', '\u2028'])('reports the control character %j', (character) => {
  expect(findUnsupportedNameCharacters(`Ana${character}Lee`)).toEqual([character]);
});
