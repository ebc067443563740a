import { AccountSettingsScreen } from './account-settings-screen';
import { ChangeEmailScreen } from './change-email-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { DeleteAccountScreen } from './delete-account-screen';

export type { AccountSettingsRoutes } from './routes';

export const accountSettingsScreens = {
  AccountSettings: { component: AccountSettingsScreen },
  ChangeEmail: { component: ChangeEmailScreen },
  ChangePassword: { component: ChangePasswordScreen },
  DeleteAccount: { component: DeleteAccountScreen },
};
