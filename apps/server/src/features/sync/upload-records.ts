import type { UploadResult } from '@daymark/contracts';
import { createBatcher } from '../../database/batcher';
import type { Database } from '../../database/database';
import { memoizePerDatabase } from '../../database/per-database';
import { getSurveyDefinitionCache } from '../content';
import { parseUpload, type ParsedUpload, type Upload } from './parse-upload';
import { storeRecords, storeUploads } from './store-records';

/** The cost of a smaller upload is mostly its round trips. A larger one would only delay the others. */
const MAXIMUM_SHARED_RECORD_COUNT = 20;

/** A shared transaction never waits for a lock, so one participant cannot delay or deadlock the others. */
const getSharedUploader = memoizePerDatabase((database) => {
  const options = { lockMode: 'skip' as const, definitionCache: getSurveyDefinitionCache(database) };
  return createBatcher({
    maximumConcurrency: 2,
    maximumBatchSize: 64,
    getKey: (upload: ParsedUpload) => upload.participantId,
    runBatch: (uploads) => database.transaction().execute((transaction) => storeUploads(transaction, uploads, options)),
  });
});

/**
 * Stores `upload`, and resolves after the commit. Small uploads that arrive together share a transaction. If that skips
 * this upload or fails, the upload runs in a transaction of its own, so an error reaches only the upload that causes it.
 */
export async function uploadRecords(database: Database, upload: Upload): Promise<UploadResult[]> {
  if (upload.records.length <= MAXIMUM_SHARED_RECORD_COUNT) {
    const results = await getSharedUploader(database)(parseUpload(upload)).catch(() => null);
    if (results) return results;
  }
  const definitionCache = getSurveyDefinitionCache(database);
  return database.transaction().execute((transaction) => storeRecords(transaction, upload, definitionCache));
}
