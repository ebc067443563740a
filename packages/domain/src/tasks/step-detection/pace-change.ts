import type { Axes } from './signal';
import { estimateStride, RHYTHMIC_CORRELATION, type Stride } from './stride-time';

/** One filter covers a smaller change. A ratio near 2 more likely means that a step was taken for a stride. */
const STRIDE_TIME_RATIO = { minimum: 1.2, maximum: 1.8 };

/** The strides before and after `middleIndex`. */
export type PaceChange = { middleIndex: number; strides: [Stride, Stride] };

/** Returns null unless both halves of `axes` are rhythmic and differ in pace, as when a participant tires. */
export function findPaceChange(axes: Axes): PaceChange | null {
  const middleIndex = Math.floor(axes[0].length / 2);
  const first = estimateStride(axes.map((axis) => axis.subarray(0, middleIndex)) as Axes);
  const second = estimateStride(axes.map((axis) => axis.subarray(middleIndex)) as Axes);
  if (!first || !second || Math.min(first.correlation, second.correlation) < RHYTHMIC_CORRELATION) return null;

  const ratio = Math.max(first.timeSec / second.timeSec, second.timeSec / first.timeSec);
  const hasChanged = ratio >= STRIDE_TIME_RATIO.minimum && ratio <= STRIDE_TIME_RATIO.maximum;
  return hasChanged ? { middleIndex, strides: [first, second] } : null;
}
