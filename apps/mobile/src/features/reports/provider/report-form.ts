import { MAXIMUM_SIGNED_NAME_LENGTH } from '@daymark/contracts';
import {
  findLastVisitDate,
  findReportRangeError,
  getDefaultReportRange,
  getTrailingRange,
  DEFAULT_REPORT_DAY_COUNT,
  MAXIMUM_REPORT_DAY_COUNT,
  type DateRange,
  type LocalDate,
  type LoggedEvent,
  type ReportRangeError,
} from '@daymark/domain';
import { z } from 'zod';
import type { ProviderReportOptions } from './load-provider-report';

const SHORT_REPORT_DAY_COUNT = 30;

const RANGE_ISSUES: Record<ReportRangeError, { path: string[]; message: string }> = {
  endsBeforeStart: { path: ['to'], message: 'Choose a last day on or after the first day.' },
  endsInFuture: { path: ['to'], message: 'The last day can’t be in the future.' },
  tooLong: {
    path: ['from'],
    message: `A report covers up to ${MAXIMUM_REPORT_DAY_COUNT} days. Choose a later first day.`,
  },
};

export function createReportFormSchema(today: LocalDate): z.ZodType<ProviderReportOptions, ProviderReportOptions> {
  const name = z
    .string()
    .trim()
    .min(1, 'Enter the name that your clinic knows you by.')
    .max(MAXIMUM_SIGNED_NAME_LENGTH);
  return z.object({ name, from: z.string(), to: z.string() }).superRefine((range, context) => {
    const rangeError = findReportRangeError(range, today);
    if (rangeError) context.addIssue({ code: 'custom', ...RANGE_ISSUES[rangeError] });
  });
}

export type RangePreset = { label: string; range: DateRange };

export function listRangePresets(events: LoggedEvent[], today: LocalDate): RangePreset[] {
  const presets = [SHORT_REPORT_DAY_COUNT, DEFAULT_REPORT_DAY_COUNT, MAXIMUM_REPORT_DAY_COUNT].map((dayCount) => ({
    label: `${dayCount} days`,
    range: getTrailingRange(today, dayCount),
  }));
  const range = getDefaultReportRange(events, today);
  return range.from === findLastVisitDate(events, today) ? [{ label: 'Since last visit', range }, ...presets] : presets;
}
