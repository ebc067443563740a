export type EnrollmentRoutes = {
  Welcome: undefined;
  Eligibility: undefined;
  Consent: undefined;
  AccountLoading: undefined;
  ProfileSetup: undefined;
  HealthPermission: undefined;
  NotificationPermission: undefined;
  EditProfile: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends EnrollmentRoutes {}
  }
}
