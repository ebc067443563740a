import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create as createFont, type Font } from 'fontkit';

const moduleLoader = createRequire(import.meta.url);

/** pdfkit's built-in fonts drop letters outside Latin-1 without an error. */
export const FONT_PATHS = {
  regular: moduleLoader.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  semiBold: moduleLoader.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf'),
};

export function openRegularFont(): Font {
  return createFont(readFileSync(FONT_PATHS.regular)) as Font;
}
