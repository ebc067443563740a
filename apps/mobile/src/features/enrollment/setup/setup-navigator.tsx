import { useMemo, type ReactElement } from 'react';
import { getErrorMessage, useAccountStore, useLocalQuery } from '../../../data';
import { showToast } from '../../../ui';
import { EnrollmentStack } from '../enrollment-stack';
import { findCurrentStep, finishStep, type SetupStep } from './setup-steps';

function StepScreen({ step }: { step: SetupStep }): ReactElement {
  const store = useAccountStore();

  function handleDone(): void {
    try {
      finishStep(store, step);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return <step.Component onDone={handleDone} />;
}

/** The stack holds only the current step, so finishing a step replaces it with the next. */
export function SetupNavigator(): ReactElement | null {
  const step = useLocalQuery(findCurrentStep);
  const screens = useMemo(() => step && { [step.routeName]: { component: () => <StepScreen step={step} /> } }, [step]);
  return screens ? <EnrollmentStack screens={screens} /> : null;
}
