import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table consent_documents (
      study_id text not null,
      version text not null,
      publication_order bigint generated always as identity,
      content_hash text not null,
      requires_reconsent boolean not null,
      document jsonb not null,
      published_at timestamptz not null,
      primary key (study_id, version)
    );

    create table survey_definitions (
      id text not null,
      version integer not null,
      study_id text not null,
      definition jsonb not null,
      published_at timestamptz not null,
      primary key (id, version)
    );

    create table sub_studies (
      id text primary key,
      title text not null,
      description text not null,
      consent_version text not null,
      open boolean not null
    );

    create table announcements (
      id text primary key,
      title text not null,
      body text not null,
      published_at timestamptz not null
    );

    create table content_state (
      is_only_row boolean primary key default true check (is_only_row),
      revision uuid not null default gen_random_uuid(),
      information jsonb not null default '{"contacts": [], "privacyPolicy": []}'
    );
    insert into content_state default values;
  `.execute(database);
}
