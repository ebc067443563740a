import type { SyncRecord } from '@daymark/contracts';
import { sql } from 'kysely';
import { defineRecordHandler, type RecordHandler, type UploadContext } from '../../records/record-handler';

/** Erases the note of every edit that precedes a deletion among `records`. */
async function eraseDeletedNotes(records: SyncRecord<'event'>[], context: UploadContext): Promise<void> {
  const deletionIds = records.filter(({ payload }) => payload.isDeleted).map(({ id }) => id);
  if (deletionIds.length === 0) return;
  await sql`
    update events edit set note = null
    from events deletion
    where deletion.participant_id = ${context.participantId} and deletion.id = any(${deletionIds})
      and edit.participant_id = deletion.participant_id and edit.event_id = deletion.event_id
      and edit.sequence < deletion.sequence
  `.execute(context.transaction);
}

export const eventRecordHandlers: RecordHandler[] = [
  defineRecordHandler({
    type: 'event',
    table: 'events',
    columns: { eventId: 'text', kind: 'text', date: 'date', note: 'text', checklist: 'jsonb', isDeleted: 'boolean' },
    toRow: (record) => record.payload,
    toPayload: ({ eventId, kind, date, note, checklist, isDeleted }) => ({
      eventId,
      kind,
      date,
      note,
      checklist,
      isDeleted,
    }),
    afterInsert: eraseDeletedNotes,
    async eraseFreeText(transaction, participantId) {
      await transaction.updateTable('events').set({ note: null }).where('participantId', '=', participantId).execute();
    },
  }),
];
