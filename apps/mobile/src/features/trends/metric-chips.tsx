import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Chip, Row } from '../../ui';
import { SeriesKey } from './chart/series-key';
import { MetricPicker } from './metric-picker';
import type { TrendMetric } from './metrics/trend-metric';
import { MAXIMUM_METRIC_COUNT } from './trend-selection';

type MetricChipsProps = {
  metrics: TrendMetric[];
  selectedMetrics: TrendMetric[];
  onChange(metricKeys: string[]): void;
};

/** Every chip opens the picker, so that a stray touch removes nothing. */
export function MetricChips({ metrics, selectedMetrics, onChange }: MetricChipsProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <Row isWrapping gap="sm">
      {selectedMetrics.map(({ key, label }, seriesIndex) => (
        <Chip
          key={key}
          isSelected
          label={label}
          accessibilityLabel={`${label}, change measures`}
          leading={<SeriesKey seriesIndex={seriesIndex} />}
          onPress={openPicker}
        />
      ))}
      {selectedMetrics.length < MAXIMUM_METRIC_COUNT && (
        <Chip icon={Plus} label="Add" accessibilityLabel="Add a measure" onPress={openPicker} />
      )}
      {isPickerOpen && (
        <MetricPicker
          metrics={metrics}
          selectedKeys={selectedMetrics.map(({ key }) => key)}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
