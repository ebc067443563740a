import { z } from 'zod';
import { errorDetailSchema } from './errors';
import { recordEnvelopeSchema } from './records';

export const MAXIMUM_UPLOAD_RECORD_COUNT = 500;
export const MAXIMUM_UPLOAD_BYTE_COUNT = 8 * 1024 * 1024;

/** Body of `POST /sync`. Records are validated one by one, so that a bad one never fails its batch. */
export const uploadRequestSchema = z.object({ records: z.array(z.unknown()).max(MAXIMUM_UPLOAD_RECORD_COUNT) });

const uploadResultSchema = z.object({
  /** Null if the record had no valid id. */
  id: z.string().nullable(),
  status: z.enum(['accepted', 'duplicate', 'conflict', 'rejected']),
  /** Present when `status` is `rejected`. */
  error: errorDetailSchema.optional(),
});
export type UploadResult = z.infer<typeof uploadResultSchema>;

/** One result per record, in request order. */
export const uploadResponseSchema = z.object({ results: z.array(uploadResultSchema) });

/** Response of `GET /sync?cursor=`: records in commit order, without conflicts and without `raw`. */
export const downloadResponseSchema = z.object({
  records: z.array(recordEnvelopeSchema),
  /** Opaque. A cursor from another `databaseEpoch` restarts the download from the first record. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Changes when the server is restored from a backup. */
  databaseEpoch: z.string(),
});
export type DownloadResponse = z.infer<typeof downloadResponseSchema>;
