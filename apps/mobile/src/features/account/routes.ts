import type { Challenge } from './challenge';

export type AccountRoutes = {
  SignUp: undefined;
  SignIn: undefined;
  ResetPassword: { email: string };
  /** `password` is that of a sign-up, for requesting another code. It is never stored. */
  CodeEntry: { challenge: Challenge; password?: string };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AccountRoutes {}
  }
}
