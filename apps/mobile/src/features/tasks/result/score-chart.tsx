import type { TaskBaseline } from '@daymark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { formatShortDate, RADII, Row, SPACING, Text, useTheme } from '../../../ui';

const HEIGHT = 72;
const VERTICAL_MARGIN = 12;
const BAND_PADDING = 7;
const HORIZONTAL_MARGIN_PERCENT = 6;

type ScoreChartProps = { baseline: TaskBaseline; value: number };

/** Draws `value` after the earlier results, over their usual range. The text beside it gives the same facts. */
export function ScoreChart({ baseline: { values, usualRange }, value }: ScoreChartProps): ReactElement | null {
  const { colors } = useTheme();
  const [firstValue] = values;
  if (!firstValue) return null;

  const numbers = [...values.map((dailyValue) => dailyValue.value), value];
  const [minimum, maximum] = [Math.min(...numbers), Math.max(...numbers)];
  // The scale spans at least a fifth of the score, so that a small change looks small.
  const span = Math.max(maximum - minimum, maximum / 5, 1);
  const getY = (score: number): number =>
    HEIGHT / 2 - ((score - (minimum + maximum) / 2) / span) * (HEIGHT - 2 * VERTICAL_MARGIN);
  const points = numbers.map((score, index) => ({
    x: `${HORIZONTAL_MARGIN_PERCENT + (index / values.length) * (100 - 2 * HORIZONTAL_MARGIN_PERCENT)}%`,
    y: getY(score),
  }));

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        {usualRange && (
          <Rect
            y={getY(usualRange.maximum) - BAND_PADDING}
            width="100%"
            height={getY(usualRange.minimum) - getY(usualRange.maximum) + 2 * BAND_PADDING}
            rx={RADII.tag}
            fill={colors.primaryContainer}
          />
        )}
        {points.slice(1).map(({ x, y }, index) => (
          <Line
            key={x}
            x1={points[index]?.x}
            y1={points[index]?.y}
            x2={x}
            y2={y}
            stroke={colors.series1}
            strokeWidth={3}
          />
        ))}
        {points.map(({ x, y }, index) =>
          index < values.length ? (
            <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.series1} />
          ) : (
            <Circle key={x} cx={x} cy={y} r={8} fill={colors.accent} stroke={colors.series1} strokeWidth={3} />
          ),
        )}
      </Svg>
      <Row justify="space-between" style={styles.axis}>
        <Text variant="axis" color="textSecondary">
          {formatShortDate(firstValue.date)}
        </Text>
        <Text variant="axisStrong">Today</Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ axis: { marginTop: SPACING.xs } });
