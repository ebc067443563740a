import { newPasswordSchema } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useApi, useEnrollmentValues } from '../../data';
import { Note, Tag } from '../../ui';
import { requestChallenge, SIGN_UP_CHALLENGE } from './challenge';
import { CredentialsForm, type Credentials } from './credentials-form';

export function SignUpScreen(): ReactElement {
  const navigation = useNavigation();
  const api = useApi();
  const values = useEnrollmentValues();

  async function requestCode(credentials: Credentials): Promise<void> {
    const challenge = await requestChallenge(api, { ...credentials, purpose: 'signUp' });
    values.set(SIGN_UP_CHALLENGE, challenge);
    navigation.navigate('CodeEntry', { challenge, password: credentials.password });
  }

  return (
    <CredentialsForm
      header={<Tag tone="success" icon={CircleCheck} label="Consent signed" />}
      title="Create your account"
      subtitle="We’ll email you a code to confirm it’s you. An account keeps your entries safe."
      initialEmail={values.get(SIGN_UP_CHALLENGE)?.email}
      passwordOption={{ schema: newPasswordSchema, isNew: true, submitLabel: 'Create account' }}
      onSubmit={requestCode}
    >
      <Note icon={Lock}>Your signed consent goes to this address, so use one that only you read.</Note>
    </CredentialsForm>
  );
}
