import { LIBRARY_PAGE_SIZE, type LibrarySearchRequest, type LibrarySearchResponse } from '@daymark/contracts';
import {
  CRISIS_ENTRY,
  interpretQuery,
  LIBRARY_CONTENT_TYPES,
  RELATED_GUIDE_COUNT,
  type LibraryContentType,
  type LibraryEntry,
  type LibraryQuery,
} from '@daymark/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable } from '../../database/database';
import { getSearchLanguage } from './library-state';
import { buildClauseMatch, buildOrder, buildTopicGuideMatch } from './search-expressions';

type Matches = { condition: RawBuilder<boolean>; counts: LibrarySearchResponse['counts'] };

const hasMatch = ({ counts }: Matches): boolean => Object.values(counts).some((count) => count > 0);

async function countMatches(database: Queryable, condition: RawBuilder<boolean>): Promise<Matches> {
  const countType = (type: LibraryContentType): RawBuilder<number> =>
    sql`count(*) filter (where content_type = ${sql.lit(type)})`;
  const counts = await database
    .selectFrom('libraryEntries')
    .select(LIBRARY_CONTENT_TYPES.map((type) => countType(type).as(type)))
    .where(condition)
    .executeTakeFirstOrThrow();
  return { condition, counts };
}

/** Follows the rules of `searchEntries`, which the phone runs offline. */
async function findMatches(database: Queryable, request: LibrarySearchRequest, query: LibraryQuery): Promise<Matches> {
  const filter = sql.join(
    [
      sql`not is_hidden`,
      ...(request.topic ? [sql`topics @> ${[request.topic]}::text[]`] : []),
      ...(query.isCrisis ? [sql`url <> ${CRISIS_ENTRY.url}`] : []),
    ],
    sql` and `,
  );
  const countWhere = (match: RawBuilder<unknown>): Promise<Matches> =>
    countMatches(database, sql`${filter} and (${match})`);
  if (request.query.trim() === '') return countWhere(sql`true`);

  const everyClause = buildClauseMatch(query, 'every');
  const topicGuide = buildTopicGuideMatch(query);
  if (query.isSpecific && query.topicWeights.length > 0 && hasMatch(await countWhere(everyClause))) {
    const relatedGuideIds = sql`select id from library_entries where ${filter} and ${topicGuide}
      order by ${buildOrder(query, 'guide', request.topic)} limit ${RELATED_GUIDE_COUNT}`;
    return countWhere(sql`${everyClause} or id = any(array(${relatedGuideIds}))`);
  }
  const matches = await countWhere(sql`${everyClause} or ${topicGuide}`);
  return hasMatch(matches) || query.clauses.length < 2 ? matches : countWhere(buildClauseMatch(query, 'some'));
}

/** Ranks only the content types that the page reaches, so a first page of guides never sorts the research. */
async function loadPage(
  database: Queryable,
  { condition, counts }: Matches,
  page: { contentTypes: readonly LibraryContentType[]; offset: number; query: LibraryQuery; topic?: string },
): Promise<LibraryEntry[]> {
  const entries: LibraryEntry[] = [];
  let remainingOffset = page.offset;
  for (const contentType of page.contentTypes) {
    if (remainingOffset < counts[contentType] && entries.length < LIBRARY_PAGE_SIZE) {
      const rows = await database
        .selectFrom('libraryEntries')
        .select(['title', 'summary', 'url', 'source', 'contentType', 'topics'])
        .where(condition)
        .where('contentType', '=', contentType)
        .orderBy(buildOrder(page.query, contentType, page.topic))
        .offset(remainingOffset)
        .limit(LIBRARY_PAGE_SIZE - entries.length)
        .execute();
      entries.push(...rows);
    }
    remainingOffset = Math.max(0, remainingOffset - counts[contentType]);
  }
  return entries;
}

export async function searchLibrary(
  database: Queryable,
  request: LibrarySearchRequest,
): Promise<LibrarySearchResponse> {
  const { offset } = request;
  const language = await getSearchLanguage(database);
  const query = interpretQuery(request.query, language, { isExact: request.spelling === 'exact' });
  const matches = await findMatches(database, request, query);
  const contentTypes = LIBRARY_CONTENT_TYPES.filter((type) => type === (request.contentType ?? type));
  const entries = await loadPage(database, matches, { contentTypes, offset, query, topic: request.topic });
  const matchCount = contentTypes.reduce((total, type) => total + matches.counts[type], 0);
  return {
    entries: query.isCrisis && offset === 0 ? [CRISIS_ENTRY, ...entries] : entries,
    counts: matches.counts,
    correctedQuery: query.correctedText,
    isCrisis: query.isCrisis,
    nextOffset: offset + LIBRARY_PAGE_SIZE < matchCount ? offset + LIBRARY_PAGE_SIZE : null,
  };
}
