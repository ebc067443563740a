import { codeSchema, newPasswordSchema } from '@daymark/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { hasErrorCode, useApi, useSessionManager } from '../../data';
import { Button, InlineError, Screen, Stack, Text } from '../../ui';
import { getSignInErrorMessage, verifyChallenge } from './challenge';
import { CodeField, PasswordField } from './fields';
import { ResendCode } from './resend-code';
import type { AccountRoutes } from './routes';
import { useFieldProps } from './use-field-props';

const SUBMIT_LABELS = { signUp: 'Continue', signIn: 'Sign in', resetPassword: 'Save and sign in' };

export function CodeEntryScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<AccountRoutes, 'CodeEntry'>>();
  const api = useApi();
  const sessionManager = useSessionManager();
  const [challenge, setChallenge] = useState(params.challenge);
  const isReset = challenge.purpose === 'resetPassword';
  const form = useForm({
    resolver: zodResolver(z.object({ code: codeSchema, newPassword: isReset ? newPasswordSchema : z.string() })),
    defaultValues: { code: '', newPassword: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const codeProps = useFieldProps(form.control, 'code');
  const passwordProps = useFieldProps(form.control, 'newPassword');

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const session = await verifyChallenge(api, challenge, isReset ? values : { code: values.code });
      await sessionManager.signIn(session, { isEnrolling: challenge.purpose === 'signUp' });
    } catch (error) {
      form.setError(hasErrorCode(error, 'invalidCode') ? 'code' : 'root', { message: getSignInErrorMessage(error) });
    }
  });
  const submitOnReturn = (): void => void (isSubmitting || submitForm());

  return (
    <Screen
      title="Check your email"
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button label={SUBMIT_LABELS[challenge.purpose]} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Stack gap="xxl">
        <Stack>
          <Text color="textSecondary">
            Enter the code from our email to <Text variant="bodyStrong">{challenge.email}</Text>.
          </Text>
          <CodeField
            {...codeProps}
            hint="A code works for 10 minutes."
            returnKeyType={isReset ? 'next' : 'done'}
            onSubmitEditing={isReset ? () => form.setFocus('newPassword') : submitOnReturn}
          />
          {isReset && (
            <PasswordField
              {...passwordProps}
              label="New password"
              isNew
              returnKeyType="go"
              onSubmitEditing={submitOnReturn}
            />
          )}
        </Stack>
        <ResendCode challenge={challenge} password={params.password} onResent={setChallenge} />
      </Stack>
    </Screen>
  );
}
