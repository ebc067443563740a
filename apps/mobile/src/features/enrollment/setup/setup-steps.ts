import type { ComponentType } from 'react';
import { completeSetup, defineStoredValue, getProfile, type AccountStore } from '../../../data';
import { HealthPermissionStep } from '../../health';
import type { EnrollmentRoutes } from '../routes';
import { NotificationPermissionStep } from './notification-permission-step';
import { ProfileStep } from './profile-step';

type SetupStep = {
  routeName: keyof EnrollmentRoutes;
  /** A whole screen, which calls `onDone` when the step is finished or skipped. */
  Component: ComponentType<{ onDone(): void }>;
  /** Whether the account has done this step before, perhaps on another phone. */
  isSatisfied?(store: AccountStore): boolean;
};

/** The steps between the consent and Home, in order. */
export const SETUP_STEPS: SetupStep[] = [
  { routeName: 'ProfileSetup', Component: ProfileStep, isSatisfied: (store) => getProfile(store).hasMs !== undefined },
  { routeName: 'HealthPermission', Component: HealthPermissionStep },
  { routeName: 'NotificationPermission', Component: NotificationPermissionStep },
];

const FINISHED_STEP_NAMES = defineStoredValue<string[]>('finishedSetupSteps', []);

export function findCurrentStep(store: AccountStore): SetupStep | undefined {
  const finishedNames = store.values.get(FINISHED_STEP_NAMES);
  return SETUP_STEPS.find((step) => !finishedNames.includes(step.routeName) && !step.isSatisfied?.(store));
}

export function finishStep(store: AccountStore, { routeName }: SetupStep): void {
  store.database.transact(() => {
    store.values.set(FINISHED_STEP_NAMES, [...store.values.get(FINISHED_STEP_NAMES), routeName]);
    if (!findCurrentStep(store)) completeSetup(store);
  });
}
