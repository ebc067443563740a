import { DAILY_SURVEY_ID, type SurveyAnswers } from '@daymark/domain';
import type { NewRecord } from '../data/records/save-record';

export function buildSurveyRecord(date: string, answers: SurveyAnswers = { fatigue: 5 }): NewRecord<'surveyResponse'> {
  const submittedAt = `${date}T23:00:00.000Z`;
  return {
    type: 'surveyResponse',
    payload: { surveyId: DAILY_SURVEY_ID, date, definitionVersion: 1, answers, state: 'submitted', submittedAt },
  };
}
