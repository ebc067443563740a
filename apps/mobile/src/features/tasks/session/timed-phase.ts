import { TASK_PROTOCOLS, type RunSettings, type TaskRun, type TaskType } from '@daymark/domain';
import type { Platform } from '../../../platform/ports/platform';
import { startTaskRunner, type TaskRunner } from './task-runner';
import { announceWalkCountdown, startWalkRecorder } from './walk-recorder';

const COUNTDOWN_SEC = 3;
const WALK_COUNTDOWN_SEC = 10;

type TimedPhaseOptions = {
  taskType: TaskType;
  settings: RunSettings;
  onCountdown(remainingSec: number): void;
  onStart(runner: TaskRunner): void;
  /** Also called during the countdown of a walk, if the phone has no accelerometer. */
  onFinish(): void;
};

/** Releases the phone's services, and returns what was recorded, or null during the countdown. */
export type StopTimedPhase = () => Omit<TaskRun, 'hand'> | null;

/** Counts down and then runs the task, with the screen kept awake. */
export function startTimedPhase(platform: Platform, options: TimedPhaseOptions): StopTimedPhase {
  const { taskType, settings, onCountdown, onStart, onFinish } = options;
  const { clock, keepAwake, motionSensor, speech } = platform;
  const isWalk = taskType === 'walk';
  const countdownSec = isWalk ? WALK_COUNTDOWN_SEC : COUNTDOWN_SEC;
  const cleanups = [keepAwake.acquire()];
  let runner: TaskRunner | null = null;
  let isStopped = false;

  function startRun(): void {
    const newRunner = startTaskRunner(TASK_PROTOCOLS[taskType], settings, clock);
    runner = newRunner;
    cleanups.push(newRunner.subscribe(() => newRunner.getState().isFinished && onFinish()));
    if (isWalk) cleanups.push(startWalkRecorder(newRunner, platform));
    onStart(newRunner);
  }

  for (let second = 1; second < countdownSec; second++) {
    cleanups.push(clock.schedule(() => onCountdown(countdownSec - second), second * 1000));
  }
  cleanups.push(clock.schedule(startRun, countdownSec * 1000));
  if (isWalk) {
    announceWalkCountdown(platform);
    cleanups.push(() => runner ?? speech.stop());
  }
  if (isWalk && !settings.isPractice) {
    // If the check itself fails, the walk starts, and the recorded sample rate decides.
    void motionSensor.isAvailable().then((isAvailable) => !isAvailable && !isStopped && onFinish(), console.warn);
  }
  onCountdown(countdownSec);

  return () => {
    isStopped = true;
    cleanups.forEach((cleanup) => cleanup());
    return runner?.stop() ?? null;
  };
}
