import type { TaskEvent } from '../task-events';
import type { TaskScores } from '../task-result';

/** Changes when a stimulus, a time limit or a target's size or position changes. */
export const TASK_PROTOCOL_VERSION = 1;

/** Changes when the same raw events would get different scores. */
export const TASK_SCORING_VERSION = 1;

/** A run stays open this long after its time limit, for touches that happened in time but are delivered late. */
export const LATE_TOUCH_GRACE_MS = 250;

export type RunSettings = { seed: number; isPractice: boolean };

export type RunState = {
  /** The latest `timeMs` of any event. */
  nowMs: number;
  isFinished: boolean;
};

/** A task as a reducer over timestamped events. The phone runs it live, and the server replays it. */
export type TaskProtocol<State extends RunState> = {
  createState(settings: RunSettings): State;
  /** `state.nowMs` already includes `event`. */
  reduce(state: State, event: TaskEvent): State;
  /** Returns the time of the next scheduled transition, or null while the run waits for input. */
  getNextTimerMs(state: State): number | null;
  getStimuli?(state: State): number[][];
  score(events: readonly TaskEvent[], settings: RunSettings): TaskScores;
};

export function applyTaskEvent<State extends RunState>(
  protocol: TaskProtocol<State>,
  state: State,
  event: TaskEvent,
): State {
  return state.isFinished ? state : protocol.reduce({ ...state, nowMs: Math.max(state.nowMs, event.timeMs) }, event);
}

export function replayTaskEvents<State extends RunState>(
  protocol: TaskProtocol<State>,
  events: readonly TaskEvent[],
  settings: RunSettings,
): State {
  return events.reduce((state, event) => applyTaskEvent(protocol, state, event), protocol.createState(settings));
}

/** Returns the first multiple of `intervalMs` after `elapsedMs`. */
export function getNextMultipleMs(elapsedMs: number, intervalMs: number): number {
  return (Math.floor(elapsedMs / intervalMs) + 1) * intervalMs;
}
