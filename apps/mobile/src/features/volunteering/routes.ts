export type VolunteerRoutes = {
  Volunteer: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends VolunteerRoutes {}
  }
}
