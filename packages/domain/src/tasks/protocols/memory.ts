import { createSeededRandom, drawInteger, type RandomGenerator } from '../../seeded-random';
import type { TapEvent } from '../task-events';
import { replayTaskEvents, type RunSettings, type RunState, type TaskProtocol } from './task-protocol';

export const MEMORY_CELL_COUNT = 9;
const INITIAL_LENGTH = 3;
const MAXIMUM_LENGTH = 20;
const MAXIMUM_FAILURE_COUNT = 2;
const LIT_MS = 700;
const GAP_MS = 300;
const LEAD_IN_MS = 1000;
const FEEDBACK_MS = 1200;

export type MemoryState = RunState & {
  settings: RunSettings;
  /** One per round; the last is the current one. */
  sequences: number[][];
  playbackStartMs: number;
  recalledCount: number;
  /** Set from the round's last tap until the next round. */
  feedback: { isCorrect: boolean; endMs: number } | null;
  failureCount: number;
  longestLength: number;
};

function drawSequence(random: RandomGenerator, length: number): number[] {
  const sequence = [drawInteger(random, MEMORY_CELL_COUNT)];
  while (sequence.length < length) {
    // An offset of 1 to 8 cells excludes the previous cell.
    sequence.push((sequence.at(-1)! + 1 + drawInteger(random, MEMORY_CELL_COUNT - 1)) % MEMORY_CELL_COUNT);
  }
  return sequence;
}

/** Returns the sequence of the next round, which differs from that of the last one. */
function generateNextSequence({ settings, sequences, longestLength }: MemoryState): number[] {
  const random = createSeededRandom(settings.seed + sequences.length);
  const length = Math.max(INITIAL_LENGTH, longestLength + 1);
  let sequence = drawSequence(random, length);
  while (sequence.join() === sequences.at(-1)?.join()) sequence = drawSequence(random, length);
  return sequence;
}

export function getMemorySequence(state: MemoryState): number[] {
  return state.sequences.at(-1)!;
}

/** Returns the times at which the current round's cells turn on (even indexes) and off (odd indexes). */
function listTransitionTimesMs(state: MemoryState): number[] {
  return getMemorySequence(state).flatMap((_, index) => {
    const onsetMs = state.playbackStartMs + index * (LIT_MS + GAP_MS);
    return [onsetMs, onsetMs + LIT_MS];
  });
}

export function getMemoryPlayback(state: MemoryState): { shownCount: number; litCell: number | null; isOver: boolean } {
  const sequence = getMemorySequence(state);
  const transitionCount = listTransitionTimesMs(state).filter((timeMs) => timeMs <= state.nowMs).length;
  const shownCount = Math.ceil(transitionCount / 2);
  return {
    shownCount,
    litCell: transitionCount % 2 === 1 ? sequence[shownCount - 1]! : null,
    isOver: transitionCount === 2 * sequence.length,
  };
}

function startRound(state: MemoryState, startMs: number): MemoryState {
  return {
    ...state,
    sequences: [...state.sequences, generateNextSequence(state)],
    playbackStartMs: startMs + LEAD_IN_MS,
    recalledCount: 0,
    feedback: null,
  };
}

function applyTap(state: MemoryState, { target, timeMs }: TapEvent): MemoryState {
  if (target === null || timeMs < listTransitionTimesMs(state).at(-1)!) return state;
  const sequence = getMemorySequence(state);
  const endMs = timeMs + FEEDBACK_MS;
  if (target !== sequence[state.recalledCount]) {
    return { ...state, failureCount: state.failureCount + 1, feedback: { isCorrect: false, endMs } };
  }
  const recalledCount = state.recalledCount + 1;
  if (recalledCount < sequence.length) return { ...state, recalledCount };
  return { ...state, recalledCount, longestLength: sequence.length, feedback: { isCorrect: true, endMs } };
}

export function isLastMemoryRound({ failureCount, longestLength, settings }: MemoryState): boolean {
  return (
    failureCount >= MAXIMUM_FAILURE_COUNT || longestLength >= (settings.isPractice ? INITIAL_LENGTH : MAXIMUM_LENGTH)
  );
}

export const MEMORY_PROTOCOL: TaskProtocol<MemoryState> = {
  createState: (settings) =>
    startRound(
      {
        nowMs: 0,
        isFinished: false,
        settings,
        sequences: [],
        playbackStartMs: 0,
        recalledCount: 0,
        feedback: null,
        failureCount: 0,
        longestLength: 0,
      },
      0,
    ),
  reduce(state, event) {
    if (!state.feedback) return event.type === 'tap' ? applyTap(state, event) : state;
    if (state.nowMs < state.feedback.endMs) return state;
    return isLastMemoryRound(state) ? { ...state, isFinished: true } : startRound(state, state.feedback.endMs);
  },
  getNextTimerMs: (state) =>
    state.feedback?.endMs ?? listTransitionTimesMs(state).find((timeMs) => timeMs > state.nowMs) ?? null,
  getStimuli: (state) => state.sequences,
  score(events, settings) {
    const { longestLength, sequences } = replayTaskEvents(MEMORY_PROTOCOL, events, settings);
    return { longestLength, roundCount: sequences.length };
  },
};
