import type { LocalDate } from '@daymark/domain';
import { z } from 'zod';
import { eventRecordTypes } from './events';
import { healthRecordTypes } from './health';
import { idSchema, timestampSchema, timeZoneSchema, versionSchema } from './primitives';
import { profileRecordTypes } from './profile';
import type { RecordTypeDefinition } from './record-type';
import { reportRecordTypes } from './reports';
import { surveyRecordTypes } from './survey';
import { taskRecordTypes } from './tasks';

export const RECORD_TYPES = {
  ...profileRecordTypes,
  ...surveyRecordTypes,
  ...taskRecordTypes,
  ...healthRecordTypes,
  ...eventRecordTypes,
  ...reportRecordTypes,
};

export type RecordType = keyof typeof RECORD_TYPES;
export type RecordPayload<Type extends RecordType> = z.infer<(typeof RECORD_TYPES)[Type]['payloadSchema']>;

/** The fields that all records share. `payload` is validated separately, by the schema of `type`. */
export const recordEnvelopeSchema = z.object({
  /** Unique per participant. Each edit of a mutable record has its own id. */
  id: idSchema,
  type: idSchema,
  recordedAt: timestampSchema,
  timeZone: timeZoneSchema,
  /** The version of the consent, of the record's own study, that it was collected under. */
  consentVersion: versionSchema,
  payload: z.unknown(),
  /** Raw task events. They are uploaded and never downloaded. */
  raw: z.unknown().optional(),
});
export type RecordEnvelope = z.infer<typeof recordEnvelopeSchema>;

export type SyncRecord<Type extends RecordType = RecordType> = {
  [Member in Type]: Omit<RecordEnvelope, 'type' | 'payload'> & { type: Member; payload: RecordPayload<Member> };
}[Type];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(RECORD_TYPES, type);
}

function getRecordTypeDefinition(type: RecordType): RecordTypeDefinition<unknown> {
  return RECORD_TYPES[type];
}

export function getRecordKey(record: SyncRecord): string {
  return getRecordTypeDefinition(record.type).getKey?.(record.payload) ?? record.id;
}

export function getRecordDate(record: SyncRecord): LocalDate | null {
  return getRecordTypeDefinition(record.type).getDate?.(record.payload) ?? null;
}
