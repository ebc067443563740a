import { TASK_NAMES, type TaskType } from '@daymark/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { usePlatform } from '../../../platform/ports/platform-context';
import { ScreenFrame, Text, useImmediateAnnouncement } from '../../../ui';
import { CenteredMessage } from '../centered-message';
import type { TaskRunner } from '../session/task-runner';
import type { RunContext, TaskStep } from '../session/task-session';
import { SunDisc } from '../sun-disc';
import { HAND_LABELS, TASK_CONTENT } from '../task-content';
import { CalculationRun } from './calculation-run';
import { HoldToStopButton } from './hold-to-stop-button';
import { MemoryRun } from './memory-run';
import { PegRun } from './peg-run';
import { RunHeader, StopQuestion } from './run-header';
import { TappingRun } from './tapping-run';
import { WalkingRun } from './walking-run';

const STOP_QUESTION_TIMEOUT_MS = 10_000;

// The session starts each task type's runner with that type's protocol, so the states match.
const RUN_COMPONENTS = {
  memory: MemoryRun,
  calc: CalculationRun,
  tapping: TappingRun,
  walk: WalkingRun,
  peg: PegRun,
} as Record<TaskType, ComponentType<{ runner: TaskRunner }>>;

function getSubtitle(taskType: TaskType, { isPractice, handTurn }: RunContext): string {
  if (isPractice) return 'Practice, not scored';
  return handTurn
    ? `${HAND_LABELS[handTurn.hand]}, ${handTurn.isFirst ? 1 : 2} of 2`
    : `About ${TASK_CONTENT[taskType].minuteCount} min`;
}

function Countdown({ taskType, remainingSec }: { taskType: TaskType; remainingSec: number }): ReactElement {
  const isWalk = taskType === 'walk';
  useImmediateAnnouncement(isWalk ? null : String(remainingSec));
  return (
    <CenteredMessage
      title={isWalk ? 'Pocket your phone' : 'Get ready'}
      message={TASK_CONTENT[taskType].reminder}
      maximumScale={1}
      picture={
        <SunDisc>
          <Text variant="display" color="onAccent" isTabular maximumScale={1}>
            {remainingSec}
          </Text>
        </SunDisc>
      }
    />
  );
}

type RunStepProps = { taskType: TaskType; step: Extract<TaskStep, RunContext>; onAbort(): void };

/** The countdown and the timed phase. Nothing here scrolls or follows the system's text size. */
export function RunStep({ taskType, step, onAbort }: RunStepProps): ReactElement {
  const { clock } = usePlatform();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const isWalk = taskType === 'walk';
  const Run = RUN_COMPONENTS[taskType];

  // A pocket can trigger Android's back gesture, so a walk ignores it.
  usePreventRemove(true, () => setIsConfirmingStop(!isWalk));
  useEffect(() => {
    if (isConfirmingStop && isWalk) return clock.schedule(() => setIsConfirmingStop(false), STOP_QUESTION_TIMEOUT_MS);
  }, [clock, isConfirmingStop, isWalk]);

  function stopRun(): void {
    if (isWalk && step.name === 'running')
      step.runner.dispatchEvent({ type: 'stop', timeMs: step.runner.getElapsedMs() });
    else onAbort();
  }

  const requestStop = (): void => setIsConfirmingStop(true);
  return (
    <ScreenFrame footer={isWalk && <HoldToStopButton onHold={requestStop} />}>
      {isConfirmingStop ? (
        <StopQuestion onConfirm={stopRun} onCancel={() => setIsConfirmingStop(false)} />
      ) : (
        <RunHeader
          title={TASK_NAMES[taskType]}
          subtitle={getSubtitle(taskType, step)}
          onStop={isWalk ? undefined : requestStop}
        />
      )}
      {step.name === 'running' ? (
        <Run runner={step.runner} />
      ) : (
        <Countdown taskType={taskType} remainingSec={step.remainingSec} />
      )}
    </ScreenFrame>
  );
}
