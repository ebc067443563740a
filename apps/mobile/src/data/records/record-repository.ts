import { getRecordDate, getRecordKey, RECORD_TYPES, type RecordType, type SyncRecord } from '@daymark/contracts';
import type { DateRange } from '@daymark/domain';
import type { SqlValue } from '../../platform/ports/sql-database';
import type { AccountStore } from '../account-store';

/** Omitted bounds are open. `limit` applies after ordering, so `{ isNewestFirst: true, limit: 1 }` is the latest. */
export type RecordQuery = Partial<DateRange> & { isNewestFirst?: boolean; limit?: number };

function readRecords<Type extends RecordType>(
  store: AccountStore,
  type: Type,
  clause: { text: string; parameters: SqlValue[] },
): SyncRecord<Type>[] {
  return store.database
    .read<{ envelope: string }>(type, `select envelope from records where type = ? ${clause.text}`, [
      type,
      ...clause.parameters,
    ])
    .map((row) => JSON.parse(row.envelope) as SyncRecord<Type>);
}

/** Returns the current record for each key, tombstones included, by date and then by order of arrival. */
export function listRecords<Type extends RecordType>(
  store: AccountStore,
  type: Type,
  { from, to, isNewestFirst = false, limit = -1 }: RecordQuery = {},
): SyncRecord<Type>[] {
  const direction = isNewestFirst ? 'desc' : 'asc';
  const bounds = [from, to].filter((date) => date !== undefined);
  const conditions = `${from ? 'and date >= ?' : ''} ${to ? 'and date <= ?' : ''}`;
  const text = `${conditions} order by date ${direction}, position ${direction} limit ?`;
  return readRecords(store, type, { text, parameters: [...bounds, limit] });
}

export function listAllRecords(store: AccountStore): SyncRecord[] {
  return (Object.keys(RECORD_TYPES) as RecordType[]).flatMap((type) => listRecords(store, type));
}

/** `key` is the value of the type's `getKey`, or the record's id. */
export function getRecord<Type extends RecordType>(
  store: AccountStore,
  type: Type,
  key: string,
): SyncRecord<Type> | null {
  return readRecords(store, type, { text: 'and key = ?', parameters: [key] })[0] ?? null;
}

/** Makes `record` the current one for its key, without queuing it for upload. */
export function putRecord(store: AccountStore, record: SyncRecord): void {
  store.database.write(record.type, 'insert or replace into records (type, key, date, envelope) values (?, ?, ?, ?)', [
    record.type,
    getRecordKey(record),
    getRecordDate(record),
    JSON.stringify(record),
  ]);
}

export function isCurrentRecord(store: AccountStore, record: SyncRecord): boolean {
  return getRecord(store, record.type, getRecordKey(record))?.id === record.id;
}

/** Removes `record` from this phone if it is still the current one for its key. */
export function removeRecord(store: AccountStore, record: SyncRecord): void {
  if (!isCurrentRecord(store, record)) return;
  store.database.write(record.type, 'delete from records where type = ? and key = ?', [
    record.type,
    getRecordKey(record),
  ]);
}
