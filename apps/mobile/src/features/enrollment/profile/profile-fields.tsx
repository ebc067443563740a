import { DEFAULT_REMINDER_TIME, type Profile } from '@daymark/contracts';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { Stack, Text, TextField, TimeField, type ChoiceOption } from '../../../ui';
import { ChoiceField } from '../choice-field';
import type { ProfileForm } from './use-profile-form';

const DIAGNOSIS_OPTIONS: ChoiceOption<Profile['hasMs']>[] = [
  { value: 'yes', label: 'Yes' },
  { value: 'no', label: 'No' },
  { value: 'unsure', label: 'Unsure', description: 'For example, you are still being tested.' },
];

const MS_TYPE_OPTIONS: ChoiceOption<NonNullable<Profile['msType']>>[] = [
  { value: 'RR', label: 'Relapsing-remitting' },
  { value: 'SP', label: 'Secondary progressive' },
  { value: 'PP', label: 'Primary progressive' },
  { value: 'CIS', label: 'Clinically isolated syndrome' },
  { value: 'unknown', label: 'I don’t know' },
];

const SEX_OPTIONS: ChoiceOption<Profile['sex']>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'intersex', label: 'Intersex' },
  { value: 'preferNotToSay', label: 'Prefer not to say' },
];

const HAND_OPTIONS: ChoiceOption<Profile['dominantHand']>[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
];

export function ProfileFields(fieldProps: Pick<ProfileForm, 'control' | 'scrollRef'>): ReactElement {
  const { control } = fieldProps;
  const hasDiagnosis = useWatch({ control, name: 'hasMs' }) === 'yes';
  return (
    <Stack gap="xxl">
      <ChoiceField {...fieldProps} name="hasMs" label="Have you been diagnosed with MS?" options={DIAGNOSIS_OPTIONS} />
      {hasDiagnosis && (
        <>
          <Stack gap="sm">
            <Text variant="label">When were you diagnosed?</Text>
            <Controller
              control={control}
              name="diagnosisYear"
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label="Year of diagnosis"
                  isLabelHidden
                  placeholder="YYYY"
                  hint="Leave it empty if you don’t remember."
                  value={field.value}
                  error={fieldState.error?.message}
                  inputMode="numeric"
                  returnKeyType="done"
                  maxLength={4}
                  onChangeText={field.onChange}
                />
              )}
            />
          </Stack>
          <ChoiceField {...fieldProps} name="msType" label="Which type of MS?" options={MS_TYPE_OPTIONS} />
        </>
      )}
      <ChoiceField {...fieldProps} name="sex" label="What is your sex?" options={SEX_OPTIONS} />
      <ChoiceField {...fieldProps} name="dominantHand" label="Which is your dominant hand?" options={HAND_OPTIONS} />
      <Stack gap="sm">
        <Text variant="label">When should we remind you?</Text>
        <Controller
          control={control}
          name="reminderTime"
          render={({ field }) => (
            <TimeField label="Daily reminder" value={field.value ?? DEFAULT_REMINDER_TIME} onChange={field.onChange} />
          )}
        />
      </Stack>
    </Stack>
  );
}
