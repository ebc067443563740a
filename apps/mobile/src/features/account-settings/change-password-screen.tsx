import { emptyResponseSchema, newPasswordSchema } from '@daymark/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccount, useAccountRequest } from '../../data';
import { Button, InlineError, Screen, showToast } from '../../ui';
import { PasswordField, useFieldProps } from '../account';
import { useReauthentication } from './use-reauthentication';

const formSchema = z.object({ newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const { fields, getProof, sendWithProof } = useReauthentication();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });
  const change = useAccountRequest(async ({ api, sync }, newPassword: string) => {
    const reauthentication = getProof();
    if (!reauthentication) return;
    const response = await sendWithProof(() =>
      api.post('/account/password', { reauthentication, newPassword }, emptyResponseSchema),
    );
    if (!response) return;
    void sync.run();
    showToast('Your new password is saved');
    navigation.goBack();
  });

  return (
    <Screen
      title={useAccount()?.hasPassword ? 'Change password' : 'Set a password'}
      subtitle="This signs you out on your other phones. You can always sign in with an emailed code too."
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError message={change.errorMessage} />
          <Button
            label="Save password"
            isBusy={change.isSending}
            onPress={handleSubmit(({ newPassword }) => change.send(newPassword))}
          />
        </>
      }
    >
      <PasswordField isNew label="New password" {...useFieldProps(control, 'newPassword')} />
      {fields}
    </Screen>
  );
}
