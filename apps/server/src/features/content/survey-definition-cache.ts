import type { SurveyDefinition } from '@daymark/domain';
import type { Database, Queryable } from '../../database/database';

/** A published version never changes, so an entry is never invalidated. Misses are not cached. */
export type SurveyDefinitionCache = Map<string, SurveyDefinition>;

const cachesByDatabase = new WeakMap<Database, SurveyDefinitionCache>();

export function getSurveyDefinitionCache(database: Database): SurveyDefinitionCache {
  const cache: SurveyDefinitionCache = cachesByDatabase.get(database) ?? new Map();
  cachesByDatabase.set(database, cache);
  return cache;
}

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
