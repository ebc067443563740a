import { z } from 'zod';
import type { Queryable } from '../database/database';

/** `reference` is a participant id, a subject id from an export, or an email address. */
export async function findParticipantId(database: Queryable, reference = ''): Promise<string> {
  const text = reference.trim().toLowerCase();
  const participant = await database
    .selectFrom('participants')
    .leftJoin('accounts', 'accounts.id', 'participants.accountId')
    .select('participants.id')
    .where((where) =>
      z.guid().safeParse(text).success
        ? where('participants.id', '=', text).or('subjectId', '=', text)
        : where('email', '=', text),
    )
    .executeTakeFirst();
  if (!participant) throw new Error(`no participant has the id, subject id or email address "${reference}"`);
  return participant.id;
}
