import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table database_state (
      is_only_row boolean primary key default true check (is_only_row),
      epoch uuid not null default gen_random_uuid()
    );

    create table accounts (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text,
      created_at timestamptz not null
    );

    create table sessions (
      token_hash bytea primary key,
      account_id uuid references accounts on delete set null,
      is_withdrawn boolean not null default false,
      created_at timestamptz not null,
      last_used_at timestamptz not null
    );
    create index on sessions (account_id);

    create table challenges (
      id text primary key,
      purpose text not null check (purpose in ('signUp', 'signIn', 'resetPassword', 'reauthenticate', 'changeEmail')),
      email text not null,
      account_id uuid references accounts on delete cascade,
      code_hmac bytea not null,
      password_hash text,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );
    create index on challenges (email);
    create index on challenges (account_id);

    -- The columns are those that rate-limiter-flexible expects.
    create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);

    -- Every upload updates last_sequence; the spare room keeps the new row version on the same page.
    create table participants (
      id uuid primary key default gen_random_uuid(),
      account_id uuid unique references accounts on delete set null,
      subject_id uuid not null unique default gen_random_uuid(),
      date_shift_days integer not null default -1 - floor(random() * 365),
      birth_date date not null,
      us_resident boolean not null,
      reads_english boolean not null,
      owns_phone boolean not null,
      status text not null check (status in ('consented', 'active', 'withdrawn')),
      last_sequence bigint not null default 0,
      created_at timestamptz not null
    ) with (fillfactor = 70);

    create table consents (
      participant_id uuid not null references participants on delete cascade,
      id text not null,
      arrival_order bigint generated always as identity,
      study_id text not null,
      version text not null,
      content_hash text not null,
      signed_name text not null,
      signature_method text not null check (signature_method in ('drawn', 'typed')),
      signature_url text not null,
      pdf_url text,
      quiz_attempts jsonb not null,
      signed_at timestamptz not null,
      signed_date date not null,
      time_zone text not null,
      received_at timestamptz not null,
      emailed_at timestamptz,
      withdrawn_at timestamptz,
      primary key (participant_id, id)
    );

    create table mail_messages (
      id bigint generated always as identity primary key,
      kind text not null,
      recipient text not null,
      account_id uuid references accounts on delete cascade,
      participant_id uuid references participants on delete cascade,
      consent_id text,
      encrypted_code bytea,
      status text not null default 'queued' check (status in ('queued', 'retrying', 'sent', 'failed')),
      attempt_count integer not null default 0,
      last_error text,
      created_at timestamptz not null,
      expires_at timestamptz,
      sent_at timestamptz
    );
    create index on mail_messages (account_id);
    create index on mail_messages (participant_id, consent_id);

    -- participant_id has no foreign key, because an entry outlives the participant's erasure.
    create table audit_entries (
      id bigint generated always as identity primary key,
      occurred_at timestamptz not null,
      actor text not null,
      action text not null,
      participant_id uuid,
      details jsonb not null default '{}'
    );
    create index on audit_entries (participant_id);

    create function refuse_audit_change() returns trigger language plpgsql as $$
    begin
      raise exception 'audit_entries is append-only; % is not allowed', tg_op;
    end $$;
    create trigger audit_entries_append_only before update or delete or truncate on audit_entries
      for each statement execute function refuse_audit_change();
  `.execute(database);
}
