import { ProviderReportPreviewScreen } from './provider/provider-report-preview-screen';
import { ProviderReportScreen } from './provider/provider-report-screen';
import { ReportsScreen } from './reports-screen';
import { WeeklyReportScreen } from './weekly/weekly-report-screen';

export type { ReportRoutes } from './routes';
export { useWeeklyReportGeneration } from './weekly/use-weekly-report-generation';
export { LatestReportCard } from './weekly/weekly-report-row';

export const reportScreens = {
  Reports: { component: ReportsScreen },
  WeeklyReport: { component: WeeklyReportScreen },
  ProviderReport: { component: ProviderReportScreen },
  ProviderReportPreview: { component: ProviderReportPreviewScreen },
};
