import { TrendTableScreen } from './trend-table-screen';

export { InsightCard } from './insights/insight-card';
export type { TrendsRoutes } from './routes';
export { TrendsScreen } from './trends-screen';

export const trendsScreens = { TrendTable: { component: TrendTableScreen } };
