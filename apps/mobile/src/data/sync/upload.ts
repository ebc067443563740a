import { MAXIMUM_UPLOAD_RECORD_COUNT, uploadResponseSchema, type SyncRecord } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import type { ApiClient } from '../api/api-client';
import { NetworkError } from '../api/api-errors';
import { defineStoredValue } from '../database/value-store';
import { attachRawEvents, dequeueRecord, listPendingRecords, markRecordRejected } from '../records/upload-queue';
import { takeUploadBatch } from './upload-batch';

const UNEXPLAINED_REJECTION = { code: 'invalidRecord', message: 'The study could not accept this entry.' };

export const LAST_UPLOAD_AT = defineStoredValue<string | null>('lastUploadAt', null);

function getNextBatch(store: AccountStore): SyncRecord[] {
  return takeUploadBatch(listPendingRecords(store, MAXIMUM_UPLOAD_RECORD_COUNT), (record) =>
    attachRawEvents(store, record),
  );
}

async function uploadBatch(store: AccountStore, api: ApiClient, records: SyncRecord[]): Promise<void> {
  const { results } = await api.post('/sync', { records }, uploadResponseSchema);
  if (records.some((record, index) => results[index]?.id !== record.id)) {
    throw new NetworkError('results does not have one entry for each uploaded record id');
  }
  store.database.transact(() => {
    for (const { id, status, error } of results) {
      if (id === null) continue;
      if (status === 'rejected') markRecordRejected(store, id, error ?? UNEXPLAINED_REJECTION);
      else dequeueRecord(store, id);
    }
    store.values.set(LAST_UPLOAD_AT, store.clock.getNow().toISOString());
  });
}

/** Uploads until no record is pending, and returns how many were sent. An entry leaves the queue only on its own status. */
export async function uploadPendingRecords(store: AccountStore, api: ApiClient): Promise<number> {
  let sentCount = 0;
  for (let batch = getNextBatch(store); batch.length > 0; batch = getNextBatch(store)) {
    await uploadBatch(store, api, batch);
    sentCount += batch.length;
  }
  return sentCount;
}
