import { isSignatureBlank } from './signature';

test('a drawing without strokes is blank', () => {
  expect(isSignatureBlank({ method: 'drawn', strokes: [] })).toBe(true);
});

test('accidental touches are blank', () => {
  expect(
    isSignatureBlank({
      method: 'drawn',
      strokes: [
        [[10, 10]],
        [
          [90, 90],
          [92, 93],
        ],
      ],
    }),
  ).toBe(true);
});

test('one short line is a signature', () => {
  expect(
    isSignatureBlank({
      method: 'drawn',
      strokes: [
        [
          [10, 10],
          [22, 10],
        ],
      ],
    }),
  ).toBe(false);
});

test.each(['', '  ', '\u200b', '...'])('the typed text %j is blank', (text) => {
  expect(isSignatureBlank({ method: 'typed', text })).toBe(true);
});

test('one typed letter is a signature', () => {
  expect(isSignatureBlank({ method: 'typed', text: 'Ж' })).toBe(false);
});
