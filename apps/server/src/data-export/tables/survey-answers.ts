import { FEEDBACK_SURVEY_ID, type LocalDate, type SurveyDefinition } from '@daymark/domain';
import { definePreparedStatement } from '../../database/prepared-statement';
import {
  DATE_FIELD,
  listScopeParameters,
  SCOPE_CONDITION,
  SUBJECT_ID_FIELD,
  toSnakeCase,
  type ExportTable,
  type Field,
} from '../export-table';
import { listCollectionFields, type CollectedRow } from './collection-fields';
import { listItemFields, type AnsweredRow } from './survey-item-fields';

type ResponseRow = AnsweredRow & CollectedRow & { date: LocalDate };

const selectResponses = definePreparedStatement<ResponseRow>(
  'export-survey-responses',
  `select date, definition_version, answers, submitted_at as occurred_at, time_zone, consent_version
   from survey_responses where ${SCOPE_CONDITION} and survey_id = $5 order by date`,
);

const RESPONSE_FIELDS: Field<ResponseRow>[] = [
  { ...DATE_FIELD, description: 'The local date that the answers are about; for a weekly survey, its Monday' },
  ...listCollectionFields('submission'),
  {
    name: 'survey_version',
    type: 'integer',
    description: 'The version that was answered',
    read: (row) => row.definitionVersion,
  },
];

function createSurveyTable(versions: SurveyDefinition[]): ExportTable<ResponseRow> {
  const { id, title, studyId } = versions.at(-1)!;
  const reservedNames = [SUBJECT_ID_FIELD, ...RESPONSE_FIELDS].map(({ name }) => name);
  return {
    name: `survey_answers_${toSnakeCase(id)}`,
    description: `One row per response to "${title}", of the study "${studyId}". Text questions are left out.`,
    key: ['date'],
    fields: [...RESPONSE_FIELDS, ...listItemFields(versions, reservedNames)],
    readRows: (scope) => selectResponses(scope.snapshot, [...listScopeParameters(scope), id]),
  };
}

/** Returns one table per survey. Feedback about the app is not study data. */
export function listSurveyTables(definitions: SurveyDefinition[]): ExportTable<ResponseRow>[] {
  const surveyIds = [...new Set(definitions.map(({ id }) => id))].filter((id) => id !== FEEDBACK_SURVEY_ID).sort();
  return surveyIds.map((surveyId) =>
    createSurveyTable(
      definitions.filter(({ id }) => id === surveyId).sort((first, second) => first.version - second.version),
    ),
  );
}
