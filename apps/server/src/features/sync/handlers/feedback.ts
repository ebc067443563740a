import { FEEDBACK_SURVEY_ID } from '@daymark/domain';
import { sql } from 'kysely';
import { createInvalidRecordRejection, defineRecordHandler } from '../../../records/record-handler';
import { assertValidAnswers, removeTextAnswers } from './survey-answers';

export const feedbackHandler = defineRecordHandler({
  type: 'feedback',
  table: 'feedback',
  columns: { date: 'date', definitionVersion: 'integer', answers: 'jsonb', volunteer: 'boolean', note: 'text' },
  async toRow({ payload }, context) {
    const { definitionVersion, answers } = payload;
    if (definitionVersion !== null) {
      await assertValidAnswers({ surveyId: FEEDBACK_SURVEY_ID, definitionVersion, answers }, context);
    } else if (Object.keys(answers).length > 0) {
      throw createInvalidRecordRejection('definitionVersion: is required with answers');
    }
    return payload;
  },
  toPayload: ({ date, definitionVersion, answers, volunteer, note }) => ({
    date,
    definitionVersion,
    answers,
    volunteer,
    note,
  }),
  async eraseFreeText(transaction, participantId) {
    await transaction
      .updateTable('feedback')
      .set({ note: null, answers: removeTextAnswers(sql`${FEEDBACK_SURVEY_ID}`) })
      .where('participantId', '=', participantId)
      .execute();
  },
});
