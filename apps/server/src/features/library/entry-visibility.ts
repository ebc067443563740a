import type { Queryable } from '../../database/database';
import { getUrlKey } from './entry-url';

export async function countVisibleEntries(database: Queryable): Promise<number> {
  const { count } = await database
    .selectFrom('libraryEntries')
    .select((expression) => expression.fn.countAll<number>().as('count'))
    .where('isHidden', '=', false)
    .executeTakeFirstOrThrow();
  return count;
}

export async function listHiddenUrls(database: Queryable): Promise<string[]> {
  const rows = await database.selectFrom('libraryEntries').select('url').where('isHidden', '=', true).execute();
  return rows.map(({ url }) => url);
}

/** Hides or shows the entries at `urls`, and returns their titles. The row stays, so no import can add it again. */
export async function setEntriesHidden(database: Queryable, urls: URL[], isHidden: boolean): Promise<string[]> {
  if (urls.length === 0) return [];
  const rows = await database
    .updateTable('libraryEntries')
    .set({ isHidden })
    .where('urlKey', 'in', urls.map(getUrlKey))
    .returning('title')
    .execute();
  return rows.map(({ title }) => title);
}
