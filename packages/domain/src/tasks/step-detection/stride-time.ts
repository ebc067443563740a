import {
  computeMagnitude,
  computeMovingRms,
  filterZeroPhase,
  findLocalMaxima,
  RESAMPLE_RATE_HZ,
  type Axes,
} from './signal';

// The axes hold little above 4 Hz, so every third value suffices, at a ninth of the cost.
const DECIMATION_FACTOR = 3;
const DECIMATED_RATE_HZ = RESAMPLE_RATE_HZ / DECIMATION_FACTOR;
const MINIMUM_STRIDE_LAG = 0.7 * DECIMATED_RATE_HZ;
const MAXIMUM_STRIDE_LAG = Math.ceil(4.5 * DECIMATED_RATE_HZ);
const DRIFT_CUTOFF_HZ = 0.25;
const LEVELING_WINDOW_SEC = 3;
const NOISE_FLOOR_G = 0.003;
const ROTATION_SWEEP_COUNT = 3;
const SPECTRUM_WINDOW_STRIDES = 1.5;
/** Added to each correlation, so that the step amplitude decides when no lag correlates well. */
const CORRELATION_OFFSET = 0.1;
const SHORTER_LAG_CORRELATION = { minimum: 0.35, minimumRatio: 0.9 };

/** The least `correlation` of a stride that repeats regularly. */
export const RHYTHMIC_CORRELATION = 0.15;

export type Stride = { timeSec: number; correlation: number };

/** Divides by the local amplitude, so that one large movement, such as pocketing the phone, cannot outweigh the gait. */
function levelAndDecimate(input: Float64Array): Float64Array {
  const signal = filterZeroPhase(input, 'high', DRIFT_CUTOFF_HZ);
  const rms = computeMovingRms(signal, LEVELING_WINDOW_SEC);
  return new Float64Array(Math.floor(signal.length / DECIMATION_FACTOR)).map(
    (_, index) => signal[index * DECIMATION_FACTOR]! / (rms[index * DECIMATION_FACTOR]! + NOISE_FLOOR_G),
  );
}

function computeLaggedProduct(first: Float64Array, second: Float64Array, lag: number): number {
  let sum = 0;
  for (let index = first.length - 1; index >= lag; index--) sum += first[index]! * second[index - lag]!;
  return sum;
}

function computeAutocorrelation(signal: Float64Array, maximumLag: number): Float64Array {
  // The added 1 keeps the result of a constant axis at 0.
  const energy = computeLaggedProduct(signal, signal, 0) + 1;
  return new Float64Array(maximumLag + 1).map((_, lag) => computeLaggedProduct(signal, signal, lag) / energy);
}

/** Applies the Jacobi rotation that makes `first` and `second` uncorrelated, in place. */
function decorrelatePair(first: Float64Array, second: Float64Array): void {
  const energyDifference = computeLaggedProduct(first, first, 0) - computeLaggedProduct(second, second, 0);
  const angle = Math.atan2(2 * computeLaggedProduct(first, second, 0), energyDifference) / 2;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index]!;
    first[index] = cosine * firstValue + sine * second[index]!;
    second[index] = cosine * second[index]! - sine * firstValue;
  }
}

/** Averages over principal axes, so that sideways sway, which tells a stride from a step, counts at any orientation. */
function computeAxisCorrelations(axes: Axes): Float64Array {
  const [x, y, z] = axes.map(levelAndDecimate) as Axes;
  for (let sweep = 0; sweep < ROTATION_SWEEP_COUNT; sweep++) {
    decorrelatePair(x, y);
    decorrelatePair(x, z);
    decorrelatePair(y, z);
  }
  const [first, second, third] = [x, y, z].map((signal) =>
    computeAutocorrelation(signal, MAXIMUM_STRIDE_LAG + 1),
  ) as Axes;
  return first.map((correlation, lag) => (correlation + second[lag]! + third[lag]!) / 3);
}

/** Returns the Blackman-Tukey amplitude at two cycles per `strideLag`. */
function computeStepAmplitude(magnitudeCorrelations: Float64Array, strideLag: number): number {
  const windowLength = SPECTRUM_WINDOW_STRIDES * strideLag;
  let power = magnitudeCorrelations[0]!;
  for (let lag = 1; lag < windowLength; lag++) {
    power += 2 * magnitudeCorrelations[lag]! * (1 - lag / windowLength) * Math.cos((4 * Math.PI * lag) / strideLag);
  }
  return Math.sqrt(Math.max(0, power / windowLength));
}

function findStrideLags(values: Float64Array): number[] {
  return findLocalMaxima(values).filter((lag) => lag >= MINIMUM_STRIDE_LAG);
}

/**
 * Returns the duration of two steps and how well `axes` repeat after it, or null when `axes` have no period.
 * A stride repeats on every axis even when the left and right steps differ, and the magnitude oscillates twice in it.
 */
export function estimateStride(axes: Axes): Stride | null {
  const correlations = computeAxisCorrelations(axes);
  const magnitudeCorrelations = computeAutocorrelation(
    levelAndDecimate(computeMagnitude(axes)),
    Math.ceil(SPECTRUM_WINDOW_STRIDES * correlations.length),
  );
  const scores = correlations.map((correlation, lag) =>
    lag === 0 ? 0 : Math.max(0, correlation + CORRELATION_OFFSET) * computeStepAmplitude(magnitudeCorrelations, lag),
  );
  const [bestLag] = findStrideLags(scores).sort((first, second) => scores[second]! - scores[first]!);
  if (bestLag === undefined) return null;

  // A limp makes the magnitude oscillate once per stride, so bestLag spans two strides. One stride repeats as well.
  const { minimum, minimumRatio } = SHORTER_LAG_CORRELATION;
  const threshold = Math.max(minimum, minimumRatio * correlations[bestLag]!);
  const shorterLag = findStrideLags(correlations).find((lag) => lag < bestLag && correlations[lag]! >= threshold);
  const strideLag = shorterLag ?? bestLag;
  return { timeSec: strideLag / DECIMATED_RATE_HZ, correlation: correlations[strideLag]! };
}
