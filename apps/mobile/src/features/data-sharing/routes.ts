export type DataSharingRoutes = {
  DataSharing: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends DataSharingRoutes {}
  }
}
