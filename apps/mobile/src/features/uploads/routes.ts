export type UploadRoutes = {
  Uploads: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends UploadRoutes {}
  }
}
