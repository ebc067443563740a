export type HealthRoutes = {
  Health: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends HealthRoutes {}
  }
}
