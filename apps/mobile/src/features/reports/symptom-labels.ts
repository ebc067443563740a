import { DAILY_SURVEY_ID, listSymptoms, type MetricLabel } from '@daymark/domain';
import { listSurveyDefinitions, useLocalQuery, type AccountStore } from '../../data';

export function listDailySymptoms(store: AccountStore): MetricLabel[] {
  return listSymptoms(listSurveyDefinitions(store, DAILY_SURVEY_ID));
}

export type GetSymptomLabel = (symptomKey: string) => string;

/** A report from a phone with a newer survey version can name a symptom that this app has no label for. */
export function useSymptomLabel(): GetSymptomLabel {
  const symptoms = useLocalQuery(listDailySymptoms);
  return (symptomKey) => symptoms.find(({ key }) => key === symptomKey)?.label ?? 'Another symptom';
}
