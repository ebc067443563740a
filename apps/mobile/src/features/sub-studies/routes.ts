export type SubStudyRoutes = {
  SubStudies: undefined;
  SignConsent: { studyId: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SubStudyRoutes {}
  }
}
