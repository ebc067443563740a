import { Option, type Command } from 'commander';
import { z } from 'zod';
import type { Queryable } from '../../database/database';
import { addCommandGroup, type AdminContext } from '../command-group';
import { PAGE_OPTIONS, selectPage, SINCE_OPTION, type PageOptions } from '../options';
import { findParticipantId } from '../participant-lookup';

type ListOptions = PageOptions & { participant?: string; action?: string; actor?: string; since?: Date };

/** An erased participant remains only in the log, so an id is looked up there first. */
async function findAuditedParticipantId(database: Queryable, reference: string): Promise<string> {
  const query = database.selectFrom('auditEntries').select('id').where('participantId', '=', reference).limit(1);
  const isLogged = z.guid().safeParse(reference).success && (await query.executeTakeFirst());
  return isLogged ? reference : findParticipantId(database, reference);
}

export function addAuditCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'audit', description: 'the append-only log' });

  group.addCommand<ListOptions>({
    usage: 'list',
    description: 'list audit entries, newest first',
    example: 'list --action consent --since 2027-01-01',
    options: [
      new Option('--participant <participant>', 'only entries about this participant id, subject id or address'),
      new Option('--action <prefix>', 'only actions that start with this, such as "consent" or "data.export"'),
      new Option('--actor <name>', 'only entries by this operator, or by "participant"'),
      SINCE_OPTION,
      ...PAGE_OPTIONS,
    ],
    async run({ options, services: { database }, audit }) {
      const participantId = options.participant && (await findAuditedParticipantId(database, options.participant));
      let query = database
        .selectFrom('auditEntries')
        .select(['occurredAt', 'actor', 'action', 'participantId', 'details'])
        .orderBy('id', 'desc');
      if (participantId) query = query.where('participantId', '=', participantId);
      if (options.action) query = query.where('action', '^@', options.action);
      if (options.actor) query = query.where('actor', '=', options.actor);
      if (options.since) query = query.where('occurredAt', '>=', options.since);
      const report = await selectPage('entries', query, options);
      await audit({ participantId: participantId || null });
      return report;
    },
  });
}
