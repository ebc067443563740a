import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useApi, useEnrollmentValues } from '../../data';
import { Button, Card, InlineError, Stack, Tag, Text, useAnnouncement } from '../../ui';
import { getSignInErrorMessage, requestChallenge, SIGN_UP_CHALLENGE, type Challenge } from './challenge';

type ResendCodeProps = { challenge: Challenge; password?: string; onResent(challenge: Challenge): void };

const SENT_MESSAGE = 'A new code is on its way';

export function ResendCode({ challenge, password, onResent }: ResendCodeProps): ReactElement {
  const navigation = useNavigation();
  const api = useApi();
  const values = useEnrollmentValues();
  const resend = useMutation({
    async mutationFn() {
      const newChallenge = { ...(await requestChallenge(api, { ...challenge, password })), previousId: challenge.id };
      if (challenge.purpose === 'signUp') values.set(SIGN_UP_CHALLENGE, newChallenge);
      onResent(newChallenge);
    },
  });
  useAnnouncement(resend.isSuccess ? SENT_MESSAGE : null);
  // A password belongs to its challenge, and after a restart only the previous screen can ask for it again.
  const isPasswordMissing = challenge.hasPassword && password === undefined;

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label">No email yet?</Text>
        <Text variant="caption" color="textSecondary">
          It can take a minute. Check your spam folder, and that the address above is right.
        </Text>
      </Stack>
      {resend.isSuccess && <Tag tone="success" icon={CircleCheck} label={SENT_MESSAGE} />}
      <InlineError message={resend.error && getSignInErrorMessage(resend.error)} />
      <Button
        variant="secondary"
        label="Send a new code"
        isBusy={resend.isPending}
        onPress={() => (isPasswordMissing ? navigation.goBack() : resend.mutate())}
      />
    </Card>
  );
}
