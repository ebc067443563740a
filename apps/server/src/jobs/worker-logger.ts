import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../logger';

/** Forwards graphile-worker's errors without their text, which quotes the message of the error that a job threw. */
export function createWorkerLogger(logger?: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, _message, meta) => {
    if (level !== 'error') return;
    const job = meta?.job as { task_identifier: string; attempts: number } | undefined;
    logger?.error({ err: meta?.error, job: job?.task_identifier, attemptCount: job?.attempts }, 'job worker error');
  });
}
