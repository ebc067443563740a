import { MAXIMUM_SIGNED_NAME_LENGTH, removeUnstorableCharacters, type Signature } from '@daymark/contracts';
import Keyboard from 'lucide-react-native/icons/keyboard';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, InlineError, Row, SPACING, Stack, Text, TextField } from '../../ui';
import { SignaturePad } from './signature-pad';

type SignatureFieldProps = {
  value: Signature;
  /** The first text of a typed signature. */
  signedName: string;
  error?: string;
  onChange(signature: Signature): void;
};

export function SignatureField({ value, signedName, error, onChange }: SignatureFieldProps): ReactElement {
  const setText = (text: string): void => onChange({ method: 'typed', text: removeUnstorableCharacters(text) });

  if (value.method === 'typed') {
    return (
      <Stack>
        <TextField
          label="Typed signature"
          hint="Your typed name counts as your signature."
          value={value.text}
          error={error}
          maxLength={MAXIMUM_SIGNED_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={setText}
        />
        <Button
          variant="secondary"
          icon={PenLine}
          label="Draw instead"
          onPress={() => onChange({ method: 'drawn', strokes: [] })}
        />
      </Stack>
    );
  }

  const { strokes } = value;
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="captionStrong" color="textSecondary">
          Signature
        </Text>
        <SignaturePad
          strokes={strokes}
          isInvalid={Boolean(error)}
          onStroke={(stroke) => onChange({ method: 'drawn', strokes: [...strokes, stroke] })}
        />
        <InlineError message={error} />
      </Stack>
      <Row isWrapping>
        <Button
          variant="secondary"
          icon={Undo2}
          label="Undo"
          style={styles.button}
          isDisabled={strokes.length === 0}
          onPress={() => onChange({ method: 'drawn', strokes: strokes.slice(0, -1) })}
        />
        <Button
          variant="secondary"
          icon={Keyboard}
          label="Type instead"
          style={styles.button}
          onPress={() => setText(signedName.trim())}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: SPACING.md } });
