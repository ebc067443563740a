export type MoreRoutes = {
  PrivacyPolicy: undefined;
  Uploads: undefined;
  DataSharing: undefined;
  StudyContacts: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MoreRoutes {}
  }
}
