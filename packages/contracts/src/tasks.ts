import { DECLINE_REASONS, HANDS, INVALID_REASONS, TASK_TYPES, WALKING_AIDS, type TaskRaw } from '@daymark/domain';
import { z } from 'zod';
import { createTextSchema, idSchema, localDateSchema, timestampSchema } from './primitives';
import { defineRecordType } from './record-type';

const MAXIMUM_NAMED_VALUE_COUNT = 40;
const MAXIMUM_RUN_DURATION_MS = 86_400_000;
const MAXIMUM_EVENT_COUNT = 5_000;
const MAXIMUM_POINT_COUNT = 40_000;

const namedValuesSchema = z
  .record(idSchema, z.number().min(-1e9).max(1e9))
  .refine(
    (values) => Object.keys(values).length <= MAXIMUM_NAMED_VALUE_COUNT,
    `must have at most ${MAXIMUM_NAMED_VALUE_COUNT} entries`,
  );

const positiveCountSchema = z.int().min(1).max(1_000_000);

export const taskDeclineSchema = z.object({ scope: z.enum(['task', ...HANDS]), reason: z.enum(DECLINE_REASONS) });
export type TaskDecline = z.infer<typeof taskDeclineSchema>;

export const taskResultSchema = z
  .object({
    taskType: z.enum(TASK_TYPES),
    date: localDateSchema,
    startedAt: timestampSchema,
    /** The total of the timed phases. */
    durationSec: z.number().min(0).max(1e6),
    scores: namedValuesSchema,
    /** The hands that were tested; null for a task without hands, and when no hand was started. */
    hand: z.enum([...HANDS, 'both']).nullable(),
    valid: z.boolean(),
    invalidReason: z.enum(INVALID_REASONS).nullable(),
    /** "I can't do this today". With one hand declined the result stays valid; otherwise its reason is `declined`. */
    declines: z.array(taskDeclineSchema).max(2),
    walkingAid: z.enum(WALKING_AIDS).nullable(),
    dominantHand: z.enum(HANDS).nullable(),
    /** 1 for the participant's first result of this task on `date`. */
    attemptNumber: positiveCountSchema,
    /** The number of practice runs just before this attempt. */
    practiceCount: z.int().min(0).max(1_000_000),
    protocolVersion: positiveCountSchema,
    scoringVersion: positiveCountSchema,
    randomSeed: z.uint32(),
    deviceModel: createTextSchema(100),
    operatingSystem: z.enum(['ios', 'android']),
    /** In points. */
    targetSizes: namedValuesSchema,
  })
  .refine(({ valid, invalidReason }) => valid === (invalidReason === null), {
    path: ['invalidReason'],
    message: 'must be null exactly when valid is true',
  })
  .refine(({ invalidReason, declines }) => invalidReason !== 'declined' || declines.length > 0, {
    path: ['declines'],
    message: 'must not be empty when invalidReason is "declined"',
  });
export type TaskResult = z.infer<typeof taskResultSchema>;

const timeMs = z.number().min(-MAXIMUM_RUN_DURATION_MS).max(MAXIMUM_RUN_DURATION_MS);
const coordinate = z.number().min(-1e5).max(1e5);
const smallInteger = z.int().min(0).max(17);

const taskEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('timer'), timeMs }),
  z.object({ type: z.literal('stop'), timeMs }),
  z.object({ type: z.literal('tap'), timeMs, target: smallInteger.nullable(), x: coordinate, y: coordinate }),
  z.object({
    type: z.literal('drag'),
    timeMs,
    pegIndex: z.int().min(0).max(8),
    path: z.array(z.tuple([timeMs, coordinate, coordinate])).max(MAXIMUM_POINT_COUNT),
  }),
  z.object({
    type: z.literal('samples'),
    timeMs,
    samples: z.array(z.tuple([timeMs, coordinate, coordinate, coordinate])).max(MAXIMUM_POINT_COUNT),
  }),
]);

/** The `raw` of a `taskResult` record. It is absent when a phone uploads a result that it had downloaded. */
export const taskRawSchema: z.ZodType<TaskRaw> = z.object({
  runs: z
    .array(
      z.object({
        hand: z.enum(HANDS).nullable(),
        stimuli: z.array(z.array(smallInteger).max(100)).max(100),
        events: z.array(taskEventSchema).max(MAXIMUM_EVENT_COUNT),
      }),
    )
    .max(2),
});

export const taskRecordTypes = {
  taskResult: defineRecordType({ payloadSchema: taskResultSchema, isMutable: false, getDate: ({ date }) => date }),
};
