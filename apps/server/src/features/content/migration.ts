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

    create table sub_studies (
      id text primary key,
      title text not null,
      description text not null,
      consent_version text not null,
      open boolean not null
    );
  `.execute(database);
}
