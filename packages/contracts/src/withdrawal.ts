import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

const MAXIMUM_WITHDRAWAL_RECORD_COUNT = 20_000;
export const MAXIMUM_WITHDRAWAL_BYTE_COUNT = 64 * 1024 * 1024;

/**
 * Body of `POST /withdrawal`, which accepts an expired session token.
 * `records` are stored as by `POST /sync`, in the transaction that ends the consent.
 */
export const withdrawalRequestSchema = z.object({
  consentId: idSchema,
  requestedAt: timestampSchema,
  records: z.array(z.unknown()).max(MAXIMUM_WITHDRAWAL_RECORD_COUNT).default([]),
});
export type WithdrawalRequest = z.infer<typeof withdrawalRequestSchema>;

/** Response of `POST /withdrawal`, and of `POST /consents/{consentId}/leave`, which leaves a sub-study. */
export const withdrawalResponseSchema = z.object({ withdrawnAt: timestampSchema });
