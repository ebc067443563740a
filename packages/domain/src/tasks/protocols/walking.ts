import { computeMean, computeMedian, computeStandardDeviation, computeSum } from '../../descriptive-statistics';
import { computeIntervals } from '../intervals';
import { detectSteps } from '../step-detection/detect-steps';
import type { AccelerometerSample, SamplesEvent, SampleTuple } from '../task-events';
import type { InvalidReason, TaskScores } from '../task-result';
import type { RunState, TaskProtocol } from './task-protocol';

export const MINIMUM_WALK_STEP_COUNT = 10;
const MINIMUM_SAMPLE_RATE_HZ = 15;
const TIME_LIMIT_MS = 120_000;
const PRACTICE_TIME_LIMIT_MS = 15_000;
const SENSOR_CHECK_MS = 5000;
const NO_STEP_TIMEOUT_MS = 15_000;
const STILLNESS_TIMEOUT_MS = 5000;
const STILLNESS_THRESHOLD_G = 0.04;
const LIVE_WINDOW_MS = 20_000;
const PAUSE_INTERVAL_RATIO = 2.5;
/** A longer gap between two samples can hide a step. */
const MAXIMUM_SAMPLE_GAP_MS = 250;

export type WalkingState = RunState & {
  timeLimitMs: number;
  sampleCount: number;
  /** The last LIVE_WINDOW_MS of samples. They decide when the walk ends; the score uses the whole trace. */
  recentSamples: AccelerometerSample[];
  lastStepMs: number | null;
};

/** Rounds to 1 ms and 0.0001 g, which is finer than a phone's accelerometer and halves the upload. */
export function toSampleTuple({ timeMs, x, y, z }: AccelerometerSample): SampleTuple {
  return [Math.round(timeMs), Number(x.toFixed(4)), Number(y.toFixed(4)), Number(z.toFixed(4))];
}

function readSamples(event: SamplesEvent): AccelerometerSample[] {
  return event.samples.map(([timeMs, x, y, z]) => ({ timeMs, x, y, z }));
}

function applySamples(state: WalkingState, event: SamplesEvent): WalkingState {
  const recentSamples = [...state.recentSamples, ...readSamples(event)].filter(
    ({ timeMs }) => timeMs >= state.nowMs - LIVE_WINDOW_MS,
  );
  const lastStepMs = detectSteps(recentSamples).stepTimesMs.at(-1) ?? state.lastStepMs;
  return { ...state, recentSamples, lastStepMs, sampleCount: state.sampleCount + event.samples.length };
}

function isStillAfterWalking({ lastStepMs, nowMs, recentSamples }: WalkingState): boolean {
  if (lastStepMs === null || nowMs - lastStepMs < STILLNESS_TIMEOUT_MS) return false;
  const samples = recentSamples.filter(({ timeMs }) => timeMs >= nowMs - STILLNESS_TIMEOUT_MS);
  return (['x', 'y', 'z'] as const).every(
    (axis) => computeStandardDeviation(samples.map((sample) => sample[axis])) < STILLNESS_THRESHOLD_G,
  );
}

function computeSampleRateHz(sampleCount: number, durationMs: number): number {
  return durationMs > 0 ? (1000 * sampleCount) / durationMs : 0;
}

function isWalkOver(state: WalkingState): boolean {
  const { nowMs, sampleCount, lastStepMs } = state;
  // A walk that cannot be measured ends early, so that the participant's effort is not wasted.
  const hasSensorFailed = nowMs >= SENSOR_CHECK_MS && computeSampleRateHz(sampleCount, nowMs) < MINIMUM_SAMPLE_RATE_HZ;
  return (
    hasSensorFailed ||
    nowMs >= state.timeLimitMs ||
    nowMs - (lastStepMs ?? 0) >= NO_STEP_TIMEOUT_MS ||
    isStillAfterWalking(state)
  );
}

function listSampleGaps(samples: AccelerometerSample[]): { startMs: number; endMs: number }[] {
  return samples
    .slice(1)
    .map(({ timeMs }, previousIndex) => ({ startMs: samples[previousIndex]!.timeMs, endMs: timeMs }))
    .filter(({ startMs, endMs }) => endMs - startMs > MAXIMUM_SAMPLE_GAP_MS);
}

/** Returns the mean interval between steps, without pauses and without intervals that overlap a gap in `samples`. */
function computeStepTimeMs(stepTimesMs: number[], samples: AccelerometerSample[]): number {
  const gaps = listSampleGaps(samples);
  const intervalsMs = computeIntervals(stepTimesMs).filter((_, index) =>
    gaps.every(({ startMs, endMs }) => endMs <= stepTimesMs[index]! || startMs >= stepTimesMs[index + 1]!),
  );
  const pauseThresholdMs = PAUSE_INTERVAL_RATIO * computeMedian(intervalsMs);
  return computeMean(intervalsMs.filter((intervalMs) => intervalMs <= pauseThresholdMs));
}

function scoreSteps(samples: AccelerometerSample[]): TaskScores {
  const { stepTimesMs } = detectSteps(samples);
  const stepTimeMs = computeStepTimeMs(stepTimesMs, samples);
  return {
    stepCount: stepTimesMs.length,
    cadenceStepsPerMin: 60_000 / stepTimeMs,
    walkDurationSec: (computeSum(computeIntervals(stepTimesMs)) + stepTimeMs) / 1000,
  };
}

export function getWalkInvalidReason({
  sampleRateHz = 0,
  stepCount = 0,
  cadenceStepsPerMin,
}: TaskScores): InvalidReason | null {
  if (sampleRateHz === 0) return 'sensorUnavailable';
  if (sampleRateHz < MINIMUM_SAMPLE_RATE_HZ) return 'lowSampleRate';
  if (stepCount < MINIMUM_WALK_STEP_COUNT) return 'tooFewSteps';
  // With enough steps, the cadence is undefined only if every interval overlaps a gap in the samples.
  return cadenceStepsPerMin === undefined ? 'lowSampleRate' : null;
}

export const WALKING_PROTOCOL: TaskProtocol<WalkingState> = {
  createState: ({ isPractice }) => ({
    nowMs: 0,
    isFinished: false,
    timeLimitMs: isPractice ? PRACTICE_TIME_LIMIT_MS : TIME_LIMIT_MS,
    sampleCount: 0,
    recentSamples: [],
    lastStepMs: null,
  }),
  reduce(state, event) {
    if (event.type !== 'samples') return { ...state, isFinished: event.type === 'stop' };
    const nextState = applySamples(state, event);
    return { ...nextState, isFinished: isWalkOver(nextState) };
  },
  // The recorder sends a `samples` event every second, also when it is empty.
  getNextTimerMs: () => null,
  score(events) {
    const batches = events.filter((event) => event.type === 'samples');
    const samples = batches.flatMap(readSamples);
    return {
      ...scoreSteps(samples.filter(({ timeMs }) => timeMs >= 0 && timeMs <= TIME_LIMIT_MS)),
      sampleRateHz: computeSampleRateHz(samples.length, batches.at(-1)?.timeMs ?? 0),
    };
  },
};
