import { computeSum } from '../../descriptive-statistics';
import { CALCULATION_PROTOCOL } from '../protocols/calculation';
import { getMemoryPlayback, getMemorySequence, MEMORY_CELL_COUNT, MEMORY_PROTOCOL } from '../protocols/memory';
import { getPegCenter, PEG_HOLE_CENTERS, PEG_PROTOCOL, type BoardPoint } from '../protocols/peg';
import { applyTaskEvent } from '../protocols/task-protocol';
import {
  CALCULATION_LAYOUT,
  getFrameCenter,
  MEMORY_LAYOUT,
  TAPPING_LAYOUT,
  type TargetLayout,
} from '../target-layouts';
import type { AccelerometerSample, DragEvent, SamplesEvent, TapEvent, TaskEvent } from '../task-events';
import { toSampleTuple } from '../protocols/walking';
import { simulateSamples } from './simulate-motion';

export function buildTap(layout: TargetLayout, target: number, timeMs: number): TapEvent {
  const frame = layout.frames.find((candidate) => candidate.target === target)!;
  return { type: 'tap', timeMs, target, ...getFrameCenter(frame) };
}

/** Plays memory as a participant who recalls every sequence up to `span` cells, and no longer one. */
export function simulateMemoryEvents(seed: number, span: number): TaskEvent[] {
  const events: TaskEvent[] = [];
  let state = MEMORY_PROTOCOL.createState({ seed, isPractice: false });
  while (!state.isFinished) {
    const sequence = getMemorySequence(state);
    const isRecalling = getMemoryPlayback(state).isOver && !state.feedback;
    const cell = ((sequence[state.recalledCount] ?? 0) + Number(sequence.length > span)) % MEMORY_CELL_COUNT;
    const event: TaskEvent = isRecalling
      ? buildTap(MEMORY_LAYOUT, cell, state.nowMs + 600)
      : { type: 'timer', timeMs: MEMORY_PROTOCOL.getNextTimerMs(state)! };
    events.push(event);
    state = applyTaskEvent(MEMORY_PROTOCOL, state, event);
  }
  return events;
}

/** Answers each item correctly after `getResponseMs`, or not at all where that returns null. */
export function simulateCalculationEvents(
  seed: number,
  getResponseMs: (itemIndex: number) => number | null,
): TaskEvent[] {
  return CALCULATION_PROTOCOL.createState({ seed, isPractice: false }).items.flatMap(({ addends }, index) => {
    const responseMs = getResponseMs(index);
    return responseMs === null ? [] : [buildTap(CALCULATION_LAYOUT, computeSum(addends), index * 3000 + responseMs)];
  });
}

/** Taps alternately for 10 s. */
export function simulateTappingEvents(getIntervalMs: (elapsedMs: number) => number): TaskEvent[] {
  const events: TaskEvent[] = [];
  for (let timeMs = 0; timeMs < 10_000; timeMs += getIntervalMs(timeMs)) {
    events.push(buildTap(TAPPING_LAYOUT, events.length % 2, timeMs));
  }
  return events;
}

export function buildDrag(pegIndex: number, end: BoardPoint, [startMs, endMs]: [number, number]): DragEvent {
  return {
    type: 'drag',
    timeMs: endMs,
    pegIndex,
    path: [
      [startMs, 150, 300],
      [endMs, end.x, end.y],
    ],
  };
}

/** Moves every peg into a hole and back, one every `moveMs`. */
export function simulatePegEvents(moveMs: number): TaskEvent[] {
  const initialState = PEG_PROTOCOL.createState({ seed: 0, isPractice: false });
  const trayCenters = PEG_HOLE_CENTERS.map((_, pegIndex) => getPegCenter(initialState, pegIndex));
  return [...PEG_HOLE_CENTERS, ...trayCenters].map((end, index) =>
    buildDrag(index % trayCenters.length, end, [index * moveMs, (index + 1) * moveMs]),
  );
}

/** Returns one event per second. */
export function simulateWalkEvents(
  durationSec: number,
  simulateSample: (timeMs: number) => AccelerometerSample,
  sampleRateHz = 50,
): SamplesEvent[] {
  const samples = simulateSamples(durationSec, simulateSample, sampleRateHz).map(toSampleTuple);
  return Array.from({ length: durationSec }, (_, second) => ({
    type: 'samples',
    timeMs: (second + 1) * 1000,
    samples: samples.slice(second * sampleRateHz, (second + 1) * sampleRateHz),
  }));
}
