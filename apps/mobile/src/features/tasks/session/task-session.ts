import type { TaskResult } from '@daymark/contracts';
import {
  isTwoHandedTask,
  type DeclineReason,
  type Hand,
  type InvalidReason,
  type TaskType,
  type WalkingAid,
} from '@daymark/domain';
import type { AccountStore } from '../../../data';
import type { AppLifecycleState } from '../../../platform/ports/app-lifecycle';
import { createEmitter } from '../../../platform/ports/emitter';
import type { Platform } from '../../../platform/ports/platform';
import {
  ACTIVE_ATTEMPT,
  addDecline,
  buildResult,
  createAttempt,
  drawSeed,
  saveResult,
  type TaskAttempt,
} from './task-attempt';
import type { TaskRunner } from './task-runner';
import { startTimedPhase, type StopTimedPhase } from './timed-phase';

/** Taps that continue after a run must not press the buttons of the next screen. */
const FINISHED_STEP_MS = 1500;

export type HandTurn = { hand: Hand; isFirst: boolean };
export type RunContext = { isPractice: boolean; handTurn: HandTurn | null };

export type TaskStep =
  | { name: 'instructions'; practiceCount: number }
  | { name: 'handIntro'; handTurn: HandTurn }
  | ({ name: 'countdown'; remainingSec: number } & RunContext)
  | ({ name: 'running'; runner: TaskRunner } & RunContext)
  | { name: 'finished' }
  | { name: 'result'; result: TaskResult; isSaved: boolean };

/** One visit to a task: its instructions, practice runs, attempts and results. */
export type TaskSession = {
  getStep(): TaskStep;
  subscribe(listener: () => void): () => void;
  /** Follows the app's lifecycle, and returns a function that stops everything without saving. */
  connect(): () => void;
  showInstructions(): void;
  startPractice(): void;
  startAttempt(walkingAid?: WalkingAid): void;
  startHand(): void;
  /** Declines the hand that is being introduced, or else the whole task. */
  decline(reason: DeclineReason): void;
  abort(): void;
  retrySave(): void;
};

/** The dominant hand goes first. Returns null when both hands are done or declined. */
function getNextHandTurn({ dominantHand, runs, declines }: TaskAttempt): HandTurn | null {
  const turnIndex = runs.length + declines.length;
  const hand = (dominantHand === 'left' ? (['left', 'right'] as const) : (['right', 'left'] as const))[turnIndex];
  return hand ? { hand, isFirst: turnIndex === 0 } : null;
}

export function createTaskSession(store: AccountStore, platform: Platform, taskType: TaskType): TaskSession {
  const changes = createEmitter<void>();
  let practiceCount = 0;
  let step: TaskStep = { name: 'instructions', practiceCount };
  let attempt = createAttempt(store, platform.device, taskType);
  let stopTimedPhase: StopTimedPhase | null = null;

  function setStep(nextStep: TaskStep): void {
    step = nextStep;
    changes.emit();
  }

  function showInstructions(): void {
    setStep({ name: 'instructions', practiceCount });
  }

  function updateAttempt(nextAttempt: TaskAttempt): void {
    attempt = nextAttempt;
    try {
      store.values.set(ACTIVE_ATTEMPT, attempt);
    } catch {
      // The attempt continues in memory. If its result cannot be saved either, the result screen says so.
    }
  }

  function showResult(result: TaskResult): void {
    let isSaved = true;
    try {
      saveResult(store, result, attempt.runs);
    } catch {
      isSaved = false;
    }
    setStep({ name: 'result', result, isSaved });
  }

  function continueAttempt(): void {
    const handTurn = isTwoHandedTask(taskType) ? getNextHandTurn(attempt) : null;
    if (handTurn) return setStep({ name: 'handIntro', handTurn });
    showResult(buildResult(attempt, attempt.runs.length === 0 && attempt.declines.length > 0 ? 'declined' : null));
  }

  /** `unfinishedReason` is null when the run reached its end. */
  function endRun({ isPractice, handTurn }: RunContext, unfinishedReason: InvalidReason | null): void {
    const recording = stopTimedPhase?.();
    stopTimedPhase = null;
    if (isPractice) {
      if (!unfinishedReason) practiceCount += 1;
      return showInstructions();
    }
    if (recording)
      updateAttempt({ ...attempt, runs: [...attempt.runs, { ...recording, hand: handTurn?.hand ?? null }] });
    if (unfinishedReason) return showResult(buildResult(attempt, unfinishedReason));
    continueAttempt();
  }

  function finishRun(context: RunContext): void {
    const hasRun = step.name === 'running';
    endRun(context, null);
    if (!hasRun) return;
    const nextStep = step;
    platform.haptics.play('success');
    platform.clock.schedule(() => setStep(nextStep), FINISHED_STEP_MS);
    setStep({ name: 'finished' });
  }

  function startRun(context: RunContext): void {
    if (!context.isPractice) updateAttempt(attempt);
    stopTimedPhase = startTimedPhase(platform, {
      taskType,
      settings: { seed: context.isPractice ? drawSeed(store) : attempt.randomSeed, isPractice: context.isPractice },
      onCountdown: (remainingSec) => setStep({ name: 'countdown', remainingSec, ...context }),
      onStart(runner) {
        if (attempt.runs.length === 0) attempt = { ...attempt, startedAt: store.clock.getNow().toISOString() };
        setStep({ name: 'running', runner, ...context });
      },
      onFinish: () => finishRun(context),
    });
  }

  function interruptAttempt(reason: InvalidReason): void {
    if (step.name === 'countdown' || step.name === 'running') endRun(step, reason);
    else if (step.name === 'handIntro' && !step.handTurn.isFirst) showResult(buildResult(attempt, reason));
  }

  function handleLifecycleChange(state: AppLifecycleState): void {
    if (state === 'background') interruptAttempt('backgrounded');
    else if (state === 'inactive' && stopTimedPhase) interruptAttempt('interrupted');
  }

  return {
    getStep: () => step,
    subscribe: changes.subscribe,
    connect() {
      const unsubscribeFromState = platform.lifecycle.subscribe(handleLifecycleChange);
      const unsubscribeFromFocus = platform.lifecycle.subscribeToFocusLoss(() => handleLifecycleChange('inactive'));
      return () => {
        unsubscribeFromState();
        unsubscribeFromFocus();
        stopTimedPhase?.();
      };
    },
    showInstructions,
    startPractice() {
      if (step.name === 'instructions') startRun({ isPractice: true, handTurn: null });
    },
    startAttempt(walkingAid) {
      if (step.name !== 'instructions') return;
      attempt = { ...createAttempt(store, platform.device, taskType), practiceCount, walkingAid: walkingAid ?? null };
      practiceCount = 0;
      if (isTwoHandedTask(taskType)) continueAttempt();
      else startRun({ isPractice: false, handTurn: null });
    },
    startHand() {
      if (step.name === 'handIntro') startRun({ isPractice: false, handTurn: step.handTurn });
    },
    decline(reason) {
      if (step.name === 'handIntro') {
        updateAttempt(addDecline(attempt, { scope: step.handTurn.hand, reason }));
        return continueAttempt();
      }
      attempt = addDecline(
        { ...createAttempt(store, platform.device, taskType), practiceCount },
        { scope: 'task', reason },
      );
      showResult(buildResult(attempt, 'declined'));
    },
    abort: () => interruptAttempt('aborted'),
    retrySave() {
      if (step.name === 'result' && !step.isSaved) showResult(step.result);
    },
  };
}
