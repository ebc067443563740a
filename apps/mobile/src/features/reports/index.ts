export type { ReportRoutes } from './routes';
export const reportScreens = {};
export function LatestReportCard(): null {
  return null;
}
export function useWeeklyReportGeneration(): void {}
