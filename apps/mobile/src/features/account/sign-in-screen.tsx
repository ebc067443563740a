import { currentPasswordSchema, sessionSchema } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useApi, useSessionManager } from '../../data';
import { requestChallenge } from './challenge';
import { CredentialsForm, type Credentials } from './credentials-form';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const api = useApi();
  const sessionManager = useSessionManager();

  async function signIn({ email, password }: Credentials): Promise<void> {
    if (password === undefined) {
      navigation.navigate('CodeEntry', { challenge: await requestChallenge(api, { email, purpose: 'signIn' }) });
    } else {
      await sessionManager.signIn(await api.post('/auth/login', { email, password }, sessionSchema));
    }
  }

  return (
    <CredentialsForm
      title="Welcome back"
      subtitle="Sign in with the address you joined with, and your entries will come back to this phone."
      passwordOption={{
        schema: currentPasswordSchema,
        isNew: false,
        submitLabel: 'Sign in',
        onForgot: (email) => navigation.navigate('ResetPassword', { email }),
      }}
      onSubmit={signIn}
    />
  );
}
