import { getTrailingRange, listDates, type LocalDate } from '@daymark/domain';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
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

/** At a text scale of 1. The first includes the screen margins. */
const DATE_COLUMN_WIDTH = 85;
const VALUE_COLUMN_WIDTH = 95;

type TableRowProps = { date: LocalDate; metrics: TrendMetric[]; hasColumns: boolean; eventLabels?: string[] };

/** Without `hasColumns`, each value is a labeled line. */
function TableRow({ date, metrics, hasColumns, eventLabels = [] }: TableRowProps): ReactElement {
  const cells = metrics.map((metric) => ({ label: metric.label, valueText: formatMetricOnDate(metric, date) }));
  const spokenTexts = [
    formatWeekdayDate(date),
    ...cells.map(({ label, valueText }) => `${label}, ${valueText}`),
    ...eventLabels,
  ];
  return (
    <Stack accessible aria-label={spokenTexts.join('. ')} gap="xs" style={styles.row}>
      <Stack gap="xs" style={hasColumns && styles.columns}>
        <Text variant="captionStrong" style={hasColumns && styles.dateCell}>
          {formatShortDate(date)}
        </Text>
        {cells.map(({ label, valueText }) => (
          <Text
            key={label}
            isTabular
            variant={metrics.length > 2 ? 'caption' : 'body'}
            color={valueText === NO_DATA_TEXT ? 'textSecondary' : 'text'}
            style={hasColumns && styles.valueCell}
          >
            {hasColumns ? valueText : `${label}: ${valueText}`}
          </Text>
        ))}
      </Stack>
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
  const { fontScale } = useTheme();
  const { width } = useWindowDimensions();
  const { params } = useRoute<RouteProp<TrendsRoutes, 'TrendTable'>>();
  const range = getTrailingRange(useToday(), params.dayCount);
  const metrics = getSelectedMetrics(useTrendMetrics(), params.metricKeys);
  const hasColumns = width >= (DATE_COLUMN_WIDTH + VALUE_COLUMN_WIDTH * metrics.length) * fontScale;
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
        renderItem: ({ item }) => (
          <TableRow date={item} metrics={metrics} hasColumns={hasColumns} eventLabels={eventLabelsByDate.get(item)} />
        ),
      }}
    >
      {hasColumns && (
        <Row aria-hidden gap="xs" align="flex-end">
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
  columns: { flexDirection: 'row', alignItems: 'center' },
  dateCell: { flex: 2 },
  valueCell: { flex: 3, textAlign: 'right' },
});
