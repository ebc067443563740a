import { localDateSchema } from '@daymark/contracts';
import type { EligibilityAnswers, LocalDate } from '@daymark/domain';
import { z } from 'zod';

export type BirthDateParts = { month: string; day: string; year: string };

export type EligibilityFormValues = {
  birthDate: BirthDateParts;
  usResident?: boolean;
  readsEnglish?: boolean;
  ownsPhone?: boolean;
};

const answerSchema = z.boolean('Choose Yes or No.');

function joinBirthDate({ month, day, year }: BirthDateParts): string {
  return `${year.trim()}-${month.trim().padStart(2, '0')}-${day.trim().padStart(2, '0')}`;
}

export function createEligibilitySchema(today: LocalDate): z.ZodType<EligibilityAnswers, EligibilityFormValues> {
  return z.object({
    birthDate: z
      .object({ month: z.string(), day: z.string(), year: z.string() })
      .refine(({ month, day, year }) => month && day && year, 'Enter the month, day and year you were born.')
      .refine(({ year }) => /^\d{4}$/.test(year), 'Enter the year with 4 digits, like 1984.')
      .transform(joinBirthDate)
      .refine((date) => localDateSchema.safeParse(date).success, 'That isn’t a date. Check the month, day and year.')
      .refine((date) => date <= today, 'That date is in the future. Check the year.'),
    usResident: answerSchema,
    readsEnglish: answerSchema,
    ownsPhone: answerSchema,
  });
}

export function toEligibilityFormValues(answers?: EligibilityAnswers | null): EligibilityFormValues {
  const [year = '', month = '', day = ''] = answers?.birthDate.split('-') ?? [];
  return { ...answers, birthDate: { month, day, year } };
}
