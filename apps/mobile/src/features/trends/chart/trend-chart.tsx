import type { LocalDate } from '@daymark/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { getTypeStyle, useHorizontalDrag, useTheme } from '../../../ui';
import type { TrendMetric } from '../metrics/trend-metric';
import { ChartAxes, LABEL_GAP } from './chart-axes';
import {
  type AxisLayout,
  buildChartData,
  getColumnCenter,
  MAXIMUM_NUMERIC_AXIS_COUNT,
  type PlotArea,
  projectSeries,
} from './chart-layout';
import { SeriesLine } from './series-line';
import { buildDiamondPath, getSeriesStyle } from './series-paths';

const PLOT_HEIGHT = 160;
/** Above the plot, for event markers. */
const TOP_MARGIN = 22;
const EDGE_MARGIN = 6;
const CURSOR_WIDTH = 14;
/** The average width of an axis label's character, in em. */
const CHARACTER_WIDTH = 0.62;

function getAxisWidth(axis: AxisLayout | undefined, fontSize: number): number {
  if (!axis) return EDGE_MARGIN;
  return Math.max(0, ...axis.tickLabels.map(({ length }) => length)) * CHARACTER_WIDTH * fontSize + LABEL_GAP;
}

type TrendChartProps = {
  metrics: TrendMetric[];
  dates: LocalDate[];
  eventDates: LocalDate[];
  selectedIndex: number;
  accessibilityLabel: string;
  onSelectIndex(index: number): void;
};

export function TrendChart({
  metrics,
  dates,
  eventDates,
  selectedIndex,
  accessibilityLabel,
  onSelectIndex,
}: TrendChartProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { fontSize, lineHeight } = getTypeStyle('axis', fontScale);
  const [width, setWidth] = useState(0);
  const { axes, series } = useMemo(() => buildChartData(metrics, dates), [metrics, dates]);

  // "Higher" and "Lower" take a line each, where numeric axes take the sides.
  const isNumeric = axes.length <= MAXIMUM_NUMERIC_AXIS_COUNT;
  const wordHeight = isNumeric ? 0 : lineHeight;
  const area = useMemo((): PlotArea => {
    const [left = 0, right = 0] = [0, 1].map((index) => getAxisWidth(isNumeric ? axes[index] : undefined, fontSize));
    return {
      left,
      top: TOP_MARGIN + wordHeight,
      width: width - left - right,
      height: PLOT_HEIGHT,
      columnCount: dates.length,
    };
  }, [axes, dates.length, fontSize, isNumeric, width, wordHeight]);
  const seriesPoints = useMemo(() => series.map((values) => projectSeries(values, area)), [series, area]);
  const height = area.top + area.height + wordHeight + 1.5 * LABEL_GAP + lineHeight;

  const selectFraction = (fraction: number): void =>
    onSelectIndex(Math.max(0, Math.min(dates.length - 1, Math.floor(fraction * dates.length))));
  const dragProps = useHorizontalDrag(selectFraction);
  const eventCenters = eventDates.map((date) => ({ x: getColumnCenter(area, dates.indexOf(date)), y: area.top - 9 }));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {area.width > 0 && (
        <>
          <Svg width={width} height={height}>
            <Rect
              x={getColumnCenter(area, selectedIndex) - CURSOR_WIDTH / 2}
              y={area.top - CURSOR_WIDTH / 2}
              width={CURSOR_WIDTH}
              height={area.height + CURSOR_WIDTH}
              rx={CURSOR_WIDTH / 2}
              fill={colors.primaryContainer}
            />
            <ChartAxes axes={axes} dates={dates} area={area} dateBaseline={height - 0.3 * fontSize} />
            <Path
              d={eventCenters.map(({ x, y }) => `M${x},${y}V${area.top + area.height}`).join('')}
              stroke={colors.border}
            />
            <Path d={eventCenters.map((center) => buildDiamondPath(center, 6)).join('')} fill={colors.accentText} />
            {seriesPoints
              .map((points, index) => (
                <SeriesLine
                  key={index}
                  points={points}
                  seriesIndex={index}
                  isYesOrNo={metrics[index]?.kind === 'dailyFactor'}
                />
              ))
              .reverse()}
            {seriesPoints.map((points, index) => {
              const { color, buildMarkerPath } = getSeriesStyle(index);
              const point = points[selectedIndex];
              return (
                point && (
                  <Path
                    key={index}
                    d={buildMarkerPath(point, 6.5)}
                    fill={colors[color]}
                    stroke={colors.surface}
                    strokeWidth={1.5}
                  />
                )
              );
            })}
          </Svg>
          <View {...dragProps} aria-hidden style={[styles.touchArea, { left: area.left, width: area.width }]}>
            <Pressable
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPressIn={({ nativeEvent }) => selectFraction(nativeEvent.locationX / area.width)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ touchArea: { position: 'absolute', top: 0, bottom: 0 } });
