import { type ReactElement, useMemo } from 'react';
import { useTrendMetrics } from '../metrics/use-trend-metrics';
import { describeInsights } from './describe-insights';
import { InsightSummary } from './insight-summary';

/** The strongest insight, for Home. It renders nothing until there is one. */
export function InsightCard(): ReactElement | null {
  const metrics = useTrendMetrics();
  const [insight] = useMemo(() => describeInsights(metrics), [metrics]);
  return insight ? <InsightSummary insight={insight} eyebrow="A pattern in your days" /> : null;
}
