import type { ErrorCode, ErrorDetail } from '@daymark/contracts';

/** Our server refused the request. `message` is written for the participant. */
export class ApiError extends Error {
  readonly code: string;

  constructor({ code, message }: ErrorDetail) {
    super(message);
    this.code = code;
  }
}

/** No answer from our server: no connection, a timeout, or a response from a proxy or captive portal. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** Returns text for the participant: the server's own message, `networkMessage`, or a general one. */
export function getErrorMessage(
  error: unknown,
  networkMessage = 'We can’t reach the study right now. Check your connection and try again.',
): string {
  if (error instanceof ApiError) return error.message;
  return error instanceof NetworkError ? networkMessage : 'We couldn’t save that. Please try again.';
}
