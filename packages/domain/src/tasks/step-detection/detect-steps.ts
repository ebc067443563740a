import { computeMean, computeMedian } from '../../descriptive-statistics';
import { computeIntervals } from '../intervals';
import type { AccelerometerSample } from '../task-events';
import { findPaceChange, type PaceChange } from './pace-change';
import {
  computeMagnitude,
  computeMovingRms,
  filterZeroPhase,
  findLocalMaxima,
  RESAMPLE_RATE_HZ,
  resampleAxes,
  type Axes,
} from './signal';
import { estimateStride, RHYTHMIC_CORRELATION, type Stride } from './stride-time';

const GAIT_CUTOFF_HZ = 4;
const TYPICAL_STRIDE_TIME_SEC = 1.1;
const TYPICAL_PEAK_THRESHOLD_G = 0.025;
const RMS_WINDOW_SEC = 3;
const STEP_RMS_THRESHOLD_RATIO = 0.4;
const TREMOR_RMS_THRESHOLD_RATIO = 0.15;
const EDGE_PEAK_RATIO = 0.15;
const EDGE_PEAK_RADIUS = 0.1 * RESAMPLE_RATE_HZ;
const MINIMUM_GAP_STEPS = 0.65;
const MAXIMUM_GAP_STEPS = 2.5;
const MINIMUM_BOUT_STEP_COUNT = 4;
const MAXIMUM_STEP_FREQUENCY_HZ = 3.4;

type Magnitudes = { magnitude: Float64Array; unfilteredMagnitude: Float64Array };

/** Keeps 0.5 to 1.5 times `stepFrequencyHz`. The high-pass runs twice, because a limp peaks at the lower edge. */
function filterStepBand(magnitude: Float64Array, stepFrequencyHz: number): Float64Array {
  const strideFrequencyHz = stepFrequencyHz / 2;
  const highPassed = filterZeroPhase(filterZeroPhase(magnitude, 'high', strideFrequencyHz), 'high', strideFrequencyHz);
  return filterZeroPhase(highPassed, 'low', 1.5 * stepFrequencyHz);
}

/** Acceleration falls with the square of the frequency, so slow gait gets a lower threshold, if it is rhythmic. */
function getMinimumPeakG({ timeSec, correlation }: Stride): number {
  if (correlation < RHYTHMIC_CORRELATION) return TYPICAL_PEAK_THRESHOLD_G;
  return TYPICAL_PEAK_THRESHOLD_G * Math.min(1, TYPICAL_STRIDE_TIME_SEC / timeSec) ** 2;
}

function findStepPeaks(stepSignal: Float64Array, magnitude: Float64Array, minimumG: number): number[] {
  const stepRms = computeMovingRms(stepSignal, RMS_WINDOW_SEC);
  const tremorRms = computeMovingRms(filterZeroPhase(magnitude, 'high', MAXIMUM_STEP_FREQUENCY_HZ), RMS_WINDOW_SEC);
  return findLocalMaxima(stepSignal).filter(
    (index) =>
      stepSignal[index]! >
      Math.max(minimumG, STEP_RMS_THRESHOLD_RATIO * stepRms[index]!, TREMOR_RMS_THRESHOLD_RATIO * tremorRms[index]!),
  );
}

function splitIntoBouts(peakIndexes: number[], maximumGap: number): number[][] {
  const bouts: number[][] = [];
  for (const index of peakIndexes) {
    const bout = bouts.at(-1);
    if (bout && index - bout.at(-1)! <= maximumGap) bout.push(index);
    else bouts.push([index]);
  }
  return bouts;
}

/** Counts the maxima below the threshold too, because noise can lift a few cycles of a tremor above it. */
function isTremor(bout: number[], signal: Float64Array): boolean {
  const maximumIndexes = findLocalMaxima(signal.subarray(bout[0], bout.at(-1)));
  return RESAMPLE_RATE_HZ / computeMedian(computeIntervals(maximumIndexes)) > MAXIMUM_STEP_FREQUENCY_HZ;
}

