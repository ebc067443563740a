import { sql } from 'kysely';
import type { Queryable } from '../database/database';
import type { Services } from '../services';

/** The delay between attempts grows to about 6 hours, so this many attempts span more than three weeks. */
const MAXIMUM_ATTEMPT_COUNT = 100;

/** A job that throws is retried, and a job can run twice after a crash, so `run` must be idempotent. */
export type Job<Payload = unknown> = {
  name: string;
  /** A crontab schedule in UTC. One process runs each occurrence. */
  schedule?: string;
  run(payload: Payload, services: Services): Promise<void>;
};

export function defineJob<Payload>(job: Job<Payload>): Job<Payload> {
  return job;
}

/** The job exists only if `transaction` commits. `payload` is stored as plain JSON, so pass ids and nothing else. */
export async function enqueueJob<Payload>(transaction: Queryable, job: Job<Payload>, payload: Payload): Promise<void> {
  await sql`
    select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}, max_attempts => ${MAXIMUM_ATTEMPT_COUNT})
  `.execute(transaction);
}
