export type EnrollmentRoutes = {
  EditProfile: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends EnrollmentRoutes {}
  }
}
