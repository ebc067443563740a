export type AnnouncementRoutes = {
  Announcements: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AnnouncementRoutes {}
  }
}
