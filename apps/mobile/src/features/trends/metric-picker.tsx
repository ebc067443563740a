import type { MetricKind } from '@daymark/domain';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ChoiceRow, formatCount, InlineError, Row, SectionHeading, Sheet, SPACING, Text } from '../../ui';
import type { TrendMetric } from './metrics/trend-metric';
import { MAXIMUM_METRIC_COUNT } from './trend-selection';

const GROUPS: { kind: MetricKind; title: string }[] = [
  { kind: 'symptom', title: 'Symptoms' },
  { kind: 'health', title: 'Health data' },
  { kind: 'dailyFactor', title: 'Daily factors' },
  { kind: 'task', title: 'Task scores' },
];

type MetricPickerProps = {
  metrics: TrendMetric[];
  selectedKeys: string[];
  onChange(metricKeys: string[]): void;
  onClose(): void;
};

export function MetricPicker({ metrics, selectedKeys, onChange, onClose }: MetricPickerProps): ReactElement {
  const [refusedKey, setRefusedKey] = useState<string | null>(null);

  function changeKeys(metricKeys: string[]): void {
    const isOverLimit = metricKeys.length > MAXIMUM_METRIC_COUNT;
    setRefusedKey(isOverLimit ? (metricKeys.at(-1) ?? null) : null);
    if (!isOverLimit) onChange(metricKeys);
  }

  function renderMetric({ key, label, values }: TrendMetric): ReactElement {
    const isSelected = selectedKeys.includes(key);
    return (
      <Fragment key={key}>
        <ChoiceRow
          role="checkbox"
          label={label}
          description={values.length > 0 ? `${formatCount(values.length, 'day')} recorded` : 'No recent data'}
          isSelected={isSelected}
          onPress={() =>
            changeKeys(isSelected ? selectedKeys.filter((other) => other !== key) : [...selectedKeys, key])
          }
        />
        {refusedKey === key && <InlineError message={`The chart holds ${MAXIMUM_METRIC_COUNT}. Remove one first.`} />}
      </Fragment>
    );
  }

  return (
    <Sheet
      isVisible
      title="Choose what to chart"
      onClose={onClose}
      footer={
        <>
          <Text variant="captionStrong" color="textSecondary" align="center" style={styles.count}>
            {`${selectedKeys.length} of ${MAXIMUM_METRIC_COUNT} chosen`}
          </Text>
          <Row isStackedAtLargeText>
            <Button variant="secondary" label="Clear" style={styles.button} onPress={() => changeKeys([])} />
            <Button label="Done" style={styles.button} onPress={onClose} />
          </Row>
        </>
      }
    >
      {GROUPS.map(({ kind, title }) => (
        <Fragment key={kind}>
          <SectionHeading isSubtle title={title} />
          {metrics.filter((metric) => metric.kind === kind).map(renderMetric)}
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ count: { paddingTop: SPACING.md }, button: { flexGrow: 1 } });
