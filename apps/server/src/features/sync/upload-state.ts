import type { SharingPreference } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { definePreparedStatement } from '../../database/prepared-statement';
import { ApiError } from '../../http/api-error';
import type { ConsentPeriod } from './consent-coverage';

export type UploadState = {
  /** The upload owns one sequence number per record, starting with this one. */
  firstSequence: number;
  consents: ConsentPeriod[];
  sharingPreferences: SharingPreference[];
  /** Those of the uploaded ids that are already stored. */
  storedRecords: { id: string; isConflict: boolean }[];
};

const reserveSequences = definePreparedStatement<{ firstSequence: number }>(
  'reserve-sequences',
  `update participants set last_sequence = last_sequence + $2 where id = $1 and status <> 'withdrawn'
  returning last_sequence - $2 + 1 as first_sequence`,
);

const selectUploadState = definePreparedStatement<Omit<UploadState, 'firstSequence'>>(
  'select-upload-state',
  `select
    (
      select coalesce(json_agg(json_build_object(
        'studyId', study_id, 'version', version,
        'signedAtMs', extract(epoch from signed_at) * 1000, 'withdrawnAtMs', extract(epoch from withdrawn_at) * 1000
      )), '[]')
      from consents where participant_id = $1
    ) as consents,
    (
      select coalesce(json_agg(json_build_object('key', key, 'isEnabled', is_enabled, 'date', date) order by sequence), '[]')
      from sharing_preferences where participant_id = $1
    ) as sharing_preferences,
    (
      select coalesce(json_agg(json_build_object('id', id, 'isConflict', is_conflict)), '[]')
      from json_array_elements_text($2) as uploaded (record_id),
        lateral (select id, is_conflict from records where participant_id = $1 and id = record_id limit 1) as stored
    ) as stored_records`,
);

/**
 * Takes the participant's row lock, which orders uploads and serializes them against withdrawal. The state is read by
 * a second statement, because a statement that waits for a lock does not see what was committed meanwhile.
 */
export async function lockUploadState(
  transaction: Queryable,
  participantId: string,
  recordIds: (string | null)[],
): Promise<UploadState> {
  const [reservation] = await reserveSequences(transaction, [participantId, recordIds.length]);
  // Not participantWithdrawn, which clears the phone: this session may be a new one whose consent is still queued.
  if (!reservation) throw new ApiError('consentRequired');
  const [state] = await selectUploadState(transaction, [participantId, JSON.stringify(recordIds)]);
  return { ...reservation, ...state! };
}
