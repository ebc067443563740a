import { checkEligibility, type EligibilityAnswers, type EligibilityCriterion } from '@daymark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import {
  CONSENT_REFUSAL,
  getErrorMessage,
  useEnrollmentValues,
  useSessionManager,
  useSessionState,
  useToday,
  useValueIn,
} from '../../../data';
import { Button, Screen, Stack } from '../../../ui';
import { ChoiceField } from '../choice-field';
import { FormError } from '../form-error';
import { SignOutButton } from '../sign-out-button';
import { BirthDateField } from './birth-date-field';
import { createEligibilitySchema, toEligibilityFormValues } from './eligibility-form';
import { cancelEnrollment, ELIGIBILITY_ANSWERS, saveEligibility } from './enrollment-draft';
import { IneligiblePage } from './ineligible-page';
import { RefusalBanner } from './refusal-banner';

const QUESTIONS = [
  { name: 'usResident', label: 'Do you live in the United States?' },
  { name: 'readsEnglish', label: 'Are you comfortable reading English?' },
  { name: 'ownsPhone', label: 'Do you have your own phone?' },
] as const;

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** The first screen for a signed-in account without a consent, which can also sign out or be deleted here. */
export function EligibilityScreen(): ReactElement {
  const navigation = useNavigation();
  const { signOut } = useSessionManager();
  const isSignedIn = useSessionState().account !== null;
  const values = useEnrollmentValues();
  const refusal = useValueIn(values, CONSENT_REFUSAL);
  const scrollRef = useRef<ScrollView>(null);
  const today = useToday();
  const [failedCriteria, setFailedCriteria] = useState<EligibilityCriterion[]>([]);
  const form = useForm({
    resolver: zodResolver(createEligibilitySchema(today)),
    defaultValues: toEligibilityFormValues(values.get(ELIGIBILITY_ANSWERS)),
  });

  function submitAnswers(answers: EligibilityAnswers): void {
    const result = checkEligibility({ ...answers, today });
    setFailedCriteria(result.failedCriteria);
    try {
      if (result.failedCriteria.length > 0) return cancelEnrollment(values);
      saveEligibility(values, answers);
      navigation.navigate('Consent');
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  if (failedCriteria.length > 0) {
    return (
      <IneligiblePage
        failedCriteria={failedCriteria}
        onBack={() => setFailedCriteria([])}
        onDone={isSignedIn ? signOut : navigation.goBack}
      />
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={refusal && <RefusalBanner message={refusal.error.message} />}
      title="Can you take part?"
      subtitle={
        isSignedIn
          ? 'You are signed in, but not in the study. Joining starts with four questions.'
          : 'Nothing is sent unless you join.'
      }
      onBack={isSignedIn ? undefined : navigation.goBack}
      action={isSignedIn ? <SignOutButton /> : undefined}
      footer={
        <>
          <FormError errors={form.formState.errors} />
          <Button label="Continue" onPress={form.handleSubmit(submitAnswers)} />
        </>
      }
    >
      <Stack gap="xxl">
        <Controller
          control={form.control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <BirthDateField
              ref={field.ref}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        {QUESTIONS.map((question) => (
          <ChoiceField
            key={question.name}
            control={form.control}
            scrollRef={scrollRef}
            options={YES_OR_NO}
            {...question}
          />
        ))}
        {isSignedIn && (
          <Button
            variant="inline"
            icon={Trash}
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </Stack>
    </Screen>
  );
}
