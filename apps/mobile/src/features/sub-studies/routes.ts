export type SubStudyRoutes = {
  SubStudies: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SubStudyRoutes {}
  }
}
