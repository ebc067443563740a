import { DEFAULT_SHARING, type SharingKey } from '@daymark/contracts';
import { addDays, type LocalDate } from '@daymark/domain';
import { sql } from 'kysely';
import type { Queryable } from '../database/database';
import type { Scope, Subject } from './export-table';

const EXTERNAL_SHARING_KEY: SharingKey = 'externalResearchers';

/** `from` and `to` are dates as exported. Limits on real dates would show each participant's shift in the first row. */
export type ExportFilter = {
  studyId: string | null;
  from: LocalDate | null;
  to: LocalDate | null;
  isExternal: boolean;
};

/** A participant who has withdrawn can no longer turn sharing off, so withdrawal counts as turning it off. */
const ALLOWS_EXTERNAL_SHARING = sql`
  status <> 'withdrawn' and coalesce((
    select is_enabled from sharing_preferences
    where participant_id = participants.id and key = ${EXTERNAL_SHARING_KEY} order by sequence desc limit 1
  ), ${DEFAULT_SHARING[EXTERNAL_SHARING_KEY]})`;

/** Returns those who had signed by the end of the range, ordered by subject id, so that order reveals nothing. */
export async function listSubjects(snapshot: Queryable, { studyId, to, isExternal }: ExportFilter): Promise<Subject[]> {
  const shiftDays = isExternal ? sql`date_shift_days` : sql`0`;
  const { rows } = await sql<Subject>`
    select id as participant_id, subject_id, ${shiftDays} as date_shift_days
    from participants
    where ${isExternal ? ALLOWS_EXTERNAL_SHARING : sql`true`} and exists (
      select from consents
      where participant_id = participants.id and study_id = coalesce(${studyId}, study_id)
        and signed_date + ${shiftDays} <= coalesce(${to}::date, 'infinity')
    )
    order by subject_id
  `.execute(snapshot);
  return rows;
}

export function createScope(snapshot: Queryable, subject: Subject, { studyId, from, to }: ExportFilter): Scope {
  const range = {
    from: from === null ? '-infinity' : addDays(from, -subject.dateShiftDays),
    to: to === null ? 'infinity' : addDays(to, -subject.dateShiftDays),
  };
  return { snapshot, participantId: subject.participantId, studyId, range };
}
