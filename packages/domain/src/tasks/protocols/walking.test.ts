import { scoreTask } from '../task-scoring';
import { simulateStandingSample, simulateTremorSample, simulateWalkingSample } from '../testing/simulate-motion';
import { simulateWalkEvents } from '../testing/simulate-runs';
import { replayTaskEvents } from './task-protocol';
import { WALKING_PROTOCOL } from './walking';

const scoreWalk = (events) =>
  scoreTask({ taskType: 'walk', randomSeed: 0 }, { runs: [{ hand: null, stimuli: [], events }] });
const getEndSec = (events) => replayTaskEvents(WALKING_PROTOCOL, events, { seed: 0, isPractice: false }).nowMs / 1000;

/** Stands still outside `periodsSec`. */
const walkDuring =
  (...periodsSec) =>
  (timeMs) =>
    periodsSec.some(([start, end]) => timeMs >= start * 1000 && timeMs < end * 1000)
      ? simulateWalkingSample(timeMs)
      : simulateStandingSample(timeMs);

/** Walks for 30 s, and loses the last `gapMs` of samples in each `periodMs`. */
const simulateWalkWithGaps = ({ periodMs, gapMs }) =>
  simulateWalkEvents(30, simulateWalkingSample).map((event) => ({
    ...event,
    samples: event.samples.filter(([timeMs]) => timeMs % periodMs < periodMs - gapMs),
  }));

test('scores the steps, cadence and duration of the walk, without the standing around it', () => {
  const { valid, scores } = scoreWalk(simulateWalkEvents(30, walkDuring([5, 25])));

  expect(valid).toBe(true);
  expect(scores.stepCount).toBe(36);
  expect(scores.cadenceStepsPerMin).toBeCloseTo(108, 0);
  expect(scores.walkDurationSec).toBeCloseTo(20, 0);
});

test('a pause at the turn does not lower the cadence', () => {
  const { scores } = scoreWalk(simulateWalkEvents(25, walkDuring([0, 10], [15, 25])));

  expect(scores.cadenceStepsPerMin).toBeCloseTo(108, -0.5);
});

test('gaps in the samples do not lower the cadence', () => {
  const { scores } = scoreWalk(simulateWalkWithGaps({ periodMs: 4000, gapMs: 1000 }));

  expect(scores.cadenceStepsPerMin).toBeCloseTo(108, -0.7);
});

test.each([
  ['lowSampleRate', simulateWalkWithGaps({ periodMs: 556, gapMs: 280 })],
  ['tooFewSteps', simulateWalkEvents(10, walkDuring([0, 4]))],
  ['lowSampleRate', simulateWalkEvents(20, simulateWalkingSample, 14)],
  ['sensorUnavailable', simulateWalkEvents(5, simulateWalkingSample, 0)],
])('is invalid with the reason %s', (invalidReason, events) => {
  expect(scoreWalk(events)).toMatchObject({ valid: false, invalidReason });
});

test('ends after 5 s of stillness that follow walking', () => {
  expect(getEndSec(simulateWalkEvents(40, walkDuring([0, 20])))).toBe(25);
});

test('ends after 15 s without a step', () => {
  const simulateSample = (timeMs) => simulateTremorSample(timeMs, { frequencyHz: 5, amplitudeG: 0.2 });

  expect(getEndSec(simulateWalkEvents(40, simulateSample))).toBe(15);
});

test('ends after 120 s', () => {
  expect(getEndSec(simulateWalkEvents(125, simulateWalkingSample))).toBe(120);
});

test('does not end during a walk of 30 steps a minute', () => {
  const gait = { cadenceStepsPerMin: 30, amplitudeG: 0.03, asymmetry: 0.4 };

  expect(getEndSec(simulateWalkEvents(60, (timeMs) => simulateWalkingSample(timeMs, gait)))).toBe(60);
});
