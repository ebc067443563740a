import type { Hand } from './task-result';

// Every `timeMs` counts from the start of its run. Positions are in points from the top left of the task's board.

/** A scheduled transition. `timeMs` is when it ran, so its delay after the scheduled time can be measured. */
export type TimerEvent = { type: 'timer'; timeMs: number };

/**
 * A touch-down. `target` is a memory cell (0 to 8), an answer (3 to 17) or a tapping target (0 left, 1 right), and is
 * null for a touch beside every target.
 */
export type TapEvent = { type: 'tap'; timeMs: number; target: number | null; x: number; y: number };

export type PathPoint = [timeMs: number, x: number, y: number];

/** The release of a peg. `path` holds the positions of the peg's center. */
export type DragEvent = { type: 'drag'; timeMs: number; pegIndex: number; path: PathPoint[] };

export type SampleTuple = [timeMs: number, x: number, y: number, z: number];

/** The accelerometer samples since the previous event of this type. */
export type SamplesEvent = { type: 'samples'; timeMs: number; samples: SampleTuple[] };

/** A deliberate end of the walk. */
export type StopEvent = { type: 'stop'; timeMs: number };

export type TaskEvent = TimerEvent | TapEvent | DragEvent | SamplesEvent | StopEvent;

/** One timed phase: a whole task, or one hand of it. */
export type TaskRun = {
  hand: Hand | null;
  /** The memory sequences or the pairs of addends that were shown. They also follow from the seed. */
  stimuli: number[][];
  events: TaskEvent[];
};

export type TaskRaw = { runs: TaskRun[] };

/** `x`, `y` and `z` are in g and include gravity. */
export type AccelerometerSample = { timeMs: number; x: number; y: number; z: number };
