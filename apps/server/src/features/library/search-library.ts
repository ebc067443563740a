import { LIBRARY_PAGE_SIZE, type LibrarySearchRequest, type LibrarySearchResponse } from '@daymark/contracts';
import {
  CRISIS_ENTRY,
  interpretQuery,
  LIBRARY_CONTENT_TYPES,
  type LibraryContentType,
  type LibraryEntry,
  type LibraryQuery,
} from '@daymark/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable } from '../../database/database';
import { getSearchLanguage } from './library-state';
import { buildFullMatch, buildOrder, buildPartialMatch } from './search-expressions';

type Matches = { condition: RawBuilder<boolean>; counts: LibrarySearchResponse['counts'] };

async function countMatches(database: Queryable, conditions: RawBuilder<boolean>[]): Promise<Matches> {
  const condition = sql<boolean>`${sql.join([sql`not is_hidden`, ...conditions], sql` and `)}`;
  const countType = (type: LibraryContentType): RawBuilder<number> =>
    sql`count(*) filter (where content_type = ${sql.lit(type)})`;
  const counts = await database
    .selectFrom('libraryEntries')
    .select(LIBRARY_CONTENT_TYPES.map((type) => countType(type).as(type)))
    .where(condition)
    .executeTakeFirstOrThrow();
  return { condition, counts };
}

async function findMatches(database: Queryable, request: LibrarySearchRequest, query: LibraryQuery): Promise<Matches> {
  const filters = [
    ...(request.topic ? [sql<boolean>`topics @> ${[request.topic]}::text[]`] : []),
    ...(query.isCrisis ? [sql<boolean>`url <> ${CRISIS_ENTRY.url}`] : []),
  ];
  if (request.query.trim() === '') return countMatches(database, filters);
  const fullMatches = await countMatches(database, [...filters, buildFullMatch(query)]);
  const hasFullMatch = Object.values(fullMatches.counts).some((count) => count > 0);
  if (hasFullMatch || query.clauses.length < 2) return fullMatches;
  return countMatches(database, [...filters, buildPartialMatch(query)]);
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
