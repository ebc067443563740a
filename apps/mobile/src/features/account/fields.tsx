import { MAXIMUM_PASSWORD_LENGTH, MINIMUM_PASSWORD_LENGTH } from '@daymark/contracts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { IconButton, TextField, type TextFieldProps } from '../../ui';

type FieldProps = Partial<TextFieldProps>;

export function EmailField(props: FieldProps): ReactElement {
  return (
    <TextField
      label="Email address"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props: FieldProps): ReactElement {
  return <TextField label="6-digit code" inputMode="numeric" autoComplete="one-time-code" {...props} />;
}

/** `isNew` asks the password manager for a suggestion, and shows the length rule. */
export function PasswordField({ isNew, ...props }: FieldProps & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      hint={isNew ? `At least ${MINIMUM_PASSWORD_LENGTH} characters. A few ordinary words work well.` : undefined}
      secureTextEntry={!isVisible}
      maxLength={MAXIMUM_PASSWORD_LENGTH}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      passwordRules={isNew ? `minlength: ${MINIMUM_PASSWORD_LENGTH};` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
