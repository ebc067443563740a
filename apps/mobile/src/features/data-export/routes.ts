export type DataExportRoutes = {
  DataExport: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends DataExportRoutes {}
  }
}
