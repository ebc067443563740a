import { z } from 'zod';
import { idSchema, timestampSchema } from './primitives';

export const MAXIMUM_WITHDRAWAL_RECORD_COUNT = 20_000;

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

export const withdrawalResponseSchema = z.object({ withdrawnAt: timestampSchema });
