import { challengeResponseSchema, codeSchema, emailChangeResponseSchema, emailSchema } from '@daymark/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAccountRequest } from '../../data';
import { Button, InlineError, Note, Screen, showToast } from '../../ui';
import { CodeField, EmailField, useFieldProps } from '../account';
import { useReauthentication } from './use-reauthentication';

type EmailChallenge = { challengeId: string; newEmail: string };

const emailFormSchema = z.object({ newEmail: emailSchema });
const codeFormSchema = z.object({ code: codeSchema });

function NewEmailStep({
  initialEmail,
  onCodeSent,
}: {
  initialEmail: string;
  onCodeSent(challenge: EmailChallenge): void;
}): ReactElement {
  const navigation = useNavigation();
  const { fields, getProof, sendWithProof } = useReauthentication();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { newEmail: initialEmail },
  });
  const request = useAccountRequest(async ({ api }, newEmail: string) => {
    const reauthentication = getProof();
    if (!reauthentication) return;
    const response = await sendWithProof(() =>
      api.post('/account/email/request', { reauthentication, newEmail }, challengeResponseSchema),
    );
    if (response) onCodeSent({ ...response, newEmail });
  });
  return (
    <Screen
      title="Change email address"
      subtitle="We’ll send a code to the new address, and let the old one know once it has changed."
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError message={request.errorMessage} />
          <Button
            label="Continue"
            isBusy={request.isSending}
            onPress={handleSubmit(({ newEmail }) => request.send(newEmail))}
          />
        </>
      }
    >
      <EmailField label="New email address" {...useFieldProps(control, 'newEmail')} />
      {fields}
    </Screen>
  );
}

function VerificationStep({
  challenge: { challengeId, newEmail },
  onBack,
}: {
  challenge: EmailChallenge;
  onBack(): void;
}): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const verification = useAccountRequest(async ({ api, sync }, code: string) => {
    await api.post('/account/email/verify', { challengeId, code }, emailChangeResponseSchema);
    await sync.run();
    showToast('Your email address is changed');
    navigation.goBack();
  });
  const submitCode = handleSubmit(({ code }) => verification.send(code));
  return (
    <Screen
      title="Check your new inbox"
      subtitle={`Enter the code that we sent to ${newEmail}.`}
      onBack={onBack}
      footer={<Button label="Change address" isBusy={verification.isSending} onPress={submitCode} />}
    >
      <CodeField returnKeyType="done" onSubmitEditing={() => void submitCode()} {...useFieldProps(control, 'code')} />
      <InlineError message={verification.errorMessage} />
      <Note>No email yet? Check your spam folder, or go back to check the address and send another.</Note>
    </Screen>
  );
}

export function ChangeEmailScreen(): ReactElement {
  const [challenge, setChallenge] = useState<EmailChallenge | null>(null);
  const [isVerifying, setIsVerifying] = useState(false);

  function startVerification(newChallenge: EmailChallenge): void {
    setChallenge(newChallenge);
    setIsVerifying(true);
  }

  if (challenge && isVerifying) return <VerificationStep challenge={challenge} onBack={() => setIsVerifying(false)} />;
  return <NewEmailStep initialEmail={challenge?.newEmail ?? ''} onCodeSent={startVerification} />;
}
