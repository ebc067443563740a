import { type DateRange, listDates, type LocalDate } from '@daymark/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Table from 'lucide-react-native/icons/table-2';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  formatShortDate,
  formatWeekday,
  formatWeekdayDate,
  IconButton,
  Row,
  SPACING,
  Text,
  useAnnouncement,
} from '../../../ui';
import { formatMetricOnDate, type TrendMetric } from '../metrics/trend-metric';
import { summarizeChart } from './chart-summary';
import { DayReadout } from './day-readout';
import { EventKey } from './series-key';
import { TrendChart } from './trend-chart';
import { useEventLabels } from './use-event-labels';

const NO_BREAK_SPACE = '\u00a0';

type ChartCardProps = { metrics: TrendMetric[]; range: DateRange; onShowTable(): void };

function findLatestDate(metrics: TrendMetric[]): LocalDate | undefined {
  return metrics
    .flatMap(({ values }) => values.at(-1)?.date ?? [])
    .sort()
    .at(-1);
}

/** `range` ends today. The readout starts on the latest date that has a value, and returns to it when `metrics` change. */
export function ChartCard({ metrics, range, onShowTable }: ChartCardProps): ReactElement {
  const dates = useMemo(() => listDates(range), [range]);
  const summary = useMemo(() => summarizeChart(metrics, range), [metrics, range]);
  const eventLabelsByDate = useEventLabels(range);
  const [choice, setChoice] = useState<{ date?: LocalDate; metrics: TrendMetric[] }>();
  const [announcement, setAnnouncement] = useState<string>();
  useAnnouncement(announcement);

  const latestDate = findLatestDate(metrics);
  if (!latestDate || latestDate < range.from) {
    const message = `Nothing was recorded in these ${dates.length} days. Try another range, or add a measure.`;
    return (
      <Card>
        <EmptyState illustration="emptyTrends" title="No data in this range" message={message} />
      </Card>
    );
  }

  const chosenDate = choice?.metrics === metrics ? choice.date : undefined;
  const selectedDate = chosenDate && dates.includes(chosenDate) ? chosenDate : latestDate;
  const selectedIndex = dates.indexOf(selectedDate);
  const weekdayText = selectedDate === range.to ? 'Today' : formatWeekday(selectedDate).slice(0, 3);

  function stepDay(offset: number): void {
    const date = dates[selectedIndex + offset];
    if (!date) return;
    const valueTexts = metrics.map((metric) => `${metric.label}, ${formatMetricOnDate(metric, date)}`);
    setChoice({ date, metrics });
    setAnnouncement([formatWeekdayDate(date), ...valueTexts, ...(eventLabelsByDate.get(date) ?? [])].join('. '));
  }

  return (
    <Card style={styles.card}>
      {/* It never wraps, so that the buttons stay in one position whatever the length of the date. */}
      <Row isStackedAtLargeText justify="space-between" gap="xs">
        <Text variant="label">{`${weekdayText}, ${formatShortDate(selectedDate).replace(' ', NO_BREAK_SPACE)}`}</Text>
        <Row style={styles.buttons}>
          <IconButton icon={Table} accessibilityLabel="Show as a table" onPress={onShowTable} />
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Previous day"
            isDisabled={selectedDate === range.from}
            onPress={() => stepDay(-1)}
          />
          <IconButton
            icon={ChevronRight}
            accessibilityLabel="Next day"
            isDisabled={selectedDate === range.to}
            onPress={() => stepDay(1)}
          />
        </Row>
      </Row>
      <DayReadout metrics={metrics} date={selectedDate} />
      <TrendChart
        metrics={metrics}
        dates={dates}
        eventDates={[...eventLabelsByDate.keys()]}
        selectedIndex={selectedIndex}
        accessibilityLabel={summary}
        onSelectIndex={(index) => setChoice({ date: dates[index], metrics })}
      />
      {eventLabelsByDate.size > 0 && (
        <Row gap="sm">
          <EventKey />
          {eventLabelsByDate.has(selectedDate) ? (
            <Text variant="captionStrong">{eventLabelsByDate.get(selectedDate)?.join(', ')}</Text>
          ) : (
            <Text variant="caption" color="textSecondary">
              Events that you logged
            </Text>
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg, gap: SPACING.sm },
  buttons: { gap: 0, marginRight: -SPACING.md },
});
