import type { RunState } from '@daymark/domain';
import { useSyncExternalStore } from 'react';
import type { TaskRunner } from '../session/task-runner';

export type RunProps<State extends RunState> = { runner: TaskRunner<State> };

/** Renders again only when the selected value changes, so that a tap renders nothing but the control it affects. */
export function useRunState<State extends RunState, Value extends string | number | boolean | null>(
  runner: TaskRunner<State>,
  selectValue: (state: State) => Value,
): Value {
  return useSyncExternalStore(runner.subscribe, () => selectValue(runner.getState()));
}
