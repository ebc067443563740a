import { getSurveyResponseKey, type SurveyResponse } from '@daymark/contracts';
import {
  addDays,
  getWeekStart,
  listVisibleItems,
  type LocalDate,
  type SurveyDefinition,
  type SurveyItem,
} from '@daymark/domain';
import { useCallback } from 'react';
import {
  getProfile,
  getRecord,
  isCollectionPaused,
  listSurveyDefinitions,
  useLocalQuery,
  type AccountStore,
} from '../../data';

/**
 * - `unavailable`: no definition has been downloaded.
 * - `paused`: an amended consent awaits a signature.
 */
export type SurveyStatus =
  | { state: 'unavailable' | 'paused' }
  | { state: 'due'; definition: SurveyDefinition; questionCount: number }
  | { state: 'done'; definition: SurveyDefinition; response: SurveyResponse; nextDate: LocalDate };

/** A weekly response is dated on its Monday, so that one response per date also means one per week. */
export function getResponseDate(definition: SurveyDefinition, date: LocalDate): LocalDate {
  return definition.frequency === 'weekly' ? getWeekStart(date) : date;
}

export function listQuestions(store: AccountStore, definition: SurveyDefinition): SurveyItem[] {
  return listVisibleItems(definition, getProfile(store).hasMs ?? 'unsure');
}

/** Returns `version` of the survey, or the newest one if `version` is omitted or unknown. */
export function findDefinition(store: AccountStore, surveyId: string, version?: number): SurveyDefinition | undefined {
  const definitions = listSurveyDefinitions(store, surveyId);
  return definitions.find((definition) => definition.version === version) ?? definitions.at(-1);
}

export function getSurveyStatus(store: AccountStore, surveyId: string, date: LocalDate): SurveyStatus {
  const definition = findDefinition(store, surveyId);
  if (!definition) return { state: 'unavailable' };

  const responseKey = getSurveyResponseKey({ surveyId, date: getResponseDate(definition, date) });
  const response = getRecord(store, 'surveyResponse', responseKey)?.payload;
  if (response) {
    return {
      state: 'done',
      definition: findDefinition(store, surveyId, response.definitionVersion) ?? definition,
      response,
      nextDate: addDays(response.date, definition.frequency === 'weekly' ? 7 : 1),
    };
  }
  if (isCollectionPaused(store, definition.studyId)) return { state: 'paused' };
  const questionCount = listQuestions(store, definition).length;
  return questionCount > 0 ? { state: 'due', definition, questionCount } : { state: 'unavailable' };
}

export function useSurveyStatus(surveyId: string, date: LocalDate): SurveyStatus {
  return useLocalQuery(useCallback((store) => getSurveyStatus(store, surveyId, date), [surveyId, date]));
}
