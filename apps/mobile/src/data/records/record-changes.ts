import type { RecordType } from '@daymark/contracts';
import type { LocalDate } from '@daymark/domain';
import type { AccountStore } from '../account-store';

export type RecordChanges = { dates: LocalDate[]; lastPosition: number };

/**
 * Returns the dates of the records of `type` that were saved or downloaded after `position`, without reading the
 * records. Pass 0 at first, and the returned `lastPosition` afterwards.
 */
export function listRecordChanges(store: AccountStore, type: RecordType, position: number): RecordChanges {
  const rows = store.database.read<{ date: LocalDate; position: number }>(
    type,
    'select date, position from records where type = ? and position > ? order by position',
    [type, position],
  );
  return { dates: rows.map((row) => row.date), lastPosition: rows.at(-1)?.position ?? position };
}
