import { defineRecordHandler } from '../../../records/record-handler';
import { auditParticipantChange } from './participant-audit';

export const sharingPreferenceHandler = defineRecordHandler({
  type: 'sharingPreference',
  table: 'sharingPreferences',
  columns: { key: 'text', isEnabled: 'boolean', date: 'date' },
  toRow({ payload }, context) {
    // The change applies to the records that follow it in this batch.
    context.sharingPreferences.push(payload);
    return payload;
  },
  toPayload: ({ key, isEnabled, date }) => ({ key, isEnabled, date }),
  async afterInsert(records, context) {
    for (const { payload } of records) {
      await auditParticipantChange(context, 'sharing.change', { key: payload.key, isEnabled: payload.isEnabled });
    }
  },
});
