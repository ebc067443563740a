import { ERROR_STATUSES, type ErrorCode, type ErrorDetail } from '@daymark/contracts';
import type { z } from 'zod';

/** The app shows these messages to the participant. */
const DEFAULT_MESSAGES: Record<ErrorCode, string> = {
  invalidRequest: "We couldn't read that request.",
  invalidCode: "That code isn't right or has expired. Check the email, or ask for a new code.",
  invalidCredentials: "That email and password don't match. Try again, or sign in with a code.",
  sessionInvalid: 'Please sign in again.',
  participantWithdrawn: 'You have left the study.',
  notFound: "We couldn't find that.",
  consentRequired: 'Please sign the consent form first.',
  consentOutdated: 'The consent form has changed. Please read and sign the new version.',
  consentRefused: "We couldn't accept this consent form. Please sign it again.",
  notEligible: "You aren't eligible to join this study.",
  studyClosed: "This study isn't taking new members.",
  invalidRecord: "We couldn't read this entry.",
  outsideConsent: 'This entry was made while you were not in the study.',
  sharingDisabled: 'You turned off sharing for this kind of data.',
  payloadTooLarge: 'That is too much to send at once.',
  rateLimited: 'Too many tries. Please wait a while and try again.',
  internalError: 'Something went wrong on our side. Please try again.',
  serviceUnavailable: "The study's server is unavailable. Please try again soon.",
};

/** A refusal that the client receives as `{ error: { code, message } }`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: (typeof ERROR_STATUSES)[ErrorCode];
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message = DEFAULT_MESSAGES[code], retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUSES[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toDetail(): ErrorDetail {
    return { code: this.code, message: this.message };
  }
}

/** Describes the first issue as `path.to.field: message`. `rootName` stands for an empty path. */
export function describeValidationError(error: Pick<z.ZodError, 'issues'>, rootName: string): string {
  const [issue] = error.issues;
  return `${issue?.path.join('.') || rootName}: ${issue?.message}`;
}
