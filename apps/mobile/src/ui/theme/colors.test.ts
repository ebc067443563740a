import { PALETTES } from '../illustrations/palettes';
import { COLORS, getSeverityColors, type ColorName } from './colors';

const MINIMUM_TEXT_CONTRAST = 4.5;
const MINIMUM_GRAPHIC_CONTRAST = 3;
const SCORES = Array.from({ length: 11 }, (_, score) => score);

/** Relative luminance as WCAG 2.2 defines it. */
function computeLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background] as const));
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', 'primary', 'accentText', 'success', 'danger'],
    ['background', 'surface', 'surfaceMuted', 'primaryContainer', 'accentContainer'],
  ),
  ...listPairs(['text', 'primary', 'danger'], ['dangerContainer']),
  ...listPairs(['onAccent'], ['accent']),
  ...listPairs(['onPrimary'], ['primary', 'danger']),
  ...listPairs(['background'], ['text']),
];
const GRAPHIC_PAIRS = listPairs(['border', 'series1', 'series2', 'series3'], ['surface']).concat([
  ['border', 'background'],
]);

describe.each(['light', 'dark'] as const)('the %s theme', (colorScheme) => {
  const colors = COLORS[colorScheme];

  test.each(TEXT_PAIRS)('%s text is legible on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });

  test.each(GRAPHIC_PAIRS)('%s lines are visible on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MINIMUM_GRAPHIC_CONTRAST);
  });

  test.each(['text', 'primary'] as const)('%s text is legible on the sky of an illustration', (foreground) => {
    expect(computeContrast(colors[foreground], PALETTES[colorScheme].sky)).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });

  test.each(SCORES)('the numeral of severity %i is legible on its fill', (score) => {
    const { numeral, fill } = getSeverityColors(colorScheme, score);

    expect(computeContrast(numeral, fill)).toBeGreaterThanOrEqual(MINIMUM_TEXT_CONTRAST);
  });

  test.each(SCORES)('the outline of severity %i is visible on a card', (score) => {
    const { outline } = getSeverityColors(colorScheme, score);

    expect(computeContrast(outline, colors.surface)).toBeGreaterThanOrEqual(MINIMUM_GRAPHIC_CONTRAST);
  });

  test('each severity stands out from the card more than the one below it', () => {
    const contrasts = SCORES.map((score) =>
      computeContrast(getSeverityColors(colorScheme, score).fill, colors.surface),
    );

    expect(contrasts).toEqual([...contrasts].sort((first, second) => first - second));
  });
});
