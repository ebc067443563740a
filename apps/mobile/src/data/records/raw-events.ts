import type { SyncRecord } from '@daymark/contracts';
import { MS_PER_DAY } from '@daymark/domain';
import type { AccountStore } from '../account-store';

const TOPIC = 'rawEvents';
/** Uploaded raw events are kept this long, so that they can be sent again after the server restores a backup. */
const RETENTION_MS = 90 * MS_PER_DAY;

export function putRawEvents(store: AccountStore, record: SyncRecord, events: unknown): void {
  store.database.write(TOPIC, 'insert into raw_events values (?, ?, ?)', [
    record.id,
    record.recordedAt,
    JSON.stringify(events),
  ]);
}

export function getRawEventsJson(store: AccountStore, recordId: string): string | undefined {
  const statement = 'select events from raw_events where record_id = ?';
  return store.database.read<{ events: string }>(TOPIC, statement, [recordId])[0]?.events;
}

export function deleteExpiredRawEvents(store: AccountStore): void {
  store.database.write(
    TOPIC,
    'delete from raw_events where recorded_at < ? and record_id not in (select id from upload_queue)',
    [new Date(store.clock.getNow().getTime() - RETENTION_MS).toISOString()],
  );
}
