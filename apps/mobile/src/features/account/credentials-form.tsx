import { emailSchema } from '@daymark/contracts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, InlineError, Screen } from '../../ui';
import { getSignInErrorMessage } from './challenge';
import { EmailField, PasswordField } from './fields';
import { useFieldProps } from './use-field-props';

export type Credentials = { email: string; password?: string };

type CredentialsFormProps = {
  title: string;
  subtitle: string;
  header?: ReactNode;
  initialEmail?: string;
  /** Offers a password in place of the code. */
  passwordOption?: { schema: z.ZodString; isNew: boolean; submitLabel: string; onForgot?(email: string): void };
  children?: ReactNode;
  /** `password` is absent when the participant chose a code. */
  onSubmit(credentials: Credentials): Promise<void>;
};

/** A whole screen that asks for an address, and sends a code by default. */
export function CredentialsForm(props: CredentialsFormProps): ReactElement {
  const { initialEmail = '', passwordOption, children, onSubmit, ...screenProps } = props;
  const navigation = useNavigation();
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const password = isPasswordChosen ? passwordOption : undefined;
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: password?.schema ?? z.string() })),
    defaultValues: { email: initialEmail, password: '' },
  });
  const { errors, isSubmitting } = form.formState;
  const emailProps = useFieldProps(form.control, 'email');
  const passwordProps = useFieldProps(form.control, 'password');

  const submitForm = form.handleSubmit((values) =>
    onSubmit(password ? values : { email: values.email }).catch((error: unknown) =>
      form.setError('root', { message: getSignInErrorMessage(error) }),
    ),
  );
  const submitOnReturn = (): void => void (isSubmitting || submitForm());

  return (
    <Screen
      {...screenProps}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button label={password?.submitLabel ?? 'Email me a code'} isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <EmailField
        {...emailProps}
        returnKeyType={password ? 'next' : 'send'}
        submitBehavior={password ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={password ? () => form.setFocus('password') : submitOnReturn}
      />
      {password && (
        <PasswordField {...passwordProps} isNew={password.isNew} returnKeyType="go" onSubmitEditing={submitOnReturn} />
      )}
      {password?.onForgot && (
        <Button
          variant="inline"
          label="Forgot password?"
          onPress={() => password.onForgot?.(form.getValues('email'))}
        />
      )}
      {passwordOption && (
        <Button
          variant="inline"
          icon={password ? Mail : KeyRound}
          label={password ? 'Use an emailed code instead' : 'Use a password instead'}
          onPress={() => {
            form.clearErrors();
            setIsPasswordChosen(!isPasswordChosen);
          }}
        />
      )}
      {children}
    </Screen>
  );
}
