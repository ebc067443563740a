import { getRecordKey, type ErrorDetail, type SyncRecord } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { getRawEventsJson } from './raw-events';
import { isCurrentRecord } from './record-repository';

const TOPIC = 'uploadQueue';

export type RejectedRecord = { record: SyncRecord; error: ErrorDetail };

export function enqueueRecord(store: AccountStore, record: SyncRecord): void {
  store.database.write(TOPIC, 'insert or ignore into upload_queue (id, type, key, envelope) values (?, ?, ?, ?)', [
    record.id,
    record.type,
    getRecordKey(record),
    JSON.stringify(record),
  ]);
}

export function dequeueRecord(store: AccountStore, recordId: string): void {
  store.database.write(TOPIC, 'delete from upload_queue where id = ?', [recordId]);
}

export function markRecordRejected(store: AccountStore, recordId: string, error: ErrorDetail): void {
  store.database.write(TOPIC, 'update upload_queue set rejection = ? where id = ?', [JSON.stringify(error), recordId]);
}

/** Notes that the server has a queued record whose response was lost, so later edits from another phone apply. */
export function markRecordDownloaded(store: AccountStore, recordId: string): void {
  store.database.write(TOPIC, 'update upload_queue set is_downloaded = 1 where id = ?', [recordId]);
}

export function clearDownloadedMarks(store: AccountStore): void {
  store.database.write(TOPIC, 'update upload_queue set is_downloaded = 0');
}

/** Returns the queued edits that the server is not known to have. */
export function listUnsentEdits(store: AccountStore): { id: string; type: string; key: string }[] {
  return store.database.read(
    TOPIC,
    'select id, type, key from upload_queue where rejection is null and not is_downloaded',
  );
}

/** Returns the oldest pending records, without their raw events. */
export function listPendingRecords(store: AccountStore, limit = -1): SyncRecord[] {
  const statement = 'select envelope from upload_queue where rejection is null order by position limit ?';
  return store.database
    .read<{ envelope: string }>(TOPIC, statement, [limit])
    .map((row) => JSON.parse(row.envelope) as SyncRecord);
}

export function attachRawEvents(store: AccountStore, record: SyncRecord): SyncRecord {
  const json = getRawEventsJson(store, record.id);
  return json === undefined ? record : { ...record, raw: JSON.parse(json) };
}

export function countPendingRecords(store: AccountStore): number {
  const statement = 'select count(*) as count from upload_queue where rejection is null';
  return store.database.read<{ count: number }>(TOPIC, statement)[0]?.count ?? 0;
}

/** Returns a number that grows whenever a record is queued. */
export function getQueueSequence(store: AccountStore): number {
  const statement = "select seq from sqlite_sequence where name = 'upload_queue'";
  return store.database.read<{ seq: number }>(TOPIC, statement)[0]?.seq ?? 0;
}

export function listRejectedRecords(store: AccountStore): RejectedRecord[] {
  const statement = 'select envelope, rejection from upload_queue where rejection is not null order by position desc';
  return store.database.read<{ envelope: string; rejection: string }>(TOPIC, statement).map((row) => ({
    record: JSON.parse(row.envelope) as SyncRecord,
    error: JSON.parse(row.rejection) as ErrorDetail,
  }));
}

/** Makes the rejected records pending again. One that has since been replaced is dropped, or it would undo that edit. */
export function requeueRejectedRecords(store: AccountStore): void {
  store.database.transact(() => {
    for (const { record } of listRejectedRecords(store)) {
      if (!isCurrentRecord(store, record)) dequeueRecord(store, record.id);
    }
    store.database.write(TOPIC, 'update upload_queue set rejection = null where rejection is not null');
  });
}
