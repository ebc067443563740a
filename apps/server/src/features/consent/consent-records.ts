import type { ConsentRecord } from '@daymark/contracts';
import type { Selectable } from 'kysely';
import type { Queryable } from '../../database/database';
import type { Tables } from '../../database/tables';

export type ConsentRow = Selectable<Tables['consents']>;

/** Returns every consent of the participant, ended ones included, in order of arrival. */
export async function listConsentRecords(database: Queryable, participantId: string): Promise<ConsentRecord[]> {
  const rows = await database
    .selectFrom('consents')
    .select(['id', 'participantId', 'studyId', 'version', 'signedName', 'signatureUrl', 'pdfUrl'])
    .select(['signedAt', 'signedDate', 'emailedAt', 'withdrawnAt'])
    .select(({ selectFrom }) =>
      selectFrom('mailMessages')
        .select('status')
        .whereRef('mailMessages.participantId', '=', 'consents.participantId')
        .whereRef('mailMessages.consentId', '=', 'consents.id')
        .orderBy('mailMessages.id', 'desc')
        .limit(1)
        .as('emailStatus'),
    )
    .where('participantId', '=', participantId)
    .orderBy('arrivalOrder')
    .execute();
  return rows.map((row) => ({
    ...row,
    signedAt: row.signedAt.toISOString(),
    emailedAt: row.emailedAt?.toISOString() ?? null,
    emailStatus: row.emailStatus ?? (row.emailedAt ? 'sent' : 'queued'),
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
  }));
}

/** Returns the joined studies that have a version marked `requiresReconsent` after the newest one signed. */
export async function listReconsentStudyIds(database: Queryable, participantId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('consents')
    .innerJoin('consentDocuments as signed', (join) =>
      join.onRef('signed.studyId', '=', 'consents.studyId').onRef('signed.version', '=', 'consents.version'),
    )
    .innerJoin('consentDocuments as required', (join) =>
      join.onRef('required.studyId', '=', 'consents.studyId').on('required.requiresReconsent', '=', true),
    )
    .select('consents.studyId')
    .where('participantId', '=', participantId)
    .where('withdrawnAt', 'is', null)
    .groupBy('consents.studyId')
    .having(({ fn, eb }) => eb(fn.max('required.publicationOrder'), '>', fn.max('signed.publicationOrder')))
    .orderBy('consents.studyId')
    .execute();
  return rows.map(({ studyId }) => studyId);
}
