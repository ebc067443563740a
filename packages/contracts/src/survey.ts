import { MAXIMUM_TEXT_ANSWER_LENGTH, type SurveyDefinition } from '@daymark/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema, timestampSchema } from './primitives';
import { defineRecordType } from './record-type';

const textSchema = z.string().min(1);
const definitionVersionSchema = z.int32().min(1);

const itemFields = {
  id: idSchema,
  text: textSchema,
  label: textSchema,
  hint: textSchema.optional(),
  msOnly: z.boolean(),
};

const optionSchema = z.object({
  id: idSchema,
  text: textSchema,
  label: textSchema,
  isExclusive: z.boolean().optional(),
  factorKey: idSchema.optional(),
});

const itemSchema = z.discriminatedUnion('type', [
  z.object({
    ...itemFields,
    type: z.literal('slider'),
    symptomKey: idSchema.optional(),
    minimumLabel: textSchema,
    maximumLabel: textSchema,
  }),
  z.object({ ...itemFields, type: z.enum(['choice', 'multiChoice']), options: z.array(optionSchema).min(2) }),
  z.object({ ...itemFields, type: z.literal('yesno') }),
  z.object({ ...itemFields, type: z.literal('text') }),
]);

export const surveyDefinitionSchema = z.object({
  id: idSchema,
  version: definitionVersionSchema,
  studyId: idSchema,
  title: textSchema,
  frequency: z.enum(['daily', 'weekly', 'anytime']),
  items: z.array(itemSchema).min(1).max(100),
}) satisfies z.ZodType<SurveyDefinition>;

const surveyAnswersSchema = z.record(
  idSchema,
  z.union([
    z.number(),
    z.null(),
    z.boolean(),
    createTextSchema(MAXIMUM_TEXT_ANSWER_LENGTH),
    z.array(idSchema).max(100),
  ]),
);

const surveyResponseSchema = z.object({
  surveyId: idSchema,
  date: localDateSchema,
  definitionVersion: definitionVersionSchema,
  answers: surveyAnswersSchema,
  state: z.literal('submitted'),
  submittedAt: timestampSchema,
});
export type SurveyResponse = z.infer<typeof surveyResponseSchema>;

export const MAXIMUM_NOTE_LENGTH = 2000;

/** A feedback survey has `definitionVersion` and `answers`; a volunteer sign-up has `volunteer` and `note`. */
const feedbackSchema = z.object({
  date: localDateSchema,
  definitionVersion: definitionVersionSchema.nullable(),
  answers: surveyAnswersSchema,
  volunteer: z.boolean(),
  note: createTextSchema(MAXIMUM_NOTE_LENGTH).nullable(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export function getSurveyResponseKey({ surveyId, date }: Pick<SurveyResponse, 'surveyId' | 'date'>): string {
  return `${surveyId}/${date}`;
}

export const surveyRecordTypes = {
  surveyResponse: defineRecordType({
    payloadSchema: surveyResponseSchema,
    isMutable: false,
    getKey: (response) => getSurveyResponseKey(response),
    getDate: (response) => response.date,
  }),
  feedback: defineRecordType({ payloadSchema: feedbackSchema, isMutable: false, getDate: (feedback) => feedback.date }),
};
