import { z } from 'zod';

/** HTTP status by error code. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  invalidCode: 400,
  invalidCredentials: 401,
  sessionInvalid: 401,
  participantWithdrawn: 401,
  notFound: 404,
  consentRequired: 409,
  consentOutdated: 409,
  consentRefused: 422,
  notEligible: 422,
  studyClosed: 409,
  invalidRecord: 422,
  outsideConsent: 422,
  sharingDisabled: 422,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

// `code` is any string, so that an installed app can parse codes that a later server adds.
export const errorDetailSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorDetail = z.infer<typeof errorDetailSchema>;

export const errorResponseSchema = z.object({ error: errorDetailSchema });
