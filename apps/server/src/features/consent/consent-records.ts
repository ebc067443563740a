import type { ConsentRecord } from '@daymark/contracts';
import type { Selectable } from 'kysely';
import type { Queryable } from '../../database/database';
import { definePreparedStatement } from '../../database/prepared-statement';
import type { Tables } from '../../database/tables';

export type ConsentRow = Selectable<Tables['consents']>;

type ConsentRecordRow = Pick<ConsentRow, keyof ConsentRow & keyof ConsentRecord> & {
  emailStatus: ConsentRecord['emailStatus'] | null;
};

const selectConsentRecords = definePreparedStatement<ConsentRecordRow>(
  'select-consent-records',
  `select id, participant_id, study_id, version, signed_name, signature_url, pdf_url, signed_at, signed_date,
    emailed_at, withdrawn_at,
    (
      select status from mail_messages where participant_id = consents.participant_id and consent_id = consents.id
      order by mail_messages.id desc limit 1
    ) as email_status
  from consents where participant_id = $1 order by arrival_order`,
);

const selectReconsentStudies = definePreparedStatement<{ studyId: string }>(
  'select-reconsent-studies',
  `select consents.study_id
  from consents
    join consent_documents as signed on signed.study_id = consents.study_id and signed.version = consents.version
    join consent_documents as required on required.study_id = consents.study_id and required.requires_reconsent
  where participant_id = $1 and withdrawn_at is null
  group by consents.study_id having max(required.publication_order) > max(signed.publication_order)
  order by consents.study_id`,
);

/** Returns every consent of the participant, ended ones included, in order of arrival. */
export async function listConsentRecords(database: Queryable, participantId: string): Promise<ConsentRecord[]> {
  const rows = await selectConsentRecords(database, [participantId]);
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
  const rows = await selectReconsentStudies(database, [participantId]);
  return rows.map(({ studyId }) => studyId);
}
