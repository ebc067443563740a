import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table library_entries (
      id integer generated always as identity primary key,
      content_type text not null check (content_type in ('guide', 'trial', 'research')),
      is_hidden boolean not null default false,
      has_assigned_topics boolean not null,
      starter_index integer,
      topics text[] not null,
      search_vector tsvector not null generated always as (
        setweight(to_tsvector('english', title_words), 'A') || setweight(to_tsvector('english', summary_words), 'B')
      ) stored,
      title text not null,
      summary text not null,
      url text not null check (url like 'https://%'),
      url_key text not null unique,
      source text not null,
      title_words text not null,
      summary_words text not null,
      updated_at timestamptz not null default now()
    );
    create index library_entries_search_vector on library_entries using gin (search_vector) with (fastupdate = off);
    -- The first page of a search reads only guides, which this index finds without visiting the research.
    create index library_entries_guides on library_entries using gin (search_vector, topics) with (fastupdate = off)
      where content_type = 'guide';
    create index library_entries_topics on library_entries using gin (topics) with (fastupdate = off);
    create index library_entries_visible on library_entries (content_type) where not is_hidden;
    create index library_entries_hidden on library_entries (url) where is_hidden;

    create table library_state (
      is_singleton boolean primary key default true check (is_singleton),
      revision integer not null default 0,
      vocabulary json,
      word_counts json not null default '[]'
    );
    insert into library_state default values;
  `.execute(database);
}
