import { CodeEntryScreen } from './code-entry-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';

export { SIGN_UP_CHALLENGE } from './challenge';
export { CodeField, EmailField, PasswordField } from './fields';
export type { AccountRoutes } from './routes';
export { useFieldProps } from './use-field-props';

export const accountScreens = {
  SignUp: { component: SignUpScreen },
  SignIn: { component: SignInScreen },
  ResetPassword: { component: ResetPasswordScreen },
  CodeEntry: { component: CodeEntryScreen },
};
