import type { AccelerometerSample } from '../task-events';

export const RESAMPLE_RATE_HZ = 50;

export type Axes = [x: Float64Array, y: Float64Array, z: Float64Array];

// Indexes in this directory are in range by construction, so reads from typed arrays are asserted non-null.

/** Interpolates `samples`, which are in time order, at RESAMPLE_RATE_HZ from the first sample's time. */
export function resampleAxes(samples: readonly AccelerometerSample[]): Axes {
  const startMs = samples[0]!.timeMs;
  const length = Math.floor(((samples.at(-1)!.timeMs - startMs) * RESAMPLE_RATE_HZ) / 1000) + 1;
  const axes: Axes = [new Float64Array(length), new Float64Array(length), new Float64Array(length)];
  let nextIndex = 1;
  for (let index = 0; index < length; index++) {
    const timeMs = startMs + (index * 1000) / RESAMPLE_RATE_HZ;
    while (nextIndex < samples.length - 1 && samples[nextIndex]!.timeMs < timeMs) nextIndex++;
    const previous = samples[nextIndex - 1]!;
    const next = samples[nextIndex]!;
    const fraction = next.timeMs > previous.timeMs ? (timeMs - previous.timeMs) / (next.timeMs - previous.timeMs) : 0;
    axes[0][index] = previous.x + fraction * (next.x - previous.x);
    axes[1][index] = previous.y + fraction * (next.y - previous.y);
    axes[2][index] = previous.z + fraction * (next.z - previous.z);
  }
  return axes;
}

/** Applies a second-order Butterworth section in place, starting from the steady state of `initialValue`. */
function applySection(
  signal: Float64Array,
  section: { kind: 'low' | 'high'; cutoffHz: number },
  initialValue: number,
): void {
  const isLowPass = section.kind === 'low';
  const warpedCutoff = Math.tan((Math.PI * section.cutoffHz) / RESAMPLE_RATE_HZ);
  const scale = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const b0 = isLowPass ? warpedCutoff ** 2 * scale : scale;
  const b1 = isLowPass ? 2 * b0 : -2 * b0;
  const a1 = 2 * (warpedCutoff ** 2 - 1) * scale;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) * scale;
  const initialOutput = isLowPass ? initialValue : 0;
  let secondState = b0 * initialValue - a2 * initialOutput;
  let firstState = initialOutput - b0 * initialValue;
  for (let index = 0; index < signal.length; index++) {
    const input = signal[index]!;
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b0 * input - a2 * output;
    signal[index] = output;
  }
}

function computeLeadingMean(signal: Float64Array): number {
  const leadingValues = signal.subarray(0, RESAMPLE_RATE_HZ);
  return leadingValues.reduce((sum, value) => sum + value, 0) / leadingValues.length;
}

/** Filters forward and backward, so that peaks keep their times. */
export function filterZeroPhase(signal: Float64Array, kind: 'low' | 'high', cutoffHz: number): Float64Array {
  const output = signal.slice();
  for (let pass = 0; pass < 2; pass++) {
    applySection(output, { kind, cutoffHz }, computeLeadingMean(output));
    output.reverse();
  }
  return output;
}

export function computeMagnitude([x, y, z]: Axes): Float64Array {
  return x.map((value, index) => Math.sqrt(value * value + y[index]! * y[index]! + z[index]! * z[index]!));
}

/** Returns the root mean square of the `windowSec` around each index. */
export function computeMovingRms(signal: Float64Array, windowSec: number): Float64Array {
  const radius = Math.round((windowSec * RESAMPLE_RATE_HZ) / 2);
  const { length } = signal;
  const cumulativeSquares = new Float64Array(length + 1);
  for (let index = 0; index < length; index++) {
    cumulativeSquares[index + 1] = cumulativeSquares[index]! + signal[index]! * signal[index]!;
  }
  const rms = new Float64Array(length);
  for (let index = 0; index < length; index++) {
    const start = index > radius ? index - radius : 0;
    const end = index + radius < length ? index + radius + 1 : length;
    rms[index] = Math.sqrt((cumulativeSquares[end]! - cumulativeSquares[start]!) / (end - start));
  }
  return rms;
}

export function findLocalMaxima(signal: Float64Array): number[] {
  const indexes: number[] = [];
  for (let index = 1; index < signal.length - 1; index++) {
    if (signal[index]! > signal[index - 1]! && signal[index]! >= signal[index + 1]!) indexes.push(index);
  }
  return indexes;
}
