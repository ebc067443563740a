import type { SurveyDefinition } from '@daymark/domain';
import type { Queryable } from '../../database/database';
import { memoizePerDatabase } from '../../database/per-database';

/** A published version never changes, so an entry is never invalidated. Misses are not cached. */
export type SurveyDefinitionCache = Map<string, SurveyDefinition>;

export const getSurveyDefinitionCache = memoizePerDatabase((): SurveyDefinitionCache => new Map());

export function createSurveyDefinitionFinder(
  database: Queryable,
  cache: SurveyDefinitionCache,
): (surveyId: string, version: number) => Promise<SurveyDefinition | undefined> {
  return async (surveyId, version) => {
    const key = `${surveyId}/${version}`;
    if (!cache.has(key)) {
      const row = await database
        .selectFrom('surveyDefinitions')
        .select('definition')
        .where('id', '=', surveyId)
        .where('version', '=', version)
        .executeTakeFirst();
      if (row) cache.set(key, row.definition);
    }
    return cache.get(key);
  };
}
