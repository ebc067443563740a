import { createSeededRandom, drawNormal } from '../../seeded-random';
import {
  simulateSamples,
  simulateStandingSample,
  simulateTremorSample,
  simulateWalkingSample,
} from '../testing/simulate-motion';
import { detectSteps } from './detect-steps';

const countSteps = (samples) => detectSteps(samples).stepTimesMs.length;

test.each([
  { cadenceStepsPerMin: 30, amplitudeG: 0.03, asymmetry: 0 },
  { cadenceStepsPerMin: 40, amplitudeG: 0.05, asymmetry: 0.7 },
  { cadenceStepsPerMin: 70, amplitudeG: 0.12, asymmetry: 0.7 },
  { cadenceStepsPerMin: 110, amplitudeG: 0.25, asymmetry: 0 },
  { cadenceStepsPerMin: 160, amplitudeG: 0.6, asymmetry: 0.2 },
])('counts 40 steps at $cadenceStepsPerMin a minute with an asymmetry of $asymmetry', (gait) => {
  const samples = simulateSamples(2400 / gait.cadenceStepsPerMin, (timeMs) => simulateWalkingSample(timeMs, gait));

  expect(countSteps(samples)).toBe(40);
});

test('counts the steps of a walk whose second half is much slower', () => {
  const slowGait = { cadenceStepsPerMin: 66, amplitudeG: 0.05, asymmetry: 0.1 };
  const samples = simulateSamples(40, (timeMs) =>
    timeMs < 20_000 ? simulateWalkingSample(timeMs) : simulateWalkingSample(timeMs, slowGait),
  );

  // 36 fast steps and 22 slow ones, within 1.5.
  expect(countSteps(samples)).toBeCloseTo(58, -0.5);
});

test.each([16, 25, 200])('counts the same steps at a sample rate of %d Hz', (sampleRateHz) => {
  expect(countSteps(simulateSamples(20, simulateWalkingSample, sampleRateHz))).toBe(36);
});

test('counts the same steps when the phone is turned', () => {
  const samples = simulateSamples(20, simulateWalkingSample).map(({ timeMs, x, y, z }) => ({
    timeMs,
    x: 0.6 * x - 0.8 * y,
    y: z,
    z: 0.8 * x + 0.6 * y,
  }));

  expect(countSteps(samples)).toBe(36);
});

test('finds the same steps when the samples are out of order', () => {
  const samples = simulateSamples(20, simulateWalkingSample);

  expect(detectSteps([...samples].reverse())).toEqual(detectSteps(samples));
});

test('returns step times on the clock of the samples', () => {
  const samples = simulateSamples(20, simulateWalkingSample).map((sample) => ({
    ...sample,
    timeMs: sample.timeMs + 1e6,
  }));

  // The simulated magnitude peaks a quarter into each step of 555.6 ms.
  expect(detectSteps(samples).stepTimesMs[9]).toBeCloseTo(1e6 + 9.25 * 555.6, -2);
});

test.each([4, 5, 6, 7, 8])('finds no steps in a hand tremor of %d Hz', (frequencyHz) => {
  expect(
    countSteps(simulateSamples(30, (timeMs) => simulateTremorSample(timeMs, { frequencyHz, amplitudeG: 0.3 }))),
  ).toBe(0);
});

test('finds no steps in sensor noise', () => {
  const random = createSeededRandom(1);
  const drawNoise = () => 0.01 * drawNormal(random);

  expect(
    countSteps(simulateSamples(60, (timeMs) => ({ timeMs, x: drawNoise(), y: drawNoise(), z: 1 + drawNoise() }))),
  ).toBe(0);
});

test.each([0, 1, 2, 10])('finds no steps in %d samples', (sampleCount) => {
  expect(countSteps(simulateSamples(sampleCount / 50, simulateStandingSample))).toBe(0);
});
