import {
  countRangeDays,
  getWeekdayIndex,
  MAXIMUM_REPORT_DAY_COUNT,
  MAXIMUM_SLIDER_VALUE,
  MAXIMUM_WEEKLY_ITEM_COUNT,
} from '@daymark/domain';
import { z } from 'zod';
import { idSchema, localDateSchema } from './primitives';
import { defineRecordType } from './record-type';

const weeklyReportItemSchema = z.object({
  symptomKey: idSchema,
  meanScore: z.number().min(0).max(MAXIMUM_SLIDER_VALUE),
  change: z.number().min(-MAXIMUM_SLIDER_VALUE).max(MAXIMUM_SLIDER_VALUE).nullable(),
  reason: z.enum(['severe', 'changed']),
  libraryQuery: idSchema,
});

const weeklyReportSchema = z.object({
  weekStart: localDateSchema.refine((date) => getWeekdayIndex(date) === 0, 'must be a Monday'),
  status: z.enum(['insufficientData', 'ready']),
  surveyCount: z.int().min(0).max(7),
  items: z.array(weeklyReportItemSchema).max(MAXIMUM_WEEKLY_ITEM_COUNT),
});
export type WeeklyReportPayload = z.infer<typeof weeklyReportSchema>;

/** The envelope's `recordedAt` is the creation time. The report's content never uploads. */
const providerReportSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(
    (range) => range.from <= range.to && countRangeDays(range) <= MAXIMUM_REPORT_DAY_COUNT,
    `from and to must span 1 to ${MAXIMUM_REPORT_DAY_COUNT} dates`,
  );

export const reportRecordTypes = {
  weeklyReport: defineRecordType({
    payloadSchema: weeklyReportSchema,
    isMutable: true,
    getKey: (report) => report.weekStart,
    getDate: (report) => report.weekStart,
  }),
  providerReport: defineRecordType({ payloadSchema: providerReportSchema, isMutable: false }),
};
