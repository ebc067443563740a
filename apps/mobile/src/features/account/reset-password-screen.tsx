import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useApi } from '../../data';
import { Note } from '../../ui';
import { requestChallenge } from './challenge';
import { CredentialsForm, type Credentials } from './credentials-form';
import type { AccountRoutes } from './routes';

export function ResetPasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<AccountRoutes, 'ResetPassword'>>();
  const api = useApi();

  async function requestCode({ email }: Credentials): Promise<void> {
    navigation.navigate('CodeEntry', { challenge: await requestChallenge(api, { email, purpose: 'resetPassword' }) });
  }

  return (
    <CredentialsForm
      title="Reset your password"
      subtitle="We’ll email you a code, and then you can choose a new password."
      initialEmail={params.email}
      onSubmit={requestCode}
    >
      <Note>Resetting signs you out on your other phones. Your entries stay safe.</Note>
    </CredentialsForm>
  );
}
