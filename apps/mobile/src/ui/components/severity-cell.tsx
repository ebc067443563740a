import { MAXIMUM_SLIDER_VALUE, type LocalDate } from '@daymark/domain';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatWeekday, formatWeekdayInitial } from '../formatters';
import { getSeverityColors } from '../theme/colors';
import { createStyleHook, useTheme } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Text } from './text';

/** Seven cells fit a 320-point screen up to this scale. */
const CELL_MAXIMUM_SCALE = 1.3;

type SeverityCellProps = { score: number | null; maximumScale?: number; style?: StyleProp<ViewStyle> };

/** A score from 0 to 10 on its color. A null score is a dash, never 0. */
export function SeverityCell({ score, maximumScale, style }: SeverityCellProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { fill, outline, numeral } =
    score === null
      ? { fill: colors.surface, outline: colors.border, numeral: colors.textSecondary }
      : getSeverityColors(colorScheme, score);
  return (
    <View style={[styles.cell, { backgroundColor: fill, borderColor: outline }, style]}>
      <Text variant="label" isTabular maximumScale={maximumScale} style={{ color: numeral }}>
        {score ?? '–'}
      </Text>
    </View>
  );
}

/** A score from 0 to 10 as a length, beside its numeral. At large text sizes it leaves its room to the text. */
export function SeverityBar({ score }: { score: number }): ReactElement | null {
  const styles = useStyles();
  const { colorScheme, isLargeText } = useTheme();
  if (isLargeText) return null;
  const width = `${(100 * score) / MAXIMUM_SLIDER_VALUE}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width, backgroundColor: getSeverityColors(colorScheme, score).fill }]} />
    </View>
  );
}

export type WeekDay = { date: LocalDate; score: number | null };

type WeekRowProps = {
  /** What the scores measure, such as "Fatigue". Screen readers hear it before the days. */
  accessibilityLabel: string;
  days: WeekDay[];
  /** Marks this date, and draws the dates after it as blank. */
  today?: LocalDate;
  /** The dates before it, such as those before joining, are blank too: they were not missed. */
  firstDate?: LocalDate | null;
};

function describeDay({ date, score }: WeekDay): string {
  return `${formatWeekday(date)} ${score ?? 'no answer'}`;
}

function DayCell({
  score,
  isToday,
  isBlank,
}: {
  score: number | null;
  isToday: boolean;
  isBlank: boolean;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  if (isBlank) return <View style={[styles.cell, styles.dayCell, styles.blankCell]} />;
  if (score !== null || !isToday)
    return <SeverityCell score={score} maximumScale={CELL_MAXIMUM_SCALE} style={styles.dayCell} />;
  return (
    <View style={[styles.cell, styles.dayCell, styles.todayCell]}>
      <Svg width={24} height={16} viewBox="0 0 24 16">
        <Path d="M3 11a9 9 0 0 1 18 0z" fill={colors.accent} />
        <Path d="M1 14.5h22" stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

/** The row of seven day cells. */
export function WeekRow({ accessibilityLabel, days, today, firstDate }: WeekRowProps): ReactElement {
  const styles = useStyles();
  const shownDays = days.filter(
    ({ date, score }) => score !== null || (date >= (firstDate ?? date) && date <= (today ?? date)),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${accessibilityLabel}: ${shownDays.map(describeDay).join(', ')}`}
      style={styles.week}
    >
      {days.map((day) => (
        <View key={day.date} style={styles.day}>
          <DayCell score={day.score} isToday={day.date === today} isBlank={!shownDays.includes(day)} />
          <Text
            variant={day.date === today ? 'captionStrong' : 'caption'}
            color={day.date === today ? 'primary' : 'textSecondary'}
            align="center"
            maximumScale={CELL_MAXIMUM_SCALE}
          >
            {formatWeekdayInitial(day.date)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  cell: {
    minWidth: 36 * fontScale,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.cell,
  },
  track: { width: '26%', height: SPACING.sm, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: '100%', borderRadius: RADII.pill },
  week: { flexDirection: 'row', gap: SPACING.xs },
  day: { flex: 1, gap: SPACING.xs },
  dayCell: { width: '100%', minWidth: 0, minHeight: 34, aspectRatio: 1 },
  blankCell: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  todayCell: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
