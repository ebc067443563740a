import type { Signature } from '@daymark/contracts';
import type { SignatureStroke } from '@daymark/domain';
import { renderAsync, Resvg } from '@resvg/resvg-js';
import { openRegularFont } from './fonts';

const INK_COLOR = '#1D1B2E';
const STROKE_WIDTH_POINTS = 2.5;
const PATH_SEGMENT_COUNT = 16;
const FONT_SIZE_POINTS = 40;
const PADDING_POINTS = 8;
const LONG_SIDE_PIXELS = 1200;
const FONT_OPTIONS = { loadSystemFonts: false };

function buildSvg(element: string, viewBox: number[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.join(' ')}">${element}</svg>`;
}

/** Draws the glyphs' outlines, because resvg's own text layout overlaps the letters of Devanagari clusters. */
function buildTextElement(text: string): string {
  const font = openRegularFont();
  const scale = FONT_SIZE_POINTS / font.unitsPerEm;
  const words = text.normalize('NFC').split(/(?= )/);
  let pathData = '';
  let penX = 0;
  // Each word is shaped by the rules of its own script.
  for (const { glyphs, positions } of words.map((word) => font.layout(word))) {
    for (const [index, { xOffset, yOffset, xAdvance }] of positions.entries()) {
      pathData += glyphs[index]!.path.translate(penX + xOffset, yOffset)
        .scale(scale, -scale)
        .toSVG();
      penX += xAdvance;
    }
  }
  return `<path d="${pathData}" fill="${INK_COLOR}"/>`;
}

/** The time to fill one path grows quadratically with its crossings, so a stroke is drawn as many short paths. */
function buildStrokePaths(points: SignatureStroke): string[] {
  return Array.from({ length: Math.ceil(points.length / PATH_SEGMENT_COUNT) }, (_, index) => {
    const pathPoints = points.slice(index * PATH_SEGMENT_COUNT, (index + 1) * PATH_SEGMENT_COUNT + 1);
    // The first point is repeated, so that a single touch draws a dot.
    return `<path d="M${pathPoints[0]}L${pathPoints.join(' ')}"/>`;
  });
}

function buildStrokeElement(strokes: SignatureStroke[]): string {
  return `<g fill="none" stroke="${INK_COLOR}" stroke-width="${STROKE_WIDTH_POINTS}" stroke-linecap="round"
    stroke-linejoin="round">${strokes.flatMap(buildStrokePaths).join('')}</g>`;
}

/** Returns a PNG that is fitted around the ink, so that a signature that touches the pad's edges is not clipped. */
export async function renderSignature(signature: Signature): Promise<Buffer> {
  const inkElement =
    signature.method === 'typed' ? buildTextElement(signature.text) : buildStrokeElement(signature.strokes);
  const bounds = new Resvg(buildSvg(inkElement, [0, 0, 1, 1]), { font: FONT_OPTIONS }).getBBox();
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
