import sharp from 'sharp';
import type { Screenshot } from './capture';
import { DEFAULT_VARIANT } from './variants';

/** The scenario file whose screens become the README's strip, not contact sheets. */
export const STRIP_FEATURE = 'readme';
export const STRIP_PIXEL_RATIO = 2;

const SCREEN_WIDTH = DEFAULT_VARIANT.width * STRIP_PIXEL_RATIO;
const SCREEN_HEIGHT = DEFAULT_VARIANT.height * STRIP_PIXEL_RATIO;
const GAP = 28 * STRIP_PIXEL_RATIO;
const CORNER_RADIUS = 44 * STRIP_PIXEL_RATIO;
const BACKGROUND_COLOR = '#d8d5e0';

const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
);

function roundCorners(filePath: string): Promise<Buffer> {
  return sharp(filePath)
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
}

/** Writes `screenshots` side by side. A palette keeps the PNG small enough to commit. */
export async function writeStrip(screenshots: Screenshot[], stripPath: string): Promise<void> {
  const images = await Promise.all(screenshots.map(({ filePath }) => roundCorners(filePath)));
  const width = GAP + images.length * (SCREEN_WIDTH + GAP);
  await sharp({ create: { width, height: SCREEN_HEIGHT + 2 * GAP, channels: 3, background: BACKGROUND_COLOR } })
    .composite(images.map((input, index) => ({ input, top: GAP, left: GAP + index * (SCREEN_WIDTH + GAP) })))
    .png({ palette: true, dither: 0 })
    .toFile(stripPath);
  console.log(stripPath);
}
