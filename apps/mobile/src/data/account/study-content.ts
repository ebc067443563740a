import { surveyDefinitionSchema, type StudyContent } from '@daymark/contracts';
import type { SurveyDefinition } from '@daymark/domain';
import type { AccountStore } from '../account-store';
import { defineStoredValue } from '../database/value-store';

/** The last response of `GET /study-content`, without the survey definitions. */
export const STUDY_CONTENT = defineStoredValue<Omit<StudyContent, 'surveyDefinitions'> | null>('studyContent', null);

const SURVEY_DEFINITIONS = defineStoredValue<SurveyDefinition[]>('surveyDefinitions', []);

/** The app version that stored the definitions. A later version may be able to show more of them. */
const CONTENT_APP_VERSION = defineStoredValue<string | null>('contentAppVersion', null);

export function isStudyContentCurrent(store: AccountStore, current: { revision: string; appVersion: string }): boolean {
  return (
    store.values.get(STUDY_CONTENT)?.revision === current.revision &&
    store.values.get(CONTENT_APP_VERSION) === current.appVersion
  );
}

/** Keeps the survey definitions that this app can show, so an older app stays on an older version. */
export function saveStudyContent(
  store: AccountStore,
  { surveyDefinitions, ...content }: StudyContent,
  appVersion: string,
): void {
  const definitions = surveyDefinitions
    .flatMap((definition) => surveyDefinitionSchema.safeParse(definition).data ?? [])
    .sort((first, second) => first.version - second.version);
  store.database.transact(() => {
    store.values.set(STUDY_CONTENT, content);
    store.values.set(SURVEY_DEFINITIONS, definitions);
    store.values.set(CONTENT_APP_VERSION, appVersion);
  });
}

/** Returns every version of `surveyId`, or of every survey, oldest first. It is empty before the first download. */
export function listSurveyDefinitions(store: AccountStore, surveyId?: string): SurveyDefinition[] {
  return store.values
    .get(SURVEY_DEFINITIONS)
    .filter((definition) => surveyId === undefined || definition.id === surveyId);
}
