export type AccountSettingsRoutes = {
  AccountSettings: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  DeleteAccount: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AccountSettingsRoutes {}
  }
}
