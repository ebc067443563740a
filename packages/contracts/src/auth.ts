import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives';

export const MINIMUM_PASSWORD_LENGTH = 15;
export const MAXIMUM_PASSWORD_LENGTH = 256;

const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .regex(/@.+\./, EMAIL_MESSAGE);

export const newPasswordSchema = createTextSchema(MAXIMUM_PASSWORD_LENGTH).refine(
  (password) => Array.from(password).length >= MINIMUM_PASSWORD_LENGTH,
  `Use at least ${MINIMUM_PASSWORD_LENGTH} characters. A few ordinary words work well.`,
);

export const currentPasswordSchema = createTextSchema(MAXIMUM_PASSWORD_LENGTH).min(1, 'Enter your password.');

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const codeRequestSchema = z.object({
  email: emailSchema,
  purpose: z.enum(['signUp', 'signIn', 'resetPassword']),
});
export const codeVerificationRequestSchema = z.object({
  challengeId: idSchema,
  code: codeSchema,
  newPassword: newPasswordSchema.optional(),
});

export const challengeResponseSchema = z.object({ challengeId: idSchema });

export const sessionSchema = z.object({ sessionToken: z.string(), accountId: idSchema });
export type Session = z.infer<typeof sessionSchema>;
