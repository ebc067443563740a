import { MS_PER_MINUTE } from '@daymark/domain';
import { createEmitter } from '../../platform/ports/emitter';
import type { DataPlatform } from '../../platform/ports/platform';

const FIRST_RETRY_DELAYS_MINUTES = [1, 5];
const LATER_RETRY_DELAY_MINUTES = 30;

function getRetryDelayMs(failureCount: number): number {
  return (FIRST_RETRY_DELAYS_MINUTES[failureCount - 1] ?? LATER_RETRY_DELAY_MINUTES) * MS_PER_MINUTE;
}

export type RunStatus = {
  isRunning: boolean;
  /** Why the last run failed, or null if it succeeded. */
  error: unknown;
};

export type RetryingRunner = {
  /** Resolves, and never rejects, when a run that started after this call has ended. */
  run(): Promise<RunStatus>;
  /** Runs `work` between runs, so that no response of an earlier run overwrites its result. */
  runExclusive<Result>(work: () => Promise<Result>): Promise<Result>;
  getStatus(): RunStatus;
  subscribe(listener: (status: RunStatus) => void): () => void;
  stop(): void;
};

/** Runs `task` one call at a time: on request, on foreground, on reconnect, and with backoff after a failure. */
export function createRetryingRunner(
  { clock, lifecycle, network }: Pick<DataPlatform, 'clock' | 'lifecycle' | 'network'>,
  task: () => Promise<void>,
): RetryingRunner {
  const changes = createEmitter<RunStatus>();
  let status: RunStatus = { isRunning: false, error: null };
  let failureCount = 0;
  let isStopped = false;
  let cancelRetry = (): void => {};
  let lastWork: Promise<unknown> = Promise.resolve();
  let waitingRun: Promise<RunStatus> | null = null;

  function setStatus(newStatus: RunStatus): void {
    status = newStatus;
    if (!isStopped) changes.emit(status);
  }

  function runExclusive<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastWork.then(work, work);
    lastWork = result;
    return result;
  }

  async function runTask(): Promise<RunStatus> {
    waitingRun = null;
    if (isStopped) return status;
    cancelRetry();
    setStatus({ ...status, isRunning: true });
    let error: unknown = null;
    try {
      await task();
      failureCount = 0;
    } catch (taskError) {
      error = taskError;
      failureCount += 1;
      if (!isStopped) cancelRetry = clock.schedule(() => void requestRun(), getRetryDelayMs(failureCount));
    }
    setStatus({ isRunning: false, error });
    return status;
  }

  function requestRun(): Promise<RunStatus> {
    waitingRun ??= runExclusive(runTask);
    return waitingRun;
  }

  const unsubscribeFunctions = [
    lifecycle.subscribe((state) => state === 'active' && void requestRun()),
    network.subscribe((isConnected) => isConnected && void requestRun()),
  ];

  return {
    run: requestRun,
    runExclusive,
    getStatus: () => status,
    subscribe: changes.subscribe,
    stop() {
      isStopped = true;
      cancelRetry();
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
