const LIGHT_COLORS = {
  background: '#F7F4EE',
  surface: '#FFFEFB',
  surfaceMuted: '#EDE8DE',
  text: '#1D1B2E',
  textSecondary: '#4B485C',
  primary: '#3A3690',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E6E4FA',
  /** Decorative only: it has too little contrast to carry meaning. */
  accent: '#F59A3C',
  onAccent: '#2A2678',
  accentContainer: '#FDE8CF',
  accentText: '#7A3A00',
  success: '#0B5C55',
  danger: '#9A1F2E',
  dangerContainer: '#FBE3E2',
  /** Outlines of controls. */
  border: '#7A768A',
  /** Outlines of cards. */
  divider: '#DDD7CB',
  scrim: '#14131F99',
  series1: '#2A2678',
  series2: '#D9730D',
  series3: '#0F7490',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#14131F',
  surface: '#1F1E2E',
  surfaceMuted: '#2B2A3D',
  text: '#EFECE4',
  textSecondary: '#BDB9CC',
  primary: '#BBB7FF',
  onPrimary: '#17153F',
  primaryContainer: '#2E2B5E',
  accent: '#F5A856',
  onAccent: '#14131F',
  accentContainer: '#40290F',
  accentText: '#FFC98F',
  success: '#7FD8C8',
  danger: '#FFA9AE',
  dangerContainer: '#45202A',
  border: '#8A869E',
  divider: '#37354B',
  scrim: '#000000B3',
  series1: '#DAD7FF',
  series2: '#F0952F',
  series3: '#2C8FB0',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

const SEVERITY_FILLS = {
  light: [
    '#FAF1DF',
    '#F3D8B1',
    '#EFBC84',
    '#E99E65',
    '#DF805C',
    '#D0635D',
    '#B54F68',
    '#963F6E',
    '#75336D',
    '#552865',
    '#361E57',
  ],
  dark: [
    '#3F3B33',
    '#564834',
    '#705435',
    '#8D5E3A',
    '#A8634A',
    '#C86E63',
    '#D6808B',
    '#E194B0',
    '#E6ABD1',
    '#E9C4EA',
    '#EEDDFC',
  ],
};

/** Fills up to this score are too close to the surface in lightness to stand without an outline. */
const MAXIMUM_OUTLINED_SCORE = 4;

export type SeverityColors = { fill: string; numeral: string; outline: string };

/** `score` is from 0 to 10, and is rounded. */
export function getSeverityColors(colorScheme: ColorScheme, score: number): SeverityColors {
  const index = Math.round(score);
  const fill = SEVERITY_FILLS[colorScheme][index];
  if (!fill) throw new RangeError(`score must be from 0 to 10; received ${score}`);
  const isLightFill = colorScheme === 'light' ? index <= 5 : index >= 5;
  return {
    fill,
    numeral: isLightFill ? LIGHT_COLORS.text : LIGHT_COLORS.onPrimary,
    outline: index <= MAXIMUM_OUTLINED_SCORE ? COLORS[colorScheme].border : fill,
  };
}
