import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useEnrollmentValues } from '../../../data';
import { accountScreens } from '../../account';
import { accountSettingsScreens } from '../../account-settings';
import { PrivacyPolicyScreen } from '../../study-information';
import { EnrollmentStack } from '../enrollment-stack';
import { ConsentScreen } from './consent-screen';
import { EligibilityScreen } from './eligibility-screen';
import { listResumedRoutes } from './enrollment-draft';
import { WelcomeScreen } from './welcome-screen';

const JOINING_SCREENS = { Eligibility: { component: EligibilityScreen }, Consent: { component: ConsentScreen } };

const SIGNED_IN_SCREENS = { ...JOINING_SCREENS, DeleteAccount: accountSettingsScreens.DeleteAccount };

const SIGNED_OUT_SCREENS = {
  Welcome: { component: WelcomeScreen },
  PrivacyPolicy: { component: PrivacyPolicyScreen },
  ...JOINING_SCREENS,
  ...accountScreens,
};

/** The screens up to a signed consent and a session. It opens where an interrupted enrollment stopped. */
export function JoiningNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const navigation = useNavigation();
  const values = useEnrollmentValues();

  useEffect(() => {
    for (const { name, params } of listResumedRoutes(values)) navigation.dispatch(CommonActions.navigate(name, params));
  }, [navigation, values]);

  return <EnrollmentStack screens={isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS} />;
}
