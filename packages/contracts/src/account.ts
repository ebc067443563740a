import { z } from 'zod';
import { consentRecordSchema } from './consent';
import { idSchema, localDateSchema, timestampSchema } from './primitives';

/** Response of `GET /account`. Profile fields travel as `profileField` records. */
export const accountSchema = z.object({
  accountId: idSchema,
  email: z.string(),
  hasPassword: z.boolean(),
  participant: z
    .object({
      id: idSchema,
      status: z.enum(['consented', 'active', 'withdrawn']),
      birthDate: localDateSchema,
      createdAt: timestampSchema,
    })
    .nullable(),
  /** Every consent, ended ones included, in order of arrival. */
  consents: z.array(consentRecordSchema),
  /** Joined studies whose newest signed version precedes a version marked `requiresReconsent`. */
  reconsentStudyIds: z.array(idSchema),
  /** Changes whenever the response of `GET /study-content` changes. */
  contentRevision: z.string(),
});
export type Account = z.infer<typeof accountSchema>;
