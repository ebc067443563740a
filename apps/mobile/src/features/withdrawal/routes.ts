export type WithdrawalRoutes = {
  Withdraw: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends WithdrawalRoutes {}
  }
}
