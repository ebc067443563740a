import type { SharingPreference } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { definePreparedStatement, type PreparedStatement } from '../../database/prepared-statement';
import type { ConsentPeriod } from './consent-coverage';
import type { ParsedUpload } from './parse-upload';

export type UploadState = {
  /** The upload owns one sequence number per record, ending with this one. */
  lastSequence: number;
  consents: ConsentPeriod[];
  sharingPreferences: SharingPreference[];
  /** Those of the uploaded ids that are already stored. */
  storedRecords: { id: string; isConflict: boolean }[];
};

/** What to do when another transaction holds a participant's row lock. */
export type LockMode = 'wait' | 'skip';

type Reservation = { participantId: string; lastSequence: number };

/** Takes a JSON object with the record count by participant id. */
function defineReservation(lockMode: LockMode): PreparedStatement<Reservation> {
  return definePreparedStatement(
    `reserve-sequences-${lockMode}`,
    `update participants set last_sequence = last_sequence + ($1::jsonb ->> id::text)::integer
    where id = any(array(
      select id from participants
      where id = any(array(select jsonb_object_keys($1)::uuid)) and status <> 'withdrawn'
      for no key update ${lockMode === 'skip' ? 'skip locked' : ''}
    ))
    returning id as participant_id, last_sequence`,
  );
}

const RESERVE_SEQUENCES = { wait: defineReservation('wait'), skip: defineReservation('skip') };

/** Takes a JSON array of `{ participant_id, record_ids }`. */
const selectStates = definePreparedStatement<Omit<UploadState, 'lastSequence'> & { participantId: string }>(
  'select-upload-states',
  `select upload.participant_id,
    (
      select coalesce(json_agg(json_build_object(
        'studyId', study_id, 'version', version,
        'signedAtMs', extract(epoch from least(signed_at, received_at)) * 1000,
        'withdrawnAtMs', extract(epoch from withdrawn_at) * 1000
      )), '[]')
      from consents where participant_id = upload.participant_id
    ) as consents,
    (
      select coalesce(
        json_agg(json_build_object('key', key, 'isEnabled', is_enabled, 'date', date) order by sequence), '[]'
      )
      from sharing_preferences where participant_id = upload.participant_id
    ) as sharing_preferences,
    (
      select coalesce(json_agg(json_build_object('id', id, 'isConflict', is_conflict)), '[]')
      from unnest(record_ids) as record_id, lateral (
        select id, is_conflict from records where participant_id = upload.participant_id and id = record_id limit 1
      ) as stored
    ) as stored_records
  from json_to_recordset($1) as upload (participant_id uuid, record_ids text[])`,
);

/**
 * Takes the participants' row locks, which order uploads and serialize them against withdrawal, and returns the states
 * by participant id. A participant who has withdrawn, or whose lock was skipped, has none. The states are read by a
 * second statement, because a statement does not see what was committed between its start and its lock.
 */
export async function lockUploadStates(
  transaction: Queryable,
  uploads: ParsedUpload[],
  lockMode: LockMode,
): Promise<Map<string, UploadState>> {
  const recordCounts = Object.fromEntries(uploads.map(({ participantId, records }) => [participantId, records.length]));
  const reservations = await RESERVE_SEQUENCES[lockMode](transaction, [JSON.stringify(recordCounts)]);
  const lastSequences = new Map(reservations.map(({ participantId, lastSequence }) => [participantId, lastSequence]));
  const lockedUploads = uploads
    .filter(({ participantId }) => lastSequences.has(participantId))
    .map(({ participantId, records }) => ({ participant_id: participantId, record_ids: records.map(({ id }) => id) }));
  const states = await selectStates(transaction, [JSON.stringify(lockedUploads)]);
  return new Map(
    states.map(({ participantId, ...state }) => [
      participantId,
      { ...state, lastSequence: lastSequences.get(participantId)! },
    ]),
  );
}
