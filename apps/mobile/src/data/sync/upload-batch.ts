import { MAXIMUM_UPLOAD_RECORD_COUNT } from '@daymark/contracts';

/** A batch ends before it passes this length of JSON, so that it completes on a slow connection. */
const MAXIMUM_BATCH_LENGTH = 512 * 1024;

/** Returns the first of `records`, each passed through `prepareRecord`, that fit one request; at least one if any. */
export function takeUploadBatch<Item>(records: Item[], prepareRecord = (record: Item): Item => record): Item[] {
  const batch: Item[] = [];
  let batchLength = 0;
  for (const unpreparedRecord of records.slice(0, MAXIMUM_UPLOAD_RECORD_COUNT)) {
    const record = prepareRecord(unpreparedRecord);
    batchLength += JSON.stringify(record).length;
    if (batch.length > 0 && batchLength > MAXIMUM_BATCH_LENGTH) break;
    batch.push(record);
  }
  return batch;
}
