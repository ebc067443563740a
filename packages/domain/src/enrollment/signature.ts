export type SignatureStroke = [x: number, y: number][];

type Signature = { method: 'drawn'; strokes: SignatureStroke[] } | { method: 'typed'; text: string };

/** A stroke that stays within this distance of its start is an accidental touch. */
const MINIMUM_STROKE_EXTENT_POINTS = 8;

function isMark(stroke: SignatureStroke): boolean {
  const [startX, startY] = stroke[0] ?? [0, 0];
  return stroke.some(([x, y]) => Math.hypot(x - startX, y - startY) >= MINIMUM_STROKE_EXTENT_POINTS);
}

export function isSignatureBlank(signature: Signature): boolean {
  return signature.method === 'typed' ? !/\p{L}/u.test(signature.text) : !signature.strokes.some(isMark);
}
