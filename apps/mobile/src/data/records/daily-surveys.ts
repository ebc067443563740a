import {
  DAILY_SURVEY_ID,
  getFactorValues,
  getSymptomScores,
  type DateRange,
  type LocalDate,
  type SurveyAnswers,
} from '@daymark/domain';
import type { AccountStore } from '../account-store';
import { listSurveyDefinitions } from '../account/study-content';
import { listRecords } from './record-repository';

export type DailySurvey = {
  date: LocalDate;
  answers: SurveyAnswers;
  /** By symptom key; a skipped slider has no key. */
  scores: Record<string, number>;
  /** 1 or 0 by factor key. */
  factors: Record<string, number>;
};

/**
 * Returns the submitted daily surveys in `range`, oldest first, each read through its own definition version.
 * A response to a version that this app cannot show is read through the newest one that it can.
 */
export function listDailySurveys(store: AccountStore, range: Partial<DateRange>): DailySurvey[] {
  const definitions = listSurveyDefinitions(store, DAILY_SURVEY_ID);
  return listRecords(store, 'surveyResponse', range).flatMap(
    ({ payload: { surveyId, definitionVersion, date, answers } }) => {
      const definition = definitions.find(({ version }) => version === definitionVersion) ?? definitions.at(-1);
      if (surveyId !== DAILY_SURVEY_ID || !definition) return [];
      return {
        date,
        answers,
        scores: getSymptomScores(definition, answers),
        factors: getFactorValues(definition, answers),
      };
    },
  );
}
