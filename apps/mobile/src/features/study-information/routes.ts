export type StudyInformationRoutes = {
  PrivacyPolicy: undefined;
  StudyContacts: undefined;
  WhenToSeekCare: undefined;
  SignedConsents: undefined;
  SignedConsent: { consentId: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StudyInformationRoutes {}
  }
}
