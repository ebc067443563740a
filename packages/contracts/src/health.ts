import {
  HEALTH_SAMPLE_TYPES,
  type HealthSampleType,
  isPlausibleHealthValue,
  type LocalDate,
  toTimeRange,
} from '@daymark/domain';
import { z } from 'zod';
import { localDateSchema, timestampSchema } from './primitives';
import { defineRecordType } from './record-type';

export const healthSampleSchema = z
  .object({
    type: z.enum(HEALTH_SAMPLE_TYPES),
    date: localDateSchema,
    value: z.number(),
    /** The bounds of `date` in the phone's time zone. */
    start: timestampSchema,
    end: timestampSchema,
    source: z.enum(['healthKit', 'healthConnect', 'labResult']),
    isDeleted: z.boolean(),
  })
  .refine(({ type, value }) => isPlausibleHealthValue(type, value), {
    path: ['value'],
    message: 'must be within the plausible range of its type',
  })
  .refine(({ type, source }) => (type === 'vitaminDngml') === (source === 'labResult'), {
    path: ['source'],
    message: 'must be "labResult" if and only if type is "vitaminDngml"',
  })
  .refine(({ source, isDeleted }) => !isDeleted || source === 'labResult', {
    path: ['isDeleted'],
    message: 'must be false unless source is "labResult"',
  });
export type HealthSample = z.infer<typeof healthSampleSchema>;

export function createHealthSample(fields: Pick<HealthSample, 'type' | 'date' | 'value' | 'source'>): HealthSample {
  const { start, end } = toTimeRange({ from: fields.date, to: fields.date });
  return { ...fields, start: start.toISOString(), end: end.toISOString(), isDeleted: false };
}

export function getHealthSampleKey({ type, date }: { type: HealthSampleType; date: LocalDate }): string {
  return `${type}:${date}`;
}

export const healthRecordTypes = {
  healthSample: defineRecordType<HealthSample>({
    payloadSchema: healthSampleSchema,
    isMutable: true,
    getKey: getHealthSampleKey,
    getDate: ({ date }) => date,
  }),
};
