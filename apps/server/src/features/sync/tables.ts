import type { Feedback, Profile, ProfileField, SharingPreference, SurveyResponse } from '@daymark/contracts';
import type { SurveyAnswers } from '@daymark/domain';
import type { JsonColumn } from '../../database/core-tables';
import type { RecordColumns } from '../../records/record-table';

type AnswersColumn = { answers: JsonColumn<SurveyAnswers> };

export type SyncTables = {
  /** The parent of every record table. It has no rows of its own. */
  records: RecordColumns;
  surveyResponses: RecordColumns &
    Omit<SurveyResponse, 'answers' | 'submittedAt'> &
    AnswersColumn & { submittedAt: Date };
  feedback: RecordColumns & Omit<Feedback, 'answers'> & AnswersColumn;
  profileFields: RecordColumns & { field: ProfileField['field']; value: JsonColumn<ProfileField['value']> };
  sharingPreferences: RecordColumns & SharingPreference;
  /** A view with the newest value of each profile field, for participants who have uploaded one. */
  participantProfiles: { participantId: string } & { [Field in keyof Profile]: Profile[Field] | null };
};
