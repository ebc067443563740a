import { useCallback } from 'react';
import { useLocalQuery, useToday } from '../../../data';
import { listTrendMetrics } from './list-trend-metrics';
import type { TrendMetric } from './trend-metric';

export function useTrendMetrics(): TrendMetric[] {
  const today = useToday();
  return useLocalQuery(useCallback((store) => listTrendMetrics(store, today), [today]));
}
