import { sql } from 'kysely';
import { defineJob } from './job';

const LOCK_TIMEOUT = '1 minute';

/**
 * A job stays locked if its process is killed, or if PostgreSQL is down when it ends. graphile-worker releases such a
 * lock only after 4 hours. A job that is merely slow runs a second time, which every job allows.
 */
export const releaseStaleJobsJob = defineJob({
  name: 'releaseStaleJobs',
  schedule: '* * * * *',
  async run(_payload, { database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - ${LOCK_TIMEOUT}::interval
      ))
    `.execute(database);
  },
});
