import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  timeZoneSchema,
  versionSchema,
} from './primitives';

const consentSectionSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  /** Paragraphs shown on the section's page. */
  summary: z.array(z.string().min(1)).min(1),
  /** Paragraphs behind "Read the full section". The PDF prints both. */
  body: z.array(z.string().min(1)),
});

const quizQuestionSchema = z.object({
  id: idSchema,
  /** The section that a wrong answer returns to. */
  sectionId: idSchema,
  text: z.string().min(1),
  options: z.array(z.object({ id: idSchema, text: z.string().min(1) })).min(2),
  correctOptionId: idSchema,
  explanation: z.string().min(1),
});

/** Response of `GET /consent-documents/{studyId}`: the newest published version. */
export const consentDocumentSchema = z.object({
  studyId: idSchema,
  version: versionSchema,
  contentHash: z.string(),
  title: z.string().min(1),
  /** A document without approval is marked "Sample" in the app and the PDF. */
  irbApproval: z
    .object({ boardName: z.string().min(1), protocolNumber: z.string().min(1), approvedOn: localDateSchema })
    .nullable(),
  requiresReconsent: z.boolean(),
  /** What an amendment changes, for participants who signed an earlier version. */
  changeSummary: z.string().nullable(),
  sections: z.array(consentSectionSchema).min(1),
  quiz: z.array(quizQuestionSchema).min(1),
  /** The statement above the signature. */
  agreement: z.string().min(1),
});
export type ConsentDocument = z.infer<typeof consentDocumentSchema>;

export const MAXIMUM_SIGNED_NAME_LENGTH = 120;
export const MAXIMUM_SIGNATURE_STROKE_COUNT = 200;
export const MAXIMUM_STROKE_POINT_COUNT = 2000;

const coordinateSchema = z.number().min(0).max(4000);

/** The server renders either form to the stored PNG. Coordinates are in points from the top left of the pad. */
export const signatureSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('drawn'),
    strokes: z
      .array(
        z
          .array(z.tuple([coordinateSchema, coordinateSchema]))
          .min(1)
          .max(MAXIMUM_STROKE_POINT_COUNT),
      )
      .max(MAXIMUM_SIGNATURE_STROKE_COUNT),
  }),
  z.object({ method: z.literal('typed'), text: createTextSchema(MAXIMUM_SIGNED_NAME_LENGTH) }),
]);
export type Signature = z.infer<typeof signatureSchema>;

const eligibilityAnswersSchema = z.object({
  birthDate: localDateSchema,
  usResident: z.boolean(),
  readsEnglish: z.boolean(),
  ownsPhone: z.boolean(),
});

/** Body of `POST /consent`. */
export const consentRequestSchema = z.object({
  id: idSchema,
  studyId: idSchema,
  version: versionSchema,
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
  signedName: createTextSchema(MAXIMUM_SIGNED_NAME_LENGTH).trim().min(1),
  signature: signatureSchema,
  signedAt: timestampSchema,
  signedDate: localDateSchema,
  timeZone: timeZoneSchema,
  /** Every answer given, wrong ones included, in order. */
  quizAttempts: z.array(z.object({ questionId: idSchema, optionId: idSchema })).max(500),
  /** Required to join or rejoin the main study; absent for a sub-study or an amendment. */
  eligibility: eligibilityAnswersSchema.optional(),
});
export type ConsentRequest = z.infer<typeof consentRequestSchema>;

/** Response of `POST /consent`. The two URLs are paths on the API and need the owner's session token. */
export const consentRecordSchema = z.object({
  id: idSchema,
  participantId: idSchema,
  studyId: idSchema,
  version: versionSchema,
  signedName: z.string(),
  signatureUrl: z.string(),
  /** Null until the job has rendered the PDF. */
  pdfUrl: z.string().nullable(),
  signedAt: timestampSchema,
  signedDate: localDateSchema,
  emailedAt: timestampSchema.nullable(),
  /** `retrying` after a failed attempt that will be repeated; `failed` when the recipient was refused. */
  emailStatus: z.enum(['queued', 'retrying', 'sent', 'failed']),
  withdrawnAt: timestampSchema.nullable(),
});
export type ConsentRecord = z.infer<typeof consentRecordSchema>;

/** Returns the newest consent to `studyId` that has not ended. `consents` are in order of arrival. */
export function findOpenConsent(consents: ConsentRecord[], studyId: string): ConsentRecord | undefined {
  return consents.filter((consent) => consent.studyId === studyId && consent.withdrawnAt === null).at(-1);
}
