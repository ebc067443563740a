import { MAIN_STUDY_ID } from '@daymark/contracts';
import { DAILY_SURVEY_ID, TASK_TYPES, type InvalidReason, type LocalDate, type TaskType } from '@daymark/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Queryable } from '../database/database';
import type { FollowUpGroup } from './retention';

export const INACTIVITY_DAY_COUNT = 14;

export type Cohort = 'ms' | 'comparison' | 'other';

export type StudyStatistics = {
  today: LocalDate;
  enrollment: { cohort: Cohort; weekStart: LocalDate; participantCount: number }[];
  followUp: (FollowUpGroup & { cohort: Cohort })[];
  /** `week` 1 starts on the day of joining. */
  adherence: { week: number; participantCount: number; surveyShare: number; taskShare: number }[];
  taskOutcomes: { taskType: TaskType; invalidReason: InvalidReason | null; attemptCount: number }[];
  /** `week` is the study week of the last withdrawal, and null for those who are in the study now. */
  membership: { studyId: string; week: number | null; participantCount: number }[];
};

const MEMBERS = sql`
  select id as participant_id, status, joined_date,
    case has_ms when 'yes' then 'ms' when 'no' then 'comparison' else 'other' end as cohort
  from participants
  join (select participant_id as id, min(signed_date) as joined_date from consents group by 1) as joined using (id)
  left join participant_profiles on participant_id = id`;

const ENROLLMENT = sql`
  select cohort, date_trunc('week', joined_date)::date as week_start, count(*) as participant_count
  from (${MEMBERS}) as members group by 1, 2 order by 2`;

// Dates after today come from a wrong clock. Health values are not entries, because they arrive without any action.
function selectFollowUp(today: LocalDate): RawBuilder<unknown> {
  return sql`
    select cohort, last_date - joined_date as day_count, count(*) as participant_count,
      count(*) filter (where status = 'withdrawn' or ${today}::date - last_date >= ${INACTIVITY_DAY_COUNT}) as ended_count
    from (
      select members.*, greatest(joined_date, entries.last_date) as last_date
      from (${MEMBERS}) as members
      left join (
        select participant_id, max(date) as last_date
        from (
          select participant_id, date from survey_responses union all select participant_id, date from task_results
        ) as entries
        where date <= ${today} group by 1
      ) as entries using (participant_id)
    ) as follow_up
    group by 1, 2`;
}

/** A participant's week counts once it is over, and only if a consent covered all of it. */
function selectAdherence(today: LocalDate): RawBuilder<unknown> {
  const weekIndex = sql`floor((date - joined_date) / 7.0::float8)::integer`;
  return sql`
    select week_index + 1 as week, count(*) as participant_count,
      avg(survey_count)::float8 / 7 as survey_share, avg(task_count)::float8 / ${TASK_TYPES.length} as task_share
    from (${MEMBERS}) as members, lateral (
      select week_index, count(*) filter (where is_survey) as survey_count, count(distinct task_type) as task_count
      from (
        select generate_series(0, (${today}::date - joined_date) / 7 - 1) as week_index,
          false as is_survey, null as task_type
        union all
        select ${weekIndex}, true, null from survey_responses
        where participant_id = members.participant_id and survey_id = ${DAILY_SURVEY_ID} and not is_conflict
        union all
        select ${weekIndex}, false, task_type from task_results where participant_id = members.participant_id and valid
      ) as entries
      group by week_index
    ) as weeks
    where joined_date + 7 * (week_index + 1) <= ${today} and exists (
      select from consents
      where participant_id = members.participant_id and study_id = ${MAIN_STUDY_ID}
        and signed_date <= joined_date + 7 * week_index
        and coalesce((withdrawn_at at time zone 'UTC')::date, 'infinity') >= joined_date + 7 * (week_index + 1)
    )
    group by 1 order by 1`;
}

const TASK_OUTCOMES = sql`select task_type, invalid_reason, count(*) as attempt_count from task_results group by 1, 2`;

const MEMBERSHIP = sql`
  select study_id, week, count(*) as participant_count
  from (
    select study_id, case when bool_and(withdrawn_at is not null)
      then greatest((max(withdrawn_at) at time zone 'UTC')::date - min(signed_date), 0) / 7 + 1 end as week
    from consents group by study_id, participant_id
  ) as memberships
  group by 1, 2 order by study_id <> ${MAIN_STUDY_ID}, 1, 2`;

/** Returns counts and shares only; no row is about one participant. */
export async function readStudyStatistics(snapshot: Queryable, today: LocalDate): Promise<StudyStatistics> {
  const selectRows = async <Row>(query: RawBuilder<unknown>): Promise<Row[]> =>
    (await query.execute(snapshot)).rows as Row[];
  return {
    today,
    enrollment: await selectRows(ENROLLMENT),
    followUp: await selectRows(selectFollowUp(today)),
    adherence: await selectRows(selectAdherence(today)),
    taskOutcomes: await selectRows(TASK_OUTCOMES),
    membership: await selectRows(MEMBERSHIP),
  };
}
