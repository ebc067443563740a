import { sql } from 'kysely';
import { defineRecordHandler } from '../../../records/record-handler';
import { assertValidAnswers, getAnsweredDefinition, removeTextAnswers } from './survey-answers';

/** A trigger on the table marks a second response for one survey and date as a conflict. */
export const surveyResponseHandler = defineRecordHandler({
  type: 'surveyResponse',
  table: 'surveyResponses',
  columns: {
    surveyId: 'text',
    date: 'date',
    definitionVersion: 'integer',
    answers: 'jsonb',
    state: 'text',
    submittedAt: 'timestamptz',
  },
  getStudyId: async ({ payload }, context) => (await getAnsweredDefinition(payload, context)).studyId,
  async toRow({ payload }, context) {
    await assertValidAnswers(payload, context);
    return payload;
  },
  toPayload: ({ surveyId, date, definitionVersion, answers, state, submittedAt }) => ({
    surveyId,
    date,
    definitionVersion,
    answers,
    state,
    submittedAt: submittedAt.toISOString(),
  }),
  async eraseFreeText(transaction, participantId) {
    await transaction
      .updateTable('surveyResponses')
      .set({ answers: removeTextAnswers(sql`survey_id`) })
      .where('participantId', '=', participantId)
      .execute();
  },
});
