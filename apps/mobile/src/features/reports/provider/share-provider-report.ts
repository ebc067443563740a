import { renderProviderReportHtml, REPORT_MARGIN_POINTS, type DateRange, type ProviderReport } from '@daymark/domain';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { isCollectionPaused, saveRecord, type AccountStore } from '../../../data';
import type { Platform } from '../../../platform/ports/platform';

export type ReportFormat = 'pdf' | 'png';

const MIME_TYPES: Record<ReportFormat, string> = { pdf: 'application/pdf', png: 'image/png' };

type ShareRequest = {
  format: ReportFormat;
  range: DateRange;
  report: ProviderReport;
  imageRef: RefObject<View | null>;
};

export async function shareProviderReport(
  { printer, viewCapture, files }: Platform,
  store: AccountStore,
  { format, range: { from, to }, report, imageRef }: ShareRequest,
): Promise<void> {
  const temporaryUri =
    format === 'pdf'
      ? await printer.printToPdf(renderProviderReportHtml(report), REPORT_MARGIN_POINTS)
      : await viewCapture.capturePng(imageRef);
  const uri = await files.moveFile(temporaryUri, `daymark-report-${from}-to-${to}.${format}`);
  if (!isCollectionPaused(store)) saveRecord(store, { type: 'providerReport', payload: { from, to } });
  await files.share({ uri, mimeType: MIME_TYPES[format], title: 'Provider report' });
}
