import { z } from 'zod';
import { localDateSchema, localTimeSchema, timeZoneSchema } from './primitives';
import { defineRecordType } from './record-type';

export const DEFAULT_REMINDER_TIME = '19:00';

export const profileSchema = z.object({
  hasMs: z.enum(['yes', 'no', 'unsure']),
  diagnosisYear: z.int().min(1900).max(2199).nullable(),
  msType: z.enum(['RR', 'SP', 'PP', 'CIS', 'unknown']).nullable(),
  sex: z.enum(['female', 'male', 'intersex', 'preferNotToSay']),
  dominantHand: z.enum(['left', 'right']),
  reminderTime: localTimeSchema,
  timezone: timeZoneSchema,
});
export type Profile = z.infer<typeof profileSchema>;

const { shape } = profileSchema;
const profileFieldSchema = z.discriminatedUnion('field', [
  z.object({ field: z.literal('hasMs'), value: shape.hasMs }),
  z.object({ field: z.literal('diagnosisYear'), value: shape.diagnosisYear }),
  z.object({ field: z.literal('msType'), value: shape.msType }),
  z.object({ field: z.literal('sex'), value: shape.sex }),
  z.object({ field: z.literal('dominantHand'), value: shape.dominantHand }),
  z.object({ field: z.literal('reminderTime'), value: shape.reminderTime }),
  z.object({ field: z.literal('timezone'), value: shape.timezone }),
]);
export type ProfileField = z.infer<typeof profileFieldSchema>;

/** The first four keys are the types that the app reads from the health store. */
export const DEFAULT_SHARING = {
  sleepMinutes: true,
  steps: true,
  bodyTempC: true,
  vitaminDIntakeMcg: true,
  walkWriteBack: true,
  externalResearchers: false,
};
export type SharingKey = keyof typeof DEFAULT_SHARING;

const sharingPreferenceSchema = z.object({
  key: z.enum(Object.keys(DEFAULT_SHARING) as SharingKey[]),
  isEnabled: z.boolean(),
  /** The local date of the change. */
  date: localDateSchema,
});
export type SharingPreference = z.infer<typeof sharingPreferenceSchema>;

export const profileRecordTypes = {
  profileField: defineRecordType({ payloadSchema: profileFieldSchema, isMutable: true, getKey: ({ field }) => field }),
  // Keyed by record id, because the periods in which a type was off are derived from every change.
  sharingPreference: defineRecordType({ payloadSchema: sharingPreferenceSchema, isMutable: false }),
};
