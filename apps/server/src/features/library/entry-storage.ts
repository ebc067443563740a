import { splitWords, type LibraryEntry } from '@daymark/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../database/database';

export type StoredEntry = LibraryEntry & { urlKey: string; hasAssignedTopics: boolean; starterIndex: number | null };

export async function findStoredEntries(database: Queryable, urlKeys: string[]): Promise<Map<string, StoredEntry>> {
  const rows = await database
    .selectFrom('libraryEntries')
    .select(['title', 'summary', 'url', 'source', 'contentType', 'topics'])
    .select(['urlKey', 'hasAssignedTopics', 'starterIndex'])
    .where(sql<boolean>`url_key = any(${urlKeys}::text[])`)
    .execute();
  return new Map(rows.map((row) => [row.urlKey, row]));
}

/** Upserts by `urlKey`, which must be unique within `entries`. A hidden entry stays hidden. */
export async function writeEntries(database: Queryable, entries: StoredEntry[]): Promise<void> {
  const rows = entries.map((entry) => ({
    ...entry,
    titleWords: splitWords(entry.title).join(' '),
    summaryWords: splitWords(entry.summary).join(' '),
  }));
  await sql`
    insert into library_entries
      (title, summary, url, source, content_type, topics, url_key, has_assigned_topics, starter_index, title_words,
       summary_words)
    select * from json_to_recordset(${JSON.stringify(rows)}::json) as entry
      (title text, summary text, url text, source text, "contentType" text, topics text[], "urlKey" text,
       "hasAssignedTopics" boolean, "starterIndex" integer, "titleWords" text, "summaryWords" text)
    on conflict (url_key) do update set
      title = excluded.title, summary = excluded.summary, url = excluded.url, source = excluded.source,
      content_type = excluded.content_type, topics = excluded.topics,
      has_assigned_topics = excluded.has_assigned_topics, starter_index = excluded.starter_index,
      title_words = excluded.title_words, summary_words = excluded.summary_words, updated_at = now()
  `.execute(database);
}

export function isSameEntry(entry: StoredEntry, storedEntry: StoredEntry | undefined): boolean {
  const fields = Object.keys(entry) as (keyof StoredEntry)[];
  return storedEntry !== undefined && fields.every((field) => String(entry[field]) === String(storedEntry[field]));
}
