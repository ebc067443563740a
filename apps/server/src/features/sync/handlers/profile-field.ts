import type { ProfileField } from '@daymark/contracts';
import { defineRecordHandler } from '../../../records/record-handler';
import { auditParticipantChange } from './participant-audit';

/** Each edit is a row. The view `participant_profiles` has the current values. */
export const profileFieldHandler = defineRecordHandler({
  type: 'profileField',
  table: 'profileFields',
  columns: { field: 'text', value: 'jsonb' },
  toRow: ({ payload }) => payload,
  toPayload: ({ field, value }) => ({ field, value }) as ProfileField,
  async afterInsert(records, context) {
    const fields = [...new Set(records.map(({ payload }) => payload.field))];
    await auditParticipantChange(context, 'profile.change', { fields });
    // The phone also sends `timezone` by itself, so only `hasMs` shows that the profile form was completed.
    if (!fields.includes('hasMs')) return;
    await context.transaction
      .updateTable('participants')
      .set({ status: 'active' })
      .where('id', '=', context.participantId)
      .execute();
  },
});
