import { z } from 'zod';
import { codeSchema, currentPasswordSchema, emailSchema, newPasswordSchema } from './auth';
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

export const challengeAnswerSchema = z.object({ challengeId: idSchema, code: codeSchema });
export type ChallengeAnswer = z.infer<typeof challengeAnswerSchema>;

/** The current password, or the answer to a challenge from `POST /account/reauthentication-code`. */
const reauthenticationSchema = z.union(
  [z.object({ password: currentPasswordSchema }), challengeAnswerSchema],
  'must be { password } or { challengeId, code }',
);
export type Reauthentication = z.infer<typeof reauthenticationSchema>;

/** Body of `POST /account/password`, which sets or changes the password and signs out other phones. */
export const passwordChangeRequestSchema = z.object({
  reauthentication: reauthenticationSchema,
  newPassword: newPasswordSchema,
});

/** Body of `POST /account/email/request`. The code goes to `newEmail` and is answered at `POST /account/email/verify`. */
export const emailChangeRequestSchema = z.object({ reauthentication: reauthenticationSchema, newEmail: emailSchema });

export const emailChangeResponseSchema = z.object({ email: z.string() });

/** Body of `POST /account/deletion`. */
export const accountDeletionRequestSchema = z.object({ reauthentication: reauthenticationSchema });
