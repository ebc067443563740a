import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type RefObject } from 'react';
import { useForm, type Control, type FieldErrors } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import {
  getErrorMessage,
  getProfile,
  HELD_CONSENT,
  saveProfile,
  useAccount,
  useAccountStore,
  useToday,
} from '../../../data';
import {
  createProfileFormSchema,
  toProfileFormValues,
  type ProfileAnswers,
  type ProfileFormValues,
} from './profile-form';

export type ProfileForm = {
  control: Control<ProfileFormValues, unknown, ProfileAnswers>;
  errors: FieldErrors<ProfileFormValues>;
  isDirty: boolean;
  /** For the `Screen` around the fields. */
  scrollRef: RefObject<ScrollView | null>;
  /** Validates and saves. A failed save becomes the root error. */
  submit(onSaved: () => void): Promise<void>;
};

const EARLIEST_DATE = '1900-01-01';

/** In screen order. The form's own order is that of mounting, in which the diagnosis fields can be last. */
const FIELD_NAMES = ['hasMs', 'diagnosisYear', 'msType', 'sex', 'dominantHand'] as const;

export function useProfileForm(): ProfileForm {
  const store = useAccountStore();
  const scrollRef = useRef<ScrollView>(null);
  const today = useToday();
  const birthDate =
    useAccount()?.participant?.birthDate ?? store.values.get(HELD_CONSENT)?.eligibility?.birthDate ?? EARLIEST_DATE;
  const years = { birthYear: Number(birthDate.slice(0, 4)), currentYear: Number(today.slice(0, 4)) };
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(years)),
    defaultValues: toProfileFormValues(getProfile(store)),
    shouldFocusError: false,
  });

  function focusFirstError(errors: FieldErrors<ProfileFormValues>): void {
    const name = FIELD_NAMES.find((fieldName) => errors[fieldName]);
    if (name) form.setFocus(name);
  }

  function saveAnswers(answers: ProfileAnswers, onSaved: () => void): void {
    try {
      saveProfile(store, { ...answers, timezone: store.clock.getTimeZone() });
      onSaved();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  return {
    scrollRef,
    control: form.control,
    errors: form.formState.errors,
    isDirty: form.formState.isDirty,
    submit: (onSaved) => form.handleSubmit((answers) => saveAnswers(answers, onSaved), focusFirstError)(),
  };
}
