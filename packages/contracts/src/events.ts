import { CHECKLIST_ANSWERS, EVENT_KINDS, MAXIMUM_EVENT_NOTE_LENGTH, type LoggedEvent } from '@daymark/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema } from './primitives';
import { defineRecordType } from './record-type';

const checklistAnswerSchema = z.enum(CHECKLIST_ANSWERS).nullable();

const relapseChecklistSchema = z.object({
  lastedOver24Hours: checklistAnswerSchema,
  hasFeverInfectionOrHeat: checklistAnswerSchema,
  is30DaysSinceLast: checklistAnswerSchema,
});

export const eventNoteSchema = createTextSchema(MAXIMUM_EVENT_NOTE_LENGTH);

const eventSchema = z
  .object({
    eventId: idSchema,
    kind: z.enum(EVENT_KINDS),
    date: localDateSchema,
    note: eventNoteSchema.nullable(),
    checklist: relapseChecklistSchema.nullable(),
    isDeleted: z.boolean(),
  })
  .refine((event) => !event.isDeleted || event.note === null, {
    path: ['note'],
    error: 'must be null when isDeleted is true',
  })
  .refine((event) => event.kind === 'possibleRelapse' || event.checklist === null, {
    path: ['checklist'],
    error: 'must be null unless kind is "possibleRelapse"',
  });

export const eventRecordTypes = {
  event: defineRecordType<LoggedEvent>({
    payloadSchema: eventSchema,
    isMutable: true,
    getKey: (event) => event.eventId,
    getDate: (event) => event.date,
  }),
};
