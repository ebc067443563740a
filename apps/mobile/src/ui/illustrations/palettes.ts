import palettes from './palette.json';

export const PALETTES = palettes;

export type DrawingProps = { palette: typeof palettes.light };
