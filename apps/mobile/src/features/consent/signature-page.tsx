import { MAXIMUM_SIGNED_NAME_LENGTH, type ConsentDocument } from '@daymark/contracts';
import FileText from 'lucide-react-native/icons/file-text';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useFormState, useWatch, type Control } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useToday } from '../../data';
import { Button, formatLongDate, InlineError, Row, Screen, Sheet, Text, TextField } from '../../ui';
import { ConsentDocumentText } from './consent-document-text';
import { PageControls } from './page-controls';
import { SignatureField } from './signature-field';
import type { SignatureFormValues } from './signature-form';

type SignaturePageProps = {
  document: ConsentDocument;
  title: string;
  control: Control<SignatureFormValues>;
  notice?: ReactNode;
  onSubmit(): Promise<void>;
  onBack(): void;
  onClose(): void;
};

export function SignaturePage({ document, title, control, notice, ...handlers }: SignaturePageProps): ReactElement {
  const today = useToday();
  const [isDocumentOpen, setIsDocumentOpen] = useState(false);
  const signedName = useWatch({ control, name: 'signedName' });
  const { errors, isSubmitting, submitCount } = useFormState({ control });
  const scrollRef = useRef<ScrollView>(null);
  const isOnlySignatureInvalid = Boolean(errors.signature) && !errors.signedName;

  // An invalid name takes the focus; the signature has no input to focus, and may be below the fold.
  useEffect(() => {
    if (isOnlySignatureInvalid) scrollRef.current?.scrollToEnd({ animated: false });
  }, [isOnlySignatureInvalid, submitCount]);

  return (
    <Screen
      scrollRef={scrollRef}
      title={title}
      subtitle="We will email you a signed copy."
      header={notice}
      onBack={handlers.onBack}
      action={<PageControls onClose={handlers.onClose} />}
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button label="Agree and sign" isBusy={isSubmitting} onPress={handlers.onSubmit} />
        </>
      }
    >
      <Text variant="caption">{document.agreement}</Text>
      <Controller
        control={control}
        name="signedName"
        render={({ field }) => (
          <TextField
            ref={field.ref}
            label="Full name"
            value={field.value}
            error={errors.signedName?.message}
            maxLength={MAXIMUM_SIGNED_NAME_LENGTH}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="signature"
        render={({ field, fieldState }) => (
          <SignatureField
            value={field.value}
            signedName={signedName}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Row justify="space-between" gap="xs" isWrapping>
        <Text color="textSecondary">Date</Text>
        <Text variant="bodyStrong">{formatLongDate(today)}</Text>
      </Row>
      <Button variant="inline" icon={FileText} label="Read the whole consent" onPress={() => setIsDocumentOpen(true)} />
      <Sheet isVisible={isDocumentOpen} title={document.title} onClose={() => setIsDocumentOpen(false)}>
        <ConsentDocumentText document={document} />
      </Sheet>
    </Screen>
  );
}
