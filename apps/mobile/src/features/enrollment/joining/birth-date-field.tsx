import { useRef, type ReactElement, type Ref } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { InlineError, Row, Stack, Text, TextField, useTheme, type TextFieldProps } from '../../../ui';
import type { BirthDateParts } from './eligibility-form';

type BirthDateFieldProps = {
  value: BirthDateParts;
  error?: string;
  /** The month's input. */
  ref: Ref<TextInput>;
  onChange(value: BirthDateParts): void;
};

const DIGIT_COUNTS = { month: 2, day: 2, year: 4 };

/** Three number fields, which take fewer and steadier movements than scrolling a picker back through decades. */
export function BirthDateField({ value, error, ref, onChange }: BirthDateFieldProps): ReactElement {
  const { isLargeText } = useTheme();
  const dayRef = useRef<TextInput>(null);
  const yearRef = useRef<TextInput>(null);

  function getPartProps(part: keyof BirthDateParts): Partial<TextFieldProps> {
    return {
      value: value[part],
      inputMode: 'numeric',
      maxLength: DIGIT_COUNTS[part],
      autoComplete: `birthdate-${part}`,
      selectTextOnFocus: true,
      style: !isLargeText && styles[part],
      onChangeText(text) {
        const digits = text.replace(/\D/g, '');
        onChange({ ...value, [part]: digits });
        if (digits.length < DIGIT_COUNTS[part]) return;
        // The number pad of iOS has no return key.
        if (part === 'year') Keyboard.dismiss();
        else (part === 'month' ? dayRef : yearRef).current?.focus();
      },
    };
  }

  return (
    <Stack gap="sm">
      <Text variant="label">When were you born?</Text>
      <Row isStackedAtLargeText>
        <TextField ref={ref} label="Month" aria-label="Month of birth" placeholder="MM" {...getPartProps('month')} />
        <TextField ref={dayRef} label="Day" aria-label="Day of birth" placeholder="DD" {...getPartProps('day')} />
        <TextField ref={yearRef} label="Year" aria-label="Year of birth" placeholder="YYYY" {...getPartProps('year')} />
      </Row>
      <InlineError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({ month: { flex: 2 }, day: { flex: 2 }, year: { flex: 3 } });