/** Of two peaks that are less than `minimumGap` apart, keeps the higher. */
function mergeClosePeaks(peakIndexes: number[], signal: Float64Array, minimumGap: number): number[] {
  const keptIndexes: number[] = [];
  for (const index of peakIndexes) {
    const previousIndex = keptIndexes.at(-1);
    if (previousIndex === undefined || index - previousIndex >= minimumGap) keptIndexes.push(index);
    else if (signal[index]! > signal[previousIndex]!) keptIndexes[keptIndexes.length - 1] = index;
  }
  return keptIndexes;
}

/**
 * The filter rings for one cycle when walking starts or stops abruptly. That adds a peak to `signal` outside the
 * bout, where `magnitude` has none.
 */
function removeEdgeRinging(bout: number[], signal: Float64Array, magnitude: Float64Array): number[] {
  const meanG = computeMean(Array.from(magnitude.subarray(bout[0], bout.at(-1))));
  const minimumG = meanG + EDGE_PEAK_RATIO * computeMedian(bout.map((index) => signal[index]!));
  const hasPeakNear = (index: number): boolean =>
    magnitude
      .subarray(Math.max(0, index - EDGE_PEAK_RADIUS), index + EDGE_PEAK_RADIUS + 1)
      .some((valueG) => valueG >= minimumG);
  return bout.filter((index) => (index !== bout[0] && index !== bout.at(-1)) || hasPeakNear(index));
}

function findStrideSteps({ magnitude, unfilteredMagnitude }: Magnitudes, stride: Stride): number[] {
  const stepFrequencyHz = 2 / stride.timeSec;
  const signal = filterStepBand(magnitude, stepFrequencyHz);
  const stepLength = RESAMPLE_RATE_HZ / stepFrequencyHz;
  const peakIndexes = findStepPeaks(signal, unfilteredMagnitude, getMinimumPeakG(stride));
  return splitIntoBouts(peakIndexes, MAXIMUM_GAP_STEPS * stepLength)
    .filter((bout) => !isTremor(bout, signal))
    .map((bout) => mergeClosePeaks(bout, signal, MINIMUM_GAP_STEPS * stepLength))
    .map((bout) => removeEdgeRinging(bout, signal, magnitude))
    .filter((bout) => bout.length >= MINIMUM_BOUT_STEP_COUNT)
    .flat();
}

/** Takes the steps before `middleIndex` from the first stride, and the later ones from the second. */
function findStepsAcrossPaceChange(magnitudes: Magnitudes, { middleIndex, strides }: PaceChange): number[] {
  const firstIndexes = findStrideSteps(magnitudes, strides[0]).filter((index) => index < middleIndex);
  const shorterStepLength = (RESAMPLE_RATE_HZ * Math.min(strides[0].timeSec, strides[1].timeSec)) / 2;
  // Both strides can find the step nearest to `middleIndex`, at slightly different times.
  const firstFreeIndex = Math.max(
    middleIndex - EDGE_PEAK_RADIUS,
    (firstIndexes.at(-1) ?? 0) + MINIMUM_GAP_STEPS * shorterStepLength,
  );
  return [...firstIndexes, ...findStrideSteps(magnitudes, strides[1]).filter((index) => index >= firstFreeIndex)];
}

function findStepIndexes(unfilteredAxes: Axes): number[] {
  // Tremor is removed from each axis first, because the magnitude would rectify it into the gait band.
  const axes = unfilteredAxes.map((axis) => filterZeroPhase(axis, 'low', GAIT_CUTOFF_HZ)) as Axes;
  const magnitudes = { magnitude: computeMagnitude(axes), unfilteredMagnitude: computeMagnitude(unfilteredAxes) };
  const paceChange = findPaceChange(axes);
  if (paceChange) return findStepsAcrossPaceChange(magnitudes, paceChange);
  const stride = estimateStride(axes);
  return stride ? findStrideSteps(magnitudes, stride) : [];
}

/** Finds the steps in `unsortedSamples`, at any phone orientation. docs/tasks.md gives the method. */
export function detectSteps(unsortedSamples: readonly AccelerometerSample[]): { stepTimesMs: number[] } {
  const samples = [...unsortedSamples].sort((first, second) => first.timeMs - second.timeMs);
  const [firstSample] = samples;
  if (!firstSample || samples.length < 2) return { stepTimesMs: [] };
  const stepIndexes = findStepIndexes(resampleAxes(samples));
  return { stepTimesMs: stepIndexes.map((index) => firstSample.timeMs + (index * 1000) / RESAMPLE_RATE_HZ) };
}
