import { MAXIMUM_SLIDER_VALUE } from '../survey';

export const HIGH_SCORE_THRESHOLD = 7;
export const SPARKLINE_WIDTH = 1000;
export const SPARKLINE_HEIGHT = 100;

/** SVG path data in a `SPARKLINE_WIDTH` by `SPARKLINE_HEIGHT` view box. */
export type Sparkline = { linePath: string; areaPath: string };

/** Returns the horizontal center of a day as a fraction of the chart's width. */
export function getDayPosition(dayIndex: number, dayCount: number): number {
  return (dayIndex + 0.5) / dayCount;
}

function getSparklineY(value: number, maximum: number): number {
  return Math.round(SPARKLINE_HEIGHT * (1 - value / maximum));
}

/** The horizontal line at `HIGH_SCORE_THRESHOLD` on a symptom's chart. */
export const HIGH_SCORE_PATH = `M0 ${getSparklineY(HIGH_SCORE_THRESHOLD, MAXIMUM_SLIDER_VALUE)}H${SPARKLINE_WIDTH}`;

/** Returns a vertical line at each position. The lines overshoot the view box, to join those of adjacent charts. */
export function buildMarkerPath(markers: { position: number }[]): string {
  return markers.map(({ position }) => `M${Math.round(position * SPARKLINE_WIDTH)} -15V115`).join('');
}

/** `values` has one entry per day. A null entry breaks the line, and a value between two gaps is drawn as a dot. */
export function buildSparkline(values: (number | null)[], maximum: number): Sparkline {
  const sparkline = { linePath: '', areaPath: '' };
  values.forEach((value, index) => {
    if (value === null) return;
    const x = Math.round(SPARKLINE_WIDTH * getDayPosition(index, values.length));
    const point = `${x} ${getSparklineY(value, maximum)}`;
    const isSegmentStart = (values[index - 1] ?? null) === null;
    const isSegmentEnd = (values[index + 1] ?? null) === null;
    sparkline.linePath += isSegmentStart ? `M${point}h0.1` : `L${point}`;
    sparkline.areaPath += `${isSegmentStart ? `M${x} ${SPARKLINE_HEIGHT}` : ''}L${point}`;
    if (isSegmentEnd) sparkline.areaPath += `V${SPARKLINE_HEIGHT}Z`;
  });
  return sparkline;
}
