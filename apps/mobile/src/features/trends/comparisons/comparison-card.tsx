import { MINIMUM_SHARED_DAY_COUNT, type ReadyCorrelation } from '@daymark/domain';
import type { ReactElement } from 'react';
import { Card, SegmentedProgress, Stack, Text } from '../../../ui';
import type { Comparison } from './comparisons';
import { IntervalScale } from './interval-scale';

function formatCoefficient(value: number): string {
  return value
    .toFixed(2)
    .replace(/^-0\.00$/, '0.00')
    .replace('-', '−');
}

function CorrelationFigures(correlation: ReadyCorrelation): ReactElement {
  const [lowerText, upperText] = correlation.confidenceInterval.map(formatCoefficient);
  return (
    <>
      <IntervalScale {...correlation} />
      <Stack gap="xs">
        <Text variant="captionStrong">
          {`r = ${formatCoefficient(correlation.r)}, ${correlation.sharedDayCount} shared days`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`The band is the likely range (95%), ${lowerText} to ${upperText}. A link does not show that one causes the other.`}
        </Text>
      </Stack>
    </>
  );
}

export function ComparisonCard({
  comparison: { title, sentence, correlation },
}: {
  comparison: Comparison;
}): ReactElement {
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text>{sentence}</Text>
      </Stack>
      {correlation.status === 'ready' && <CorrelationFigures {...correlation} />}
      {correlation.status === 'insufficientData' && (
        <SegmentedProgress
          accessibilityLabel="Shared days"
          value={correlation.sharedDayCount}
          total={MINIMUM_SHARED_DAY_COUNT}
        />
      )}
    </Card>
  );
}
