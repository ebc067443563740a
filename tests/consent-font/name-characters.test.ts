import { findUnsupportedNameCharacters } from '@daymark/domain';
import { openSync } from 'fontkit';
import { FONT_PATHS } from '../../apps/server/src/features/consent/fonts';

const LAST_CODE_POINT = 0x1ffff;

test('the consent PDF’s font has a glyph for every character that a name may contain', () => {
  const font = openSync(FONT_PATHS.regular);
  const allowedCodePoints = Array.from({ length: LAST_CODE_POINT + 1 }, (_, codePoint) => codePoint).filter(
    (codePoint) => findUnsupportedNameCharacters(String.fromCodePoint(codePoint)).length === 0,
  );

  const unprintableCharacters = allowedCodePoints
    .flatMap((codePoint) => Array.from(String.fromCodePoint(codePoint).normalize('NFC')))
    .filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));

  expect(allowedCodePoints.length).toBeGreaterThan(2000);
  expect(unprintableCharacters).toEqual([]);
});
