import { uploadResponseSchema, type SharingKey } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { ApiError, NetworkError } from '../api/api-errors';
import { putRecord, removeRecord } from '../records/record-repository';
import { buildRecord, saveRecord, type NewRecord } from '../records/save-record';
import { dequeueRecord, listPendingRecords } from '../records/upload-queue';
import type { SignedInAccount } from '../session/session-state';
import { restartDownload } from './download';
import { uploadPendingRecords } from './upload';

function buildSharingChange(store: AccountStore, key: SharingKey, isEnabled: boolean): NewRecord {
  return { type: 'sharingPreference', payload: { key, isEnabled, date: store.clock.getLocalNow().date } };
}

/** Turns `key` off at once, also offline, and drops its unsent values. */
export function disableSharing(store: AccountStore, key: SharingKey): void {
  const unsentSamples = listPendingRecords(store).filter(
    (record) => record.type === 'healthSample' && record.payload.type === key,
  );
  store.database.transact(() => {
    for (const record of unsentSamples) {
      dequeueRecord(store, record.id);
      removeRecord(store, record);
    }
    // A dropped value may have replaced one that the server has, which only a new download brings back.
    if (unsentSamples.length > 0) restartDownload(store);
    saveRecord(store, buildSharingChange(store, key, false));
  });
}

/** Turns `key` on through the server and never through the queue, where it could later undo a newer refusal. */
export function enableSharing({ store, api, sync }: SignedInAccount, key: SharingKey): Promise<void> {
  return sync.runExclusive(async () => {
    await uploadPendingRecords(store, api);
    const record = buildRecord(store, buildSharingChange(store, key, true));
    const [result] = (await api.post('/sync', { records: [record] }, uploadResponseSchema)).results;
    if (result?.id !== record.id) throw new NetworkError('results has no entry for the uploaded record id');
    if (result.error) throw new ApiError(result.error);
    putRecord(store, record);
  });
}
