import type { Signature } from '@daymark/contracts';
import type { SignatureStroke } from '@daymark/domain';
import { renderAsync, Resvg, type BBox } from '@resvg/resvg-js';
import { html } from 'hono/html';
import { FONT_PATHS } from './fonts';

const INK_COLOR = '#1D1B2E';
const STROKE_WIDTH_POINTS = 2.5;
const WORD_GAP_POINTS = 12;
const PADDING_POINTS = 8;
const LONG_SIDE_PIXELS = 1200;
const FONT_OPTIONS = { loadSystemFonts: false, fontFiles: [FONT_PATHS.regular] };

function buildSvg(element: string, viewBox: number[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">${element}</svg>`;
}

function measureElement(element: string): BBox | undefined {
  return new Resvg(buildSvg(element, [0, 0, 1, 1]), { font: FONT_OPTIONS }).getBBox();
}

/** resvg shapes a text element by the rules of its first script, so each word is an element of its own. */
function buildTextElement(text: string): string {
  let wordElements = '';
  let nextX = 0;
  for (const word of text.normalize('NFC').split(/\s+/)) {
    const element = String(html`<text x="${nextX}" font-family="Noto Sans" font-size="40">${word}</text>`);
    const bounds = measureElement(element);
    if (!bounds) continue;
    wordElements += element;
    nextX = bounds.x + bounds.width + WORD_GAP_POINTS;
  }
  return `<g transform="skewX(-10)" fill="${INK_COLOR}">${wordElements}</g>`;
}

function buildStrokeElement(strokes: SignatureStroke[]): string {
  // Each stroke repeats its first point, so that a single touch draws a dot.
  const pathData = strokes.map((points) => `M${points[0]}L${points.join(' ')}`).join('');
  return `<path d="${pathData}" fill="none" stroke="${INK_COLOR}" stroke-width="${STROKE_WIDTH_POINTS}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Returns a PNG that is fitted around the ink, so that a signature that touches the pad's edges is not clipped. */
export async function renderSignature(signature: Signature): Promise<Buffer> {
  const inkElement =
    signature.method === 'typed' ? buildTextElement(signature.text) : buildStrokeElement(signature.strokes);
  const bounds = measureElement(inkElement);
  if (!bounds) throw new Error('signature has no visible ink');
  const width = bounds.width + 2 * PADDING_POINTS;
  const height = bounds.height + 2 * PADDING_POINTS;
  const viewBox = [bounds.x - PADDING_POINTS, bounds.y - PADDING_POINTS, width, height];
  const image = await renderAsync(buildSvg(inkElement, viewBox), {
    font: FONT_OPTIONS,
    background: 'white',
    fitTo: { mode: width >= height ? 'width' : 'height', value: LONG_SIDE_PIXELS },
  });
  return image.asPng();
}
