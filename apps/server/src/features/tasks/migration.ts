import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../../records/record-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(
    database,
    'task_results',
    sql`
      task_type text not null,
      date date not null,
      started_at timestamptz not null,
      duration_sec double precision not null,
      scores jsonb not null,
      hand text,
      valid boolean not null,
      invalid_reason text,
      declines jsonb not null,
      walking_aid text,
      dominant_hand text,
      attempt_number integer not null,
      practice_count integer not null,
      protocol_version integer not null,
      scoring_version integer not null,
      random_seed bigint not null,
      device_model text not null,
      operating_system text not null,
      target_sizes jsonb not null,
      check (valid = (invalid_reason is null))
    `,
  );
  await sql`
    create table task_raw_events (
      participant_id uuid not null,
      task_result_id text not null,
      raw json not null,
      primary key (participant_id, task_result_id),
      foreign key (participant_id, task_result_id) references task_results (participant_id, id) on delete cascade
    );

    create table task_rescores (
      participant_id uuid not null,
      task_result_id text not null,
      scoring_version integer not null,
      scores jsonb not null,
      valid boolean not null,
      invalid_reason text,
      rescored_at timestamptz not null,
      primary key (participant_id, task_result_id, scoring_version),
      foreign key (participant_id, task_result_id) references task_results (participant_id, id) on delete cascade
    );
  `.execute(database);
}
