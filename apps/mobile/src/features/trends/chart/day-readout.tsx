import type { LocalDate } from '@daymark/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, useTheme } from '../../../ui';
import { formatMetricOnDate, type TrendMetric } from '../metrics/trend-metric';
import { SeriesKey } from './series-key';

/** The legend, with each metric's value on `date`: side by side for up to two metrics, else in rows. */
export function DayReadout({ metrics, date }: { metrics: TrendMetric[]; date: LocalDate }): ReactElement {
  const { isLargeText } = useTheme();
  const isSideBySide = metrics.length <= 2 && !isLargeText;
  const entries = metrics.map((metric, seriesIndex) => {
    const valueText = formatMetricOnDate(metric, date);
    return (
      <Stack
        key={metric.key}
        accessible
        aria-label={`${metric.label}, ${valueText}`}
        gap="xs"
        style={isSideBySide ? styles.column : !isLargeText && styles.row}
      >
        <Row gap="sm" style={styles.label}>
          <SeriesKey seriesIndex={seriesIndex} />
          <Text variant="caption" color="textSecondary">
            {metric.label}
          </Text>
        </Row>
        <Text isTabular variant={isSideBySide ? 'headline' : 'label'} style={styles.value}>
          {valueText}
        </Text>
      </Stack>
    );
  });
  return isSideBySide ? <Row align="stretch">{entries}</Row> : <Stack gap="sm">{entries}</Stack>;
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  value: { flexShrink: 0 },
});
