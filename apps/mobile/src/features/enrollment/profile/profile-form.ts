import { profileSchema, type Profile } from '@daymark/contracts';
import { z } from 'zod';
import type { PartialProfile } from '../../../data';

export type ProfileAnswers = Omit<Profile, 'timezone'>;

/** `diagnosisYear` is the text of its field. */
export type ProfileFormValues = Partial<Omit<ProfileAnswers, 'diagnosisYear'>> & { diagnosisYear: string };

type YearRange = { birthYear: number; currentYear: number };

const CHOICE_MESSAGE = 'Choose an answer.';
const { shape } = profileSchema;

function isYearValid(text: string, { birthYear, currentYear }: YearRange): boolean {
  return text === '' || (/^\d{4}$/.test(text) && Number(text) >= birthYear && Number(text) <= currentYear);
}

/** The year and the type are asked, checked and kept only with a diagnosis. */
export function createProfileFormSchema(years: YearRange): z.ZodType<ProfileAnswers, ProfileFormValues> {
  const hasDiagnosis = ({ value }: { value: unknown }): boolean => (value as ProfileFormValues).hasMs === 'yes';
  return z
    .object({
      hasMs: z.enum(shape.hasMs.options, CHOICE_MESSAGE),
      diagnosisYear: z.string().trim(),
      msType: shape.msType.optional(),
      sex: z.enum(shape.sex.options, CHOICE_MESSAGE),
      dominantHand: z.enum(shape.dominantHand.options, CHOICE_MESSAGE),
      reminderTime: shape.reminderTime,
    })
    .refine(({ diagnosisYear }) => isYearValid(diagnosisYear, years), {
      path: ['diagnosisYear'],
      error: `Enter a year from ${years.birthYear} to ${years.currentYear}, or leave it empty.`,
      when: hasDiagnosis,
    })
    .refine(({ msType }) => msType, { path: ['msType'], error: CHOICE_MESSAGE, when: hasDiagnosis })
    .transform(({ diagnosisYear, msType, ...answers }) => ({
      ...answers,
      diagnosisYear: answers.hasMs === 'yes' && diagnosisYear ? Number(diagnosisYear) : null,
      msType: answers.hasMs === 'yes' ? (msType ?? null) : null,
    }));
}

export function toProfileFormValues({ timezone, diagnosisYear, ...profile }: PartialProfile): ProfileFormValues {
  return { ...profile, diagnosisYear: String(diagnosisYear ?? '') };
}
