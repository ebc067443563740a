import { SignConsentScreen } from './sign-consent-screen';
import { SubStudiesScreen } from './sub-studies-screen';

export { ReconsentCard } from './reconsent-card';
export type { SubStudyRoutes } from './routes';
export { SubStudyCards } from './sub-study-cards';
export { useJoinedSubStudies } from './use-joined-sub-studies';

export const subStudyScreens = {
  SubStudies: { component: SubStudiesScreen },
  SignConsent: { component: SignConsentScreen, options: { gestureEnabled: false } },
};
