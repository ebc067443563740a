import type { LocalDate } from '@daymark/domain';
import type { ProviderReportOptions } from './provider/load-provider-report';

export type ReportRoutes = {
  Reports: undefined;
  WeeklyReport: { weekStart: LocalDate };
  ProviderReport: undefined;
  ProviderReportPreview: ProviderReportOptions;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ReportRoutes {}
  }
}
