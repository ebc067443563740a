import { challengeResponseSchema, codeSchema, currentPasswordSchema, type Reauthentication } from '@daymark/contracts';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { hasErrorCode, useAccount, useAccountRequest } from '../../data';
import { Button, InlineError, SectionHeading, Text } from '../../ui';
import { CodeField, PasswordField } from '../account';

type ReauthenticationForm = {
  fields: ReactElement;
  /** Returns the entered proof, or null after showing why it is incomplete. */
  getProof(): Reauthentication | null;
  /** Runs `request`. A refused proof is shown beside its field and resolves to undefined; other errors reject. */
  sendWithProof<Result>(request: () => Promise<Result>): Promise<Result | undefined>;
};

/** Asks for the current password or an emailed code, before a change to the account. */
export function useReauthentication(): ReauthenticationForm {
  const account = useAccount();
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const isUsingPassword = challengeId === null && Boolean(account?.hasPassword);

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  const codeRequest = useAccountRequest(async ({ api }) => {
    setChallengeId((await api.post('/account/reauthentication-code', {}, challengeResponseSchema)).challengeId);
    changeText('');
  });

  function getProof(): Reauthentication | null {
    if (!challengeId && !isUsingPassword) {
      setError('First ask for a code, so that we know it’s you.');
      return null;
    }
    const result = (challengeId ? codeSchema : currentPasswordSchema).safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return null;
    return challengeId ? { challengeId, code: result.data } : { password: result.data };
  }

  async function sendWithProof<Result>(request: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await request();
    } catch (requestError) {
      if (!hasErrorCode(requestError, 'invalidCode', 'invalidCredentials')) throw requestError;
      setError(requestError.message);
      return undefined;
    }
  }

  const fieldProps = { value: text, error, onChangeText: changeText };
  const hasField = isUsingPassword || challengeId !== null;
  const firstCodeLabel = isUsingPassword ? 'Email me a code instead' : 'Email me a code';
  const fields = (
    <>
      <SectionHeading title="Confirm that it’s you" />
      {isUsingPassword && <PasswordField label="Current password" {...fieldProps} />}
      {challengeId && <CodeField hint={`We sent it to ${account?.email ?? 'your email address'}.`} {...fieldProps} />}
      {!hasField && (
        <Text color="textSecondary">We’ll send a 6-digit code to {account?.email ?? 'your email address'}.</Text>
      )}
      <Button
        variant={hasField ? 'inline' : 'secondary'}
        icon={Mail}
        label={challengeId ? 'Send a new code' : firstCodeLabel}
        isBusy={codeRequest.isSending}
        onPress={() => codeRequest.send()}
      />
      <InlineError message={codeRequest.errorMessage ?? (hasField ? null : error)} />
    </>
  );
  return { fields, getProof, sendWithProof };
}
