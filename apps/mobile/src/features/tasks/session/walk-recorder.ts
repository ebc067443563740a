import { getNextMultipleMs, toSampleTuple, type SampleTuple } from '@daymark/domain';
import type { Platform } from '../../../platform/ports/platform';
import type { TaskRunner } from './task-runner';

const BATCH_INTERVAL_MS = 1000;

export function announceWalkCountdown({ speech }: Platform): void {
  speech.speak('Put your phone in your pocket, and stand still until I say start.');
}

/** Gives the start cue and sends accelerometer samples to `runner`. The returned function gives the end cue. */
export function startWalkRecorder(runner: TaskRunner, { clock, motionSensor, speech }: Platform): () => void {
  let samples: SampleTuple[] = [];
  let sensorClockOffsetMs: number | undefined;

  function scheduleBatch(): () => void {
    const elapsedMs = runner.getElapsedMs();
    return clock.schedule(sendBatch, getNextMultipleMs(elapsedMs, BATCH_INTERVAL_MS) - elapsedMs);
  }

  function sendBatch(): void {
    const batch = samples;
    samples = [];
    // The next batch is scheduled first, because this one can end the run, which cancels it.
    cancelBatch = scheduleBatch();
    runner.dispatchEvent({ type: 'samples', timeMs: runner.getElapsedMs(), samples: batch });
  }

  let cancelBatch = scheduleBatch();
  const unsubscribe = motionSensor.subscribe((sample) => {
    sensorClockOffsetMs ??= runner.getElapsedMs() - sample.timeMs;
    samples.push(toSampleTuple({ ...sample, timeMs: sample.timeMs + sensorClockOffsetMs }));
  });
  speech.vibrate('start');
  speech.speak('Start walking.');

  return () => {
    cancelBatch();
    unsubscribe();
    speech.vibrate('end');
    speech.speak('The walk has ended. You can take out your phone.');
  };
}
