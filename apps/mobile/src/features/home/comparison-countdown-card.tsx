import { MINIMUM_SHARED_DAY_COUNT } from '@daymark/domain';
import type { ReactElement } from 'react';
import { Card, formatCount, SegmentedProgress, Stack, Text } from '../../ui';

export function ComparisonCountdownCard({ surveyCount }: { surveyCount: number }): ReactElement | null {
  const remainingDayCount = MINIMUM_SHARED_DAY_COUNT - surveyCount;
  if (surveyCount === 0 || remainingDayCount <= 0) return null;
  return (
    <Card>
      <Stack gap="xs">
        <Text role="heading" variant="label">
          {formatCount(remainingDayCount, 'more day')} until your first comparison
        </Text>
        <Text variant="caption" color="textSecondary">
          Trends needs {MINIMUM_SHARED_DAY_COUNT} days of answers to show what moves together. Gaps are fine.
        </Text>
      </Stack>
      <SegmentedProgress
        accessibilityLabel={`${surveyCount} of ${MINIMUM_SHARED_DAY_COUNT} days answered`}
        value={surveyCount}
        total={MINIMUM_SHARED_DAY_COUNT}
      />
    </Card>
  );
}
