import { getTrailingRange, listDates, type LocalDate } from '@daymark/domain';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data';
import {
  Divider,
  formatDateRange,
  formatShortDate,
  formatWeekdayDate,
  ListScreen,
  Row,
  SPACING,
  Stack,
  Text,
  useTheme,
} from '../../ui';
import { EventKey } from './chart/series-key';
import { useEventLabels } from './chart/use-event-labels';
import { formatMetricOnDate, NO_DATA_TEXT, type TrendMetric } from './metrics/trend-metric';
import { useTrendMetrics } from './metrics/use-trend-metrics';
import type { TrendsRoutes } from './routes';
import { getSelectedMetrics } from './trend-selection';

type TableRowProps = { date: LocalDate; metrics: TrendMetric[]; eventLabels?: string[] };

/** At large text sizes the columns become labeled lines. */
function TableRow({ date, metrics, eventLabels = [] }: TableRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const cells = metrics.map((metric) => ({ label: metric.label, valueText: formatMetricOnDate(metric, date) }));
  const spokenTexts = [
    formatWeekdayDate(date),
    ...cells.map(({ label, valueText }) => `${label}, ${valueText}`),
    ...eventLabels,
  ];
  return (
    <Stack accessible aria-label={spokenTexts.join('. ')} gap="xs" style={styles.row}>
      <Row isStackedAtLargeText gap="sm">
        <Text variant="captionStrong" style={!isLargeText && styles.dateCell}>
          {formatShortDate(date)}
        </Text>
        {cells.map(({ label, valueText }) => (
          <Text
            key={label}
            isTabular
            variant={metrics.length > 2 ? 'caption' : 'body'}
            color={valueText === NO_DATA_TEXT ? 'textSecondary' : 'text'}
            style={!isLargeText && styles.valueCell}
          >
            {isLargeText ? `${label}: ${valueText}` : valueText}
          </Text>
        ))}
      </Row>
      {eventLabels.length > 0 && (
        <Row gap="sm">
          <EventKey />
          <Text variant="caption" color="accentText">
            {eventLabels.join(', ')}
          </Text>
        </Row>
      )}
    </Stack>
  );
}

export function TrendTableScreen(): ReactElement {
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { params } = useRoute<RouteProp<TrendsRoutes, 'TrendTable'>>();
  const range = getTrailingRange(useToday(), params.dayCount);
  const metrics = getSelectedMetrics(useTrendMetrics(), params.metricKeys);
  const eventLabelsByDate = useEventLabels(range);
  return (
    <ListScreen
      title="Day by day"
      subtitle={formatDateRange(range)}
      backLabel="Trends"
      onBack={navigation.goBack}
      list={{
        data: listDates(range).reverse(),
        keyExtractor: (date) => date,
        initialNumToRender: 15,
        ItemSeparatorComponent: Divider,
        renderItem: ({ item }) => <TableRow date={item} metrics={metrics} eventLabels={eventLabelsByDate.get(item)} />,
      }}
    >
      {!isLargeText && (
        <Row aria-hidden gap="sm" align="flex-end">
          <Text variant="captionStrong" color="textSecondary" style={styles.dateCell}>
            Date
          </Text>
          {metrics.map(({ key, label }) => (
            <Text key={key} variant="captionStrong" color="textSecondary" style={styles.valueCell}>
              {label}
            </Text>
          ))}
        </Row>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  dateCell: { flex: 2 },
  valueCell: { flex: 3, textAlign: 'right' },
});
