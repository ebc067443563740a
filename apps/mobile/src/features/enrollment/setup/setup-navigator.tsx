import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { getErrorMessage, useAccountStore, useLocalQuery } from '../../../data';
import { showToast } from '../../../ui';
import { EnrollmentStack } from '../enrollment-stack';
import { findCurrentStep, finishStep, SETUP_STEPS } from './setup-steps';

function StepScreen(): ReactElement | null {
  const store = useAccountStore();
  const { name } = useRoute();
  const step = SETUP_STEPS.find(({ routeName }) => routeName === name);
  if (!step) return null;

  const handleDone = (): void => {
    try {
      finishStep(store, step);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };

  return <step.Component onDone={handleDone} />;
}

/** The stack holds only the current step, so finishing a step replaces it with the next. */
export function SetupNavigator(): ReactElement | null {
  const step = useLocalQuery(findCurrentStep);
  return step ? <EnrollmentStack screens={{ [step.routeName]: { component: StepScreen } }} /> : null;
}
