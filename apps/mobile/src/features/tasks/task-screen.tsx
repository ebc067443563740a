import {
  useNavigation,
  usePreventRemove,
  useRoute,
  type NavigationAction,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useAccountStore } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { ConfirmDialog } from '../../ui';
import { ResultStep } from './result/result-step';
import type { TaskRoutes } from './routes';
import { RunStep } from './run/run-step';
import { createTaskSession } from './session/task-session';
import { FinishedStep } from './steps/finished-step';
import { HandStep } from './steps/hand-step';
import { InstructionsStep } from './steps/instructions-step';

export function TaskScreen(): ReactElement {
  const { taskType } = useRoute<RouteProp<TaskRoutes, 'Task'>>().params;
  const navigation = useNavigation();
  const store = useAccountStore();
  const platform = usePlatform();
  const [session] = useState(() => createTaskSession(store, platform, taskType));
  const step = useSyncExternalStore(session.subscribe, session.getStep);
  useEffect(() => session.connect(), [session]);

  const [discardAction, setDiscardAction] = useState<NavigationAction | null>(null);
  usePreventRemove(step.name === 'result' && !step.isSaved, ({ data }) => setDiscardAction(data.action));

  switch (step.name) {
    case 'instructions':
      return <InstructionsStep taskType={taskType} session={session} hasPracticed={step.practiceCount > 0} />;
    case 'handIntro':
      return <HandStep key={step.handTurn.hand} taskType={taskType} session={session} handTurn={step.handTurn} />;
    case 'countdown':
    case 'running':
      return <RunStep taskType={taskType} step={step} onAbort={session.abort} />;
    case 'finished':
      return <FinishedStep />;
    case 'result':
      return (
        <>
          <ResultStep session={session} result={step.result} isSaved={step.isSaved} />
          <ConfirmDialog
            isVisible={discardAction !== null}
            title="Leave without saving?"
            message="This result isn’t saved yet, and will be lost."
            confirmLabel="Leave"
            cancelLabel="Stay"
            isDestructive
            onConfirm={() => discardAction && navigation.dispatch(discardAction)}
            onCancel={() => setDiscardAction(null)}
          />
        </>
      );
  }
}
