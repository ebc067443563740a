import type { WeeklyReportPayload } from '@daymark/contracts';
import type { LocalDate } from '@daymark/domain';
import type { RecordColumns } from '../../records/record-table';

export type ReportsTables = {
  /** One row per version. Of the rows with one `participantId` and `weekStart`, the highest `sequence` counts. */
  weeklyReports: RecordColumns & WeeklyReportPayload;
  /** `recordedAt` is the report's creation time. */
  providerReports: RecordColumns & { fromDate: LocalDate; toDate: LocalDate };
};
