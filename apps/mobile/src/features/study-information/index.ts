import { PrivacyPolicyScreen } from './privacy-policy-screen';
import { SignedConsentScreen } from './signed-consent-screen';
import { SignedConsentsScreen } from './signed-consents-screen';
import { StudyContactsScreen } from './study-contacts-screen';
import { WhenToSeekCareScreen } from './when-to-seek-care-screen';

export type { StudyInformationRoutes } from './routes';
export { PrivacyPolicyScreen };

export const studyInformationScreens = {
  PrivacyPolicy: { component: PrivacyPolicyScreen },
  StudyContacts: { component: StudyContactsScreen },
  WhenToSeekCare: { component: WhenToSeekCareScreen },
  SignedConsents: { component: SignedConsentsScreen },
  SignedConsent: { component: SignedConsentScreen },
};
