import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTrendMetrics } from '../metrics/use-trend-metrics';
import { describeInsights } from './describe-insights';
import { InsightSummary } from './insight-summary';

/** The strongest insight, for Home. It renders nothing until there is one. */
export function InsightCard(): ReactElement | null {
  // The search is Home's slowest computation, so it runs after the rest of Home has drawn.
  const metrics = useDeferredValue(useTrendMetrics(), []);
  const [insight] = useMemo(() => describeInsights(metrics), [metrics]);
  return insight ? <InsightSummary insight={insight} eyebrow="A pattern in your days" /> : null;
}
