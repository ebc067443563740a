import { parseCronItems, run, runOnce, type RunnerOptions } from 'graphile-worker';
import { createPool } from '../database/database';
import { FEATURES } from '../features';
import type { Services } from '../services';
import { releaseStaleJobsJob } from './release-stale-jobs';
import { createWorkerLogger } from './worker-logger';

const CONCURRENT_JOB_COUNT = 3;

/** One connection listens for new jobs; the other claims and completes them. */
const WORKER_POOL_SIZE = 2;

const JOBS = [releaseStaleJobsJob, ...FEATURES.flatMap((feature) => feature.jobs)];

function buildRunnerOptions(services: Services): RunnerOptions {
  return {
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, (payload) => job.run(payload, services)])),
    logger: createWorkerLogger(services.logger),
    noHandleSignals: true,
  };
}

/** Runs queued and scheduled jobs. `stop` waits for those in progress. */
export async function startJobWorker(services: Services): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool(services.config.databaseUrl, { poolSize: WORKER_POOL_SIZE, logger: services.logger });
  // graphile-worker does not await the statement that ends a job, so a database outage would end the process.
  const logRejection = (error: unknown): void => services.logger.error({ err: error }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);
  const runner = await run({
    ...buildRunnerOptions(services),
    pgPool,
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
      process.off('unhandledRejection', logRejection);
    },
  };
}

/** Runs jobs one at a time until none is due. */
export async function runDueJobs(services: Services): Promise<void> {
  // Without batching, runOnce resolves before the last job's outcome is stored.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  await runOnce({ ...buildRunnerOptions(services), pgPool: services.database.pool, preset });
}
