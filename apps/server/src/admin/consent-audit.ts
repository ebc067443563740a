import { sql } from 'kysely';
import type { Queryable } from '../database/database';
import type { Row } from './output';

export async function listSignedConsents(
  database: Queryable,
  participantId: string,
): Promise<(Row & { id: string })[]> {
  const rows = await database
    .selectFrom('consents')
    .innerJoin('consentDocuments as documents', (join) =>
      join.onRef('documents.studyId', '=', 'consents.studyId').onRef('documents.version', '=', 'consents.version'),
    )
    .selectAll('consents')
    .select('document')
    .where('participantId', '=', participantId)
    .orderBy('arrivalOrder')
    .execute();
  return rows.map(({ id, document, quizAttempts, ...consent }) => {
    const isWrong = ({ questionId, optionId }: (typeof quizAttempts)[number]): boolean =>
      !document.quiz.some((question) => question.id === questionId && question.correctOptionId === optionId);
    return {
      id,
      studyId: consent.studyId,
      version: consent.version,
      contentHash: consent.contentHash,
      irbApproval: document.irbApproval,
      signedName: consent.signedName,
      signatureMethod: consent.signatureMethod,
      signedAt: consent.signedAt,
      receivedAt: consent.receivedAt,
      wrongQuizAnswerCount: quizAttempts.filter(isWrong).length,
      emailedAt: consent.emailedAt,
      withdrawnAt: consent.withdrawnAt,
    };
  });
}

export function countRecordsByConsent(database: Queryable, participantId: string): Promise<Row[]> {
  return database
    .selectFrom('records')
    .select(({ fn }) => [
      'studyId',
      'consentVersion',
      fn.countAll().as('recordCount'),
      fn.min('recordedAt').as('firstRecordedAt'),
      fn.max('recordedAt').as('lastRecordedAt'),
    ])
    .where('participantId', '=', participantId)
    .groupBy(['studyId', 'consentVersion'])
    .orderBy('firstRecordedAt')
    .execute();
}

/**
 * Finds stored records that no consent covers. It is independent of the upload's check, and stricter: it also reports a
 * record dated before the signature, which the upload accepts because a phone's clock can be wrong.
 */
export async function findRecordsOutsideConsent(database: Queryable, participantId: string): Promise<Row[]> {
  const { rows } = await sql<Row>`
    select records.tableoid::regclass::text as table_name, records.id, recorded_at, records.received_at,
      case
        when not coalesce(is_version_signed, false) then 'consent version not signed'
        when recorded_at < first_signed_at then 'dated before signing'
        else 'dated after withdrawal'
      end as reason
    from records, lateral (
      select bool_or(version = consent_version) as is_version_signed, min(signed_at) as first_signed_at,
        bool_or(recorded_at between signed_at and coalesce(withdrawn_at, 'infinity')) as is_in_period
      from consents
      where consents.participant_id = records.participant_id and consents.study_id = records.study_id
    ) as coverage
    where participant_id = ${participantId} and (is_version_signed and is_in_period) is not true
    order by sequence
  `.execute(database);
  return rows;
}
