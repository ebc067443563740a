import { line } from 'd3-shape';
import type { ColorName } from '../../../ui/theme/colors';
import type { Point } from './chart-layout';

export type SeriesStyle = {
  color: ColorName;
  dashArray?: string;
  buildMarkerPath(center: Point, radius: number): string;
};

const SERIES_STYLES: SeriesStyle[] = [
  {
    color: 'series1',
    buildMarkerPath: ({ x, y }, radius) =>
      `M${x - radius},${y}a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0Z`,
  },
  {
    color: 'series2',
    dashArray: '4 6',
    buildMarkerPath: ({ x, y }, radius) => `M${x - radius},${y - radius}h${2 * radius}v${2 * radius}h${-2 * radius}Z`,
  },
  {
    color: 'series3',
    dashArray: '0.1 5.5',
    buildMarkerPath: ({ x, y }, radius) =>
      `M${x},${y - 1.3 * radius}l${1.25 * radius},${2.2 * radius}h${-2.5 * radius}Z`,
  },
];

/** Each series has its own dash and marker, so that none depends on color. */
export function getSeriesStyle(seriesIndex: number): SeriesStyle {
  return SERIES_STYLES[seriesIndex % SERIES_STYLES.length]!;
}

export function buildDiamondPath({ x, y }: Point, radius: number): string {
  return `M${x},${y - radius}l${radius},${radius}l${-radius},${radius}l${-radius},${-radius}Z`;
}

const generateLine = line<Point | null>()
  .defined((point) => point !== null)
  .x((point) => point!.x)
  .y((point) => point!.y)
  .digits(1);

/** Returns straight segments between consecutive dates only. */
export function buildLinePath(points: (Point | null)[]): string {
  return generateLine(points) ?? '';
}

/** Returns the points that start or end a run of dates, which include those that no segment would show. */
export function listRunEnds(points: (Point | null)[]): Point[] {
  return points.filter((point, index): point is Point => point !== null && (!points[index - 1] || !points[index + 1]));
}
