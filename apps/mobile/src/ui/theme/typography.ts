export const FONT_FAMILIES = {
  heading: 'Literata_600SemiBold',
  regular: 'AtkinsonHyperlegibleNext_400Regular',
  semibold: 'AtkinsonHyperlegibleNext_600SemiBold',
  bold: 'AtkinsonHyperlegibleNext_700Bold',
} as const;

type TypeToken = { font: keyof typeof FONT_FAMILIES; size: number; lineHeight: number; maximumScale?: number };

const TYPE_TOKENS = {
  display: { font: 'bold', size: 72, lineHeight: 80, maximumScale: 1.3 },
  result: { font: 'bold', size: 48, lineHeight: 56, maximumScale: 1.3 },
  title1: { font: 'heading', size: 32, lineHeight: 40, maximumScale: 1.6 },
  title2: { font: 'heading', size: 28, lineHeight: 36, maximumScale: 1.8 },
  title3: { font: 'heading', size: 24, lineHeight: 32, maximumScale: 2 },
  headline: { font: 'bold', size: 20, lineHeight: 26 },
  label: { font: 'bold', size: 18, lineHeight: 24 },
  body: { font: 'regular', size: 17, lineHeight: 26 },
  bodyStrong: { font: 'semibold', size: 17, lineHeight: 26 },
  caption: { font: 'regular', size: 15, lineHeight: 20 },
  captionStrong: { font: 'semibold', size: 15, lineHeight: 20 },
  axis: { font: 'regular', size: 13, lineHeight: 16, maximumScale: 1.5 },
  axisStrong: { font: 'semibold', size: 13, lineHeight: 16, maximumScale: 1.5 },
} satisfies Record<string, TypeToken>;

export type TextVariant = keyof typeof TYPE_TOKENS;
export type TypeStyle = { fontFamily: string; fontSize: number; lineHeight: number };

/** Returns the style of `variant` at `fontScale`, limited to the variant's maximum scale. */
export function getTypeStyle(variant: TextVariant, fontScale: number): TypeStyle {
  const { font, size, lineHeight, maximumScale = Infinity }: TypeToken = TYPE_TOKENS[variant];
  const scale = Math.min(fontScale, maximumScale);
  return { fontFamily: FONT_FAMILIES[font], fontSize: size * scale, lineHeight: lineHeight * scale };
}
