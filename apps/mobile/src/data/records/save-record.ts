import {
  getRecordKey,
  MAIN_STUDY_ID,
  RECORD_TYPES,
  type RecordPayload,
  type RecordType,
  type SyncRecord,
} from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { getConsentVersion } from '../account/consent-state';
import { createId } from '../create-id';
import { putRawEvents } from './raw-events';
import { getRecord, putRecord } from './record-repository';
import { enqueueRecord } from './upload-queue';

export type NewRecord<Type extends RecordType = RecordType> = {
  [Member in Type]: {
    type: Member;
    payload: RecordPayload<Member>;
    raw?: unknown;
    /** The study whose consent covers the record; the main study by default. */
    studyId?: string;
  };
}[Type];

/** Validates the payload and adds the envelope. Throws if the payload is invalid or there is no consent. */
export function buildRecord(store: AccountStore, { type, payload, studyId = MAIN_STUDY_ID }: NewRecord): SyncRecord {
  const consentVersion = getConsentVersion(store, studyId);
  if (!consentVersion) throw new Error(`Cannot record a ${type} without consent to studyId "${studyId}"`);
  return {
    id: createId(store.random),
    type,
    recordedAt: store.clock.getNow().toISOString(),
    timeZone: store.clock.getTimeZone(),
    consentVersion,
    payload: RECORD_TYPES[type].payloadSchema.parse(payload),
  } as SyncRecord;
}

/**
 * Writes a record and its upload queue entry in one transaction, and throws if that fails.
 * Returns null, and writes nothing, if the type is immutable and a record with the same key exists.
 */
export function saveRecord(store: AccountStore, newRecord: NewRecord): SyncRecord | null {
  const record = buildRecord(store, newRecord);
  if (!RECORD_TYPES[record.type].isMutable && getRecord(store, record.type, getRecordKey(record))) return null;
  store.database.transact(() => {
    putRecord(store, record);
    if (newRecord.raw !== undefined) putRawEvents(store, record, newRecord.raw);
    enqueueRecord(store, record);
  });
  return record;
}

/** Saves all of `newRecords` or none. */
export function saveRecords(store: AccountStore, newRecords: NewRecord[]): void {
  store.database.transact(() => newRecords.forEach((newRecord) => saveRecord(store, newRecord)));
}
