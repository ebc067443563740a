import { INSIGHT_DAY_COUNT } from '@daymark/domain';
import { type ReactElement, useMemo } from 'react';
import { Card, SectionHeading, Stack, Text } from '../../../ui';
import type { TrendMetric } from '../metrics/trend-metric';
import { describeInsights } from './describe-insights';
import { InsightSummary } from './insight-summary';

const SHOWN_INSIGHT_COUNT = 3;

export function InsightSection({ metrics }: { metrics: TrendMetric[] }): ReactElement {
  const insights = useMemo(() => describeInsights(metrics).slice(0, SHOWN_INSIGHT_COUNT), [metrics]);
  return (
    <>
      <SectionHeading title={`Patterns in your last ${INSIGHT_DAY_COUNT} days`} />
      {insights.map((insight) => (
        <InsightSummary key={`${insight.symptom.key}/${insight.metric.key}`} insight={insight} />
      ))}
      {insights.length === 0 && (
        <Card>
          <Stack gap="xs">
            <Text variant="label">No clear patterns yet</Text>
            <Text color="textSecondary">
              We check each symptom against your daily factors, health data and tasks, and show a pattern only when it
              is unlikely to be chance. That usually takes a month or more of entries.
            </Text>
          </Stack>
        </Card>
      )}
    </>
  );
}
