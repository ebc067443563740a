export type Variant = {
  name: string;
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** Lengthens the viewport to the scrolled content. The variant is skipped for a screen that does not scroll. */
  isFullLength: boolean;
};

export const DEFAULT_VARIANT: Variant = {
  name: 'light',
  width: 390,
  height: 844,
  colorScheme: 'light',
  fontScale: 1,
  isFullLength: false,
};

/** In capture order. Full-length variants are last, because they reset the scroll position. */
export const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'narrow', width: 320, height: 693 },
  { ...DEFAULT_VARIANT, name: 'large', fontScale: 2 },
  { ...DEFAULT_VARIANT, name: 'full-large', fontScale: 2, isFullLength: true },
  { ...DEFAULT_VARIANT, name: 'full', isFullLength: true },
];
