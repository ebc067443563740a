import type { ReactElement } from 'react';
import { useEnrollmentStage } from '../../data';
import { AccountLoadingScreen } from './account-loading-screen';
import { EnrollmentStack } from './enrollment-stack';
import { JoiningNavigator } from './joining/joining-navigator';
import { SetupNavigator } from './setup/setup-navigator';

const LOADING_SCREENS = { AccountLoading: { component: AccountLoadingScreen } };

/** Every screen that comes before Home. */
export function EnrollmentNavigator(): ReactElement {
  const stage = useEnrollmentStage();
  if (stage === 'loading') return <EnrollmentStack screens={LOADING_SCREENS} />;
  if (stage === 'setup') return <SetupNavigator />;
  return <JoiningNavigator isSignedIn={stage === 'consent'} />;
}
