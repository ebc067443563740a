import type { LocalDate } from '@daymark/domain';
import { definePreparedStatement } from '../../database/prepared-statement';
import type { ExportTable } from '../export-table';

type ConsentRow = {
  consentNumber: number;
  studyId: string;
  version: string;
  contentHash: string;
  signedDate: LocalDate;
  withdrawnDate: LocalDate | null;
};

// A consent from before the range still covers the records in it, so only the end of the range applies.
const selectConsents = definePreparedStatement<ConsentRow>(
  'export-consents',
  `select consent_number, study_id, version, content_hash, signed_date,
     (withdrawn_at at time zone 'UTC')::date as withdrawn_date
   from (
     select *, row_number() over (order by arrival_order) as consent_number from consents where participant_id = $1
   ) as numbered
   where ($2::text is null or study_id = $2) and signed_date <= $3
   order by consent_number`,
);

export const CONSENTS_TABLE: ExportTable<ConsentRow> = {
  name: 'consents',
  description: 'One row per signed consent. An amendment, a sub-study and joining again each add a row.',
  key: ['consent_number'],
  readRows: ({ snapshot, participantId, studyId, range }) =>
    selectConsents(snapshot, [participantId, studyId, range.to]),
  fields: [
    {
      name: 'consent_number',
      type: 'integer',
      description: "Counts the participant's consents in order of arrival",
      read: (row) => row.consentNumber,
    },
    { name: 'study_id', type: 'string', description: '"main" or a sub-study', read: (row) => row.studyId },
    { name: 'version', type: 'string', description: 'Version of the consent document', read: (row) => row.version },
    {
      name: 'content_hash',
      type: 'string',
      description: 'SHA-256 of the consent document',
      read: (row) => row.contentHash,
    },
    { name: 'signed_date', type: 'date', description: 'Local date of signing', read: (row) => row.signedDate },
    {
      name: 'withdrawn_date',
      type: 'date',
      description: 'UTC date of withdrawal; empty while the consent is open',
      read: (row) => row.withdrawnDate,
    },
  ],
};
