import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../../records/record-table';

async function createSurveyResponses(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(
    database,
    'survey_responses',
    sql`
      survey_id text not null,
      date date not null,
      definition_version integer not null,
      answers jsonb not null,
      state text not null check (state = 'submitted'),
      submitted_at timestamptz not null
    `,
  );
  await sql`
    create unique index on survey_responses (participant_id, survey_id, date) where not is_conflict;

    -- A row trigger also sees the earlier rows of its own statement, so one batch can hold both responses.
    create function mark_survey_conflict() returns trigger language plpgsql as $$
    begin
      new.is_conflict := exists (
        select from survey_responses
        where participant_id = new.participant_id and survey_id = new.survey_id and date = new.date and not is_conflict
      );
      return new;
    end $$;
    create trigger mark_survey_conflict before insert on survey_responses
      for each row when (not new.is_conflict) execute function mark_survey_conflict();
  `.execute(database);
}

async function createProfileFields(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(database, 'profile_fields', sql`field text not null, value jsonb`);
  await sql`
    create view participant_profiles as
    select participant_id, profile ->> 'hasMs' as has_ms, (profile ->> 'diagnosisYear')::integer as diagnosis_year,
      profile ->> 'msType' as ms_type, profile ->> 'sex' as sex, profile ->> 'dominantHand' as dominant_hand,
      profile ->> 'reminderTime' as reminder_time, profile ->> 'timezone' as timezone
    from (
      -- Of repeated keys, jsonb keeps the last.
      select participant_id, jsonb_object_agg(field, value order by sequence) as profile
      from profile_fields group by participant_id
    ) as profiles
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table records (
      participant_id uuid not null,
      sequence bigint not null,
      recorded_at timestamptz not null,
      received_at timestamptz not null,
      is_conflict boolean not null default false,
      id text collate "C" not null,
      study_id text not null,
      consent_version text not null,
      time_zone text not null,
      constraint records_has_no_rows check (false) no inherit
    )
  `.execute(database);
  await createSurveyResponses(database);
  await createProfileFields(database);
  await createRecordTable(
    database,
    'feedback',
    sql`date date not null, definition_version integer, answers jsonb not null, volunteer boolean not null, note text`,
  );
  await createRecordTable(
    database,
    'sharing_preferences',
    sql`key text not null, is_enabled boolean not null, date date not null`,
  );
}
