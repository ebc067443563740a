import type { RangeDayCount } from './trend-selection';

export type TrendsRoutes = {
  TrendTable: { metricKeys: string[]; dayCount: RangeDayCount };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends TrendsRoutes {}
  }
}
