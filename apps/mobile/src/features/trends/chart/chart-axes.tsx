import type { LocalDate } from '@daymark/domain';
import type { ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';
import { formatShortDate, formatWeekdayInitial, getTypeStyle, useTheme } from '../../../ui';
import { type AxisLayout, getColumnCenter, MAXIMUM_NUMERIC_AXIS_COUNT, type PlotArea } from './chart-layout';

export const WEEK_DAY_COUNT = 7;
export const LABEL_GAP = 8;

const GRID_FRACTIONS = [0, 0.5, 1];

type Label = { text: string; x: number; y: number; anchor: 'start' | 'middle' | 'end' };

function listValueLabels(axes: AxisLayout[], area: PlotArea, fontSize: number): Label[] {
  if (axes.length > MAXIMUM_NUMERIC_AXIS_COUNT) {
    return [
      { text: 'Higher', x: area.left, y: area.top - 2 * LABEL_GAP, anchor: 'start' },
      { text: 'Lower', x: area.left, y: area.top + area.height + LABEL_GAP + fontSize * 0.75, anchor: 'start' },
    ];
  }
  return axes.flatMap(({ tickLabels }, axisIndex) =>
    tickLabels.map((text, tickIndex) => ({
      text,
      x: axisIndex === 0 ? area.left - LABEL_GAP : area.left + area.width + LABEL_GAP,
      y: area.top + (area.height * tickIndex) / 2 + fontSize * 0.35,
      anchor: axisIndex === 0 ? 'end' : 'start',
    })),
  );
}

function listDateLabels(dates: LocalDate[], area: PlotArea, { y, fontSize }: { y: number; fontSize: number }): Label[] {
  if (dates.length === WEEK_DAY_COUNT) {
    return dates.map((date, index) => ({
      text: formatWeekdayInitial(date),
      x: getColumnCenter(area, index),
      y,
      anchor: 'middle',
    }));
  }
  const middleIndex = Math.floor(dates.length / 2);
  const labels: Label[] = [
    { text: formatShortDate(dates[0]!), x: area.left, y, anchor: 'start' },
    { text: formatShortDate(dates.at(-1)!), x: area.left + area.width, y, anchor: 'end' },
    { text: formatShortDate(dates[middleIndex]!), x: getColumnCenter(area, middleIndex), y, anchor: 'middle' },
  ];
  // A date label is about 3.3 em wide, so three need 12 em.
  return area.width >= 12 * fontSize ? labels : labels.slice(0, 2);
}

type ChartAxesProps = { axes: AxisLayout[]; dates: LocalDate[]; area: PlotArea; dateBaseline: number };

export function ChartAxes({ axes, dates, area, dateBaseline }: ChartAxesProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const { fontFamily, fontSize } = getTypeStyle('axis', fontScale);
  const labels = [
    ...listValueLabels(axes, area, fontSize),
    ...listDateLabels(dates, area, { y: dateBaseline, fontSize }),
  ];
  return (
    <G>
      {GRID_FRACTIONS.map((fraction) => {
        const y = area.top + fraction * area.height;
        return <Line key={fraction} x1={area.left} x2={area.left + area.width} y1={y} y2={y} stroke={colors.divider} />;
      })}
      {labels.map(({ text, x, y, anchor }, index) => (
        <SvgText
          key={index}
          x={x}
          y={y}
          textAnchor={anchor}
          fill={colors.textSecondary}
          fontFamily={fontFamily}
          fontSize={fontSize}
        >
          {text}
        </SvgText>
      ))}
    </G>
  );
}
