import { computeMean, computeStandardDeviation } from '../../descriptive-statistics';
import { computeIntervals } from '../intervals';
import type { TapEvent } from '../task-events';
import {
  getNextMultipleMs,
  LATE_TOUCH_GRACE_MS,
  replayTaskEvents,
  type RunState,
  type TaskProtocol,
} from './task-protocol';

const DURATION_MS = 10_000;
const PRACTICE_DURATION_MS = 5000;

export type TappingState = RunState & {
  durationMs: number;
  /** The alternating taps. The first one starts the timed period. */
  tapTimesMs: number[];
  lastTarget: number | null;
  repeatedTapCount: number;
  missedTapCount: number;
};

function getElapsedMs({ tapTimesMs }: TappingState, timeMs: number): number {
  return timeMs - (tapTimesMs[0] ?? timeMs);
}

export function getTappingRemainingSec(state: TappingState): number {
  return Math.max(0, Math.ceil((state.durationMs - getElapsedMs(state, state.nowMs)) / 1000));
}

function applyTap(state: TappingState, { target, timeMs }: TapEvent): TappingState {
  if (getElapsedMs(state, timeMs) >= state.durationMs) return state;
  if (target === null)
    return state.lastTarget === null ? state : { ...state, missedTapCount: state.missedTapCount + 1 };
  if (target === state.lastTarget) return { ...state, repeatedTapCount: state.repeatedTapCount + 1 };
  return { ...state, lastTarget: target, tapTimesMs: [...state.tapTimesMs, timeMs] };
}

export const TAPPING_PROTOCOL: TaskProtocol<TappingState> = {
  createState: ({ isPractice }) => ({
    nowMs: 0,
    isFinished: false,
    durationMs: isPractice ? PRACTICE_DURATION_MS : DURATION_MS,
    tapTimesMs: [],
    lastTarget: null,
    repeatedTapCount: 0,
    missedTapCount: 0,
  }),
  reduce: (state, event) => ({
    ...(event.type === 'tap' ? applyTap(state, event) : state),
    isFinished: getElapsedMs(state, state.nowMs) >= state.durationMs + LATE_TOUCH_GRACE_MS,
  }),
  getNextTimerMs(state) {
    const [startMs] = state.tapTimesMs;
    if (startMs === undefined) return null;
    return startMs + Math.min(getNextMultipleMs(state.nowMs - startMs, 1000), state.durationMs + LATE_TOUCH_GRACE_MS);
  },
  score(events, settings) {
    const state = replayTaskEvents(TAPPING_PROTOCOL, events, settings);
    const { tapTimesMs, repeatedTapCount, missedTapCount } = state;
    const intervalsMs = computeIntervals(tapTimesMs);
    const firstHalfCount = tapTimesMs.filter((timeMs) => getElapsedMs(state, timeMs) < state.durationMs / 2).length;
    const secondHalfCount = tapTimesMs.length - firstHalfCount;
    return {
      tapCount: tapTimesMs.length,
      repeatedTapCount,
      missedTapCount,
      intervalVariationPercent: (100 * computeStandardDeviation(intervalsMs)) / computeMean(intervalsMs),
      slowingPercent: (100 * (firstHalfCount - secondHalfCount)) / firstHalfCount,
    };
  },
};
