import { profileSchema, type Profile } from '@daymark/contracts';
import { computeAgeYears, type LocalDate } from '@daymark/domain';
import { definePreparedStatement } from '../../database/prepared-statement';
import type { ExportTable } from '../export-table';

/** Greater ages are rare enough to identify a person. */
const MAXIMUM_AGE_YEARS = 90;

type ParticipantRow = Partial<Profile> & { status: string; birthDate: LocalDate; joinedDate: LocalDate };

const selectParticipant = definePreparedStatement<ParticipantRow>(
  'export-participant',
  `select status, birth_date, has_ms, diagnosis_year, ms_type, sex, dominant_hand,
     (select min(signed_date) from consents where participant_id = $1) as joined_date
   from participants left join participant_profiles on participant_id = $1
   where id = $1`,
);

export const PARTICIPANTS_TABLE: ExportTable<ParticipantRow> = {
  name: 'participants',
  description:
    'One row per participant. Profile columns have the current value, and are empty until the profile is completed.',
  key: [],
  readRows: ({ snapshot, participantId }) => selectParticipant(snapshot, [participantId]),
  fields: [
    { name: 'joined_date', type: 'date', description: 'Date of the first consent', read: (row) => row.joinedDate },
    {
      name: 'status',
      type: 'string',
      description: 'A consented participant has not completed the profile',
      values: ['consented', 'active', 'withdrawn'],
      read: (row) => row.status,
    },
    {
      name: 'age_years',
      type: 'integer',
      description: `Age on joined_date; ${MAXIMUM_AGE_YEARS} stands for ${MAXIMUM_AGE_YEARS} or more`,
      read: (row) => Math.min(computeAgeYears(row.birthDate, row.joinedDate), MAXIMUM_AGE_YEARS),
    },
    {
      name: 'sex',
      type: 'string',
      description: 'Self-reported',
      values: profileSchema.shape.sex.options,
      read: (row) => row.sex,
    },
    {
      name: 'has_ms',
      type: 'string',
      description: 'Self-reported diagnosis; "no" is the comparison cohort',
      values: profileSchema.shape.hasMs.options,
      read: (row) => row.hasMs,
    },
    {
      name: 'ms_type',
      type: 'string',
      description: 'Relapsing-remitting, secondary or primary progressive, or clinically isolated syndrome',
      values: profileSchema.shape.msType.unwrap().options,
      read: (row) => row.msType,
    },
    {
      name: 'years_since_diagnosis',
      type: 'integer',
      description: 'Year of joining minus year of diagnosis; negative if the diagnosis came later',
      read: (row) => row.diagnosisYear && Number(row.joinedDate.slice(0, 4)) - row.diagnosisYear,
    },
    {
      name: 'dominant_hand',
      type: 'string',
      description: 'Self-reported',
      values: profileSchema.shape.dominantHand.options,
      read: (row) => row.dominantHand,
    },
  ],
};
