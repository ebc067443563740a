import {
  applyTaskEvent,
  type RunSettings,
  type RunState,
  type TaskEvent,
  type TaskProtocol,
  type TaskRun,
} from '@daymark/domain';
import type { Clock } from '../../../platform/ports/clock';
import { createEmitter } from '../../../platform/ports/emitter';

/** Runs one timed phase outside React, so that rendering cannot delay or lose an event. */
export type TaskRunner<State extends RunState = RunState> = {
  getState(): State;
  subscribe(listener: () => void): () => void;
  getElapsedMs(): number;
  /** Converts the `timestamp` of a touch event, which is on the system's input clock, to a time in the run. */
  getTouchTimeMs(timestamp: number): number;
  dispatchEvent(event: TaskEvent): void;
  /** Stops the timers and returns what was recorded. Later events are ignored. */
  stop(): Omit<TaskRun, 'hand'>;
};

export function startTaskRunner<State extends RunState>(
  protocol: TaskProtocol<State>,
  settings: RunSettings,
  clock: Clock,
): TaskRunner<State> {
  const changes = createEmitter<void>();
  const events: TaskEvent[] = [];
  let state = protocol.createState(settings);
  let isStopped = false;
  let touchClockOffsetMs = Infinity;
  let cancelTimer: (() => void) | undefined;
  const startMs = clock.getMonotonicMs();

  const getElapsedMs = (): number => Math.round(clock.getMonotonicMs() - startMs);

  // Each delay is measured from the start of the run, so a late timer does not shift the following ones.
  function scheduleTimer(): void {
    cancelTimer?.();
    const dueMs = state.isFinished ? null : protocol.getNextTimerMs(state);
    if (dueMs === null) return;
    cancelTimer = clock.schedule(
      () => dispatchEvent({ type: 'timer', timeMs: Math.max(dueMs, getElapsedMs()) }),
      dueMs - getElapsedMs(),
    );
  }

  function dispatchEvent(event: TaskEvent): void {
    if (isStopped) return;
    events.push(event);
    state = applyTaskEvent(protocol, state, event);
    scheduleTimer();
    changes.emit();
  }

  scheduleTimer();
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    getElapsedMs,
    getTouchTimeMs(timestamp) {
      // The two clocks have different origins. The fastest delivery so far is the best estimate of their offset.
      touchClockOffsetMs = Math.min(touchClockOffsetMs, getElapsedMs() - timestamp);
      return Math.round(timestamp + touchClockOffsetMs);
    },
    dispatchEvent,
    stop() {
      isStopped = true;
      cancelTimer?.();
      return { stimuli: protocol.getStimuli?.(state) ?? [], events };
    },
  };
}
