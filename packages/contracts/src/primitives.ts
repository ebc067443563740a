import { z } from 'zod';

export const MAIN_STUDY_ID = 'main';

// In Unicode mode the surrogate range matches lone surrogates only. PostgreSQL stores neither those nor NUL.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

export function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .max(maximumLength)
    .refine((text) => removeUnstorableCharacters(text) === text, 'must not contain NUL or a lone surrogate');
}

/** A record id, content id or key. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, "_" or "-"');

export const versionSchema = z.string().regex(/^[\w.-]{1,32}$/, 'must be 1 to 32 letters, digits, ".", "_" or "-"');

const LOCAL_DATE_MESSAGE = 'must be a YYYY-MM-DD date from 1900 to 2199';

export const localDateSchema = z.iso
  .date(LOCAL_DATE_MESSAGE)
  .refine((text) => text >= '1900' && text < '2200', LOCAL_DATE_MESSAGE);

export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must match HH:mm');

const MILLISECOND_TIMESTAMP_LENGTH = '2027-01-11T00:00:00.000Z'.length;

/** Digits below a millisecond are cut off, because PostgreSQL would round them, possibly out of the range. */
export const timestampSchema = z.iso
  .datetime()
  .max(30)
  .overwrite((text) => (text.length > MILLISECOND_TIMESTAMP_LENGTH ? text.replace(/(\.\d{3})\d+/, '$1') : text))
  .refine((text) => text >= '1900' && text < '2200', 'must be a UTC timestamp from 1900 to 2199');

export const timeZoneSchema = z.string().regex(/^[\w+:/-]{1,64}$/, 'must be a time zone name');

export const emptyResponseSchema = z.object({});
