import {
  downloadResponseSchema,
  getRecordKey,
  isRecordType,
  RECORD_TYPES,
  type DownloadResponse,
  type RecordEnvelope,
  type SyncRecord,
} from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import type { ApiClient } from '../api/api-client';
import { defineStoredValue } from '../database/value-store';
import { listAllRecords, listRecords, putRecord, removeRecord } from '../records/record-repository';
import {
  clearDownloadedMarks,
  dequeueRecord,
  enqueueRecord,
  listUnsentEdits,
  markRecordDownloaded,
} from '../records/upload-queue';

/** A full page needs more than the usual timeout on a slow connection. */
const PAGE_TIMEOUT_MS = 120_000;

type DownloadState = {
  cursor: string;
  databaseEpoch: string | null;
  /** The app version that skipped a record that it could not read. Any other version downloads everything again. */
  skippingAppVersion: string | null;
};

const DOWNLOAD_STATE = defineStoredValue<DownloadState>('downloadState', {
  cursor: '',
  databaseEpoch: null,
  skippingAppVersion: null,
});

function isReadableRecord(envelope: RecordEnvelope): envelope is SyncRecord {
  return isRecordType(envelope.type) && RECORD_TYPES[envelope.type].payloadSchema.safeParse(envelope.payload).success;
}

/**
 * Queues every record again after the server has restored a backup. Refusals to share go last, because the server
 * rejects the health values that follow one. A permission to share is dropped, because replaying it could undo a
 * refusal; those in the backup come back with the download.
 */
function enqueueAllRecords(store: AccountStore): void {
  clearDownloadedMarks(store);
  for (const record of listAllRecords(store)) {
    if (record.type !== 'sharingPreference') enqueueRecord(store, record);
  }
  for (const record of listRecords(store, 'sharingPreference')) {
    dequeueRecord(store, record.id);
    if (record.payload.isEnabled) removeRecord(store, record);
    else enqueueRecord(store, record);
  }
}

/** An unsent edit will reach the server after `records`, so it stays. An immutable record on the server always wins. */
function applyRecords(store: AccountStore, records: SyncRecord[]): void {
  let unsentEdits = listUnsentEdits(store);
  for (const record of records) {
    if (unsentEdits.some((edit) => edit.id === record.id)) {
      markRecordDownloaded(store, record.id);
      unsentEdits = unsentEdits.filter((edit) => edit.id !== record.id);
    }
    const key = getRecordKey(record);
    const hasUnsentEdit =
      RECORD_TYPES[record.type].isMutable && unsentEdits.some((edit) => edit.key === key && edit.type === record.type);
    if (!hasUnsentEdit) putRecord(store, record);
  }
}

function savePage(store: AccountStore, page: DownloadResponse, appVersion: string): void {
  const state = store.values.get(DOWNLOAD_STATE);
  const records = page.records.filter(isReadableRecord);
  store.database.transact(() => {
    if (state.databaseEpoch !== null && state.databaseEpoch !== page.databaseEpoch) enqueueAllRecords(store);
    applyRecords(store, records);
    store.values.set(DOWNLOAD_STATE, {
      cursor: page.cursor,
      databaseEpoch: page.databaseEpoch,
      skippingAppVersion: records.length < page.records.length ? appVersion : state.skippingAppVersion,
    });
  });
}

/** Makes the next download start from the first record. */
export function restartDownload(store: AccountStore): void {
  store.values.set(DOWNLOAD_STATE, { ...store.values.get(DOWNLOAD_STATE), cursor: '', skippingAppVersion: null });
}

export async function downloadChanges(store: AccountStore, api: ApiClient, appVersion: string): Promise<void> {
  const { skippingAppVersion } = store.values.get(DOWNLOAD_STATE);
  if (skippingAppVersion !== null && skippingAppVersion !== appVersion) restartDownload(store);
  let page: DownloadResponse;
  do {
    const { cursor } = store.values.get(DOWNLOAD_STATE);
    page = await api.get(cursor ? `/sync?cursor=${encodeURIComponent(cursor)}` : '/sync', downloadResponseSchema, {
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    savePage(store, page, appVersion);
  } while (page.hasMore);
}
