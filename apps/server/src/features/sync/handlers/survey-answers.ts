import { findInvalidAnswerIds, type SurveyAnswers, type SurveyDefinition } from '@daymark/domain';
import { sql, type RawBuilder } from 'kysely';
import { createInvalidRecordRejection, type UploadContext } from '../../../records/record-handler';

type AnsweredSurvey = { surveyId: string; definitionVersion: number; answers: SurveyAnswers };

export async function getAnsweredDefinition(
  { surveyId, definitionVersion }: AnsweredSurvey,
  context: UploadContext,
): Promise<SurveyDefinition> {
  const definition = await context.findSurveyDefinition(surveyId, definitionVersion);
  if (definition) return definition;
  throw createInvalidRecordRejection(`definitionVersion: survey "${surveyId}" has no version ${definitionVersion}`);
}

export async function assertValidAnswers(survey: AnsweredSurvey, context: UploadContext): Promise<void> {
  const [itemId] = findInvalidAnswerIds(await getAnsweredDefinition(survey, context), survey.answers);
  if (itemId !== undefined) throw createInvalidRecordRejection(`answers.${itemId}: does not fit the survey`);
}

/** Returns the `answers` of the row being updated, with every answered `text` item set to null. */
export function removeTextAnswers(surveyId: RawBuilder<string>): RawBuilder<string> {
  return sql`answers || (
    select coalesce(jsonb_object_agg(item ->> 'id', null), '{}')
    from survey_definitions, jsonb_array_elements(definition -> 'items') as item
    where survey_definitions.id = ${surveyId} and version = definition_version
      and item ->> 'type' = 'text' and answers ? (item ->> 'id')
  )`;
}
