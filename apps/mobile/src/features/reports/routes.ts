export type ReportRoutes = {
  Reports: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends ReportRoutes {}
  }
}
