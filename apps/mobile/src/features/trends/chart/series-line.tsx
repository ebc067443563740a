import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { WEEK_DAY_COUNT } from './chart-axes';
import type { Point } from './chart-layout';
import { buildLinePath, getSeriesStyle, listRunEnds } from './series-paths';

/** Beyond this many dates, full-size lines and markers would run together. */
const DENSE_DAY_COUNT = 30;

type SeriesLineProps = {
  points: (Point | null)[];
  seriesIndex: number;
  /** Draws a marker for each date and no line, since nothing lies between a yes and a no. */
  isYesOrNo: boolean;
};

export const SeriesLine = memo(function SeriesLine({ points, seriesIndex, isYesOrNo }: SeriesLineProps): ReactElement {
  const { colors } = useTheme();
  const { color, dashArray, buildMarkerPath } = getSeriesStyle(seriesIndex);
  const isDense = points.length > DENSE_DAY_COUNT;
  const isWeek = points.length === WEEK_DAY_COUNT;
  const markedPoints = isWeek || isYesOrNo ? points.filter((point) => point !== null) : listRunEnds(points);
  const markerRadius = isWeek ? 5 : isDense ? 3 : 4;
  return (
    <G>
      {!isYesOrNo && (
        <Path
          d={buildLinePath(points)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={isDense ? 2 : 3}
          strokeDasharray={dashArray}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <Path d={markedPoints.map((point) => buildMarkerPath(point, markerRadius)).join('')} fill={colors[color]} />
    </G>
  );
});
