import { Option, type Command } from 'commander';
import { sql } from 'kysely';
import type { ParticipantStatus } from '../../database/core-tables';
import type { Queryable } from '../../database/database';
import { deleteAccount } from '../../features/account/delete-account';
import { deleteFilesJob, eraseParticipant } from '../../features/account/erase-participant';
import { lockParticipantAccount, withdrawParticipant } from '../../features/account/withdraw-participant';
import { addCommandGroup, type AdminContext, type CommandGroup } from '../command-group';
import { PAGE_OPTIONS, selectPage, type PageOptions } from '../options';
import type { Row } from '../output';
import { findParticipantId } from '../participant-lookup';
import { describeParticipant } from '../participant-summary';

const STATUSES: ParticipantStatus[] = ['consented', 'active', 'withdrawn'];

function countRecordsByTable(database: Queryable, participantId: string): Promise<Row[]> {
  return database
    .selectFrom('records')
    .select(({ fn }) => [
      sql<string>`tableoid::regclass::text`.as('tableName'),
      fn.countAll().as('recordCount'),
      fn.max('receivedAt').as('lastReceivedAt'),
    ])
    .where('participantId', '=', participantId)
    .groupBy('tableName')
    .orderBy('tableName')
    .execute();
}

function addReadCommands(group: CommandGroup): void {
  group.addCommand<PageOptions & { status?: ParticipantStatus }>({
    usage: 'list',
    description: 'list participants, newest first',
    example: 'list --status active',
    options: [new Option('--status <status>', 'only this status').choices(STATUSES), ...PAGE_OPTIONS],
    async run({ options, services: { database }, audit }) {
      await audit();
      let query = database
        .selectFrom('participants')
        .leftJoin('accounts', 'accounts.id', 'participants.accountId')
        .select(['participants.id', 'email', 'status', 'participants.createdAt as joinedAt'])
        .orderBy('joinedAt', 'desc')
        .orderBy('participants.id');
      if (options.status) query = query.where('status', '=', options.status);
      return selectPage('participants', query, options);
    },
  });

  group.addCommand({
    usage: 'show <participant>',
    description: "show a participant's profile, sharing choices, consents and record counts",
    example: 'show ana@example.org',
    async run({ args: [reference], services: { database }, audit }) {
      const participantId = await findParticipantId(database, reference);
      await audit({ participantId });
      const records = await countRecordsByTable(database, participantId);
      return { ...(await describeParticipant(database, participantId)), records };
    },
  });
}

function addChangeCommands(group: CommandGroup): void {
  group.addChangeCommand({
    usage: 'withdraw <participant>',
    description: 'end all consents and sessions and mail a confirmation; the data is kept',
    example: 'withdraw ana@example.org --dry-run',
    async run({ args: [reference], transaction, actor, now }) {
      const participantId = await findParticipantId(transaction, reference);
      const isChanged = await withdrawParticipant(transaction, { participantId, actor, now });
      return { participantId, result: isChanged ? 'withdrawn' : 'already withdrawn' };
    },
  });

  group.addChangeCommand({
    usage: 'delete-account <participant>',
    description: 'withdraw, then delete the account, address and free text; consents and coded data are kept',
    example: 'delete-account ana@example.org --dry-run',
    async run({ args: [reference], transaction, actor, now }) {
      const participantId = await findParticipantId(transaction, reference);
      const account = await lockParticipantAccount(transaction, participantId);
      if (account) await deleteAccount(transaction, { accountId: account.accountId, actor, now });
      return { participantId, result: account ? 'account deleted' : 'already deleted' };
    },
  });

  group.addChangeCommand({
    usage: 'erase <participant>',
    description: 'remove everything of a participant except audit entries; this cannot be undone',
    example: 'erase ana@example.org --dry-run',
    async run({ args: [reference], transaction, services, actor, now, afterCommit }) {
      const participantId = await findParticipantId(transaction, reference);
      const records = await countRecordsByTable(transaction, participantId);
      const { fileKeys } = await eraseParticipant(transaction, { participantId, actor, now });
      // The queued job repeats this, but only while a server is running.
      afterCommit(() => deleteFilesJob.run({ fileKeys }, services));
      return { participantId, result: 'erased', fileCount: fileKeys.length, records };
    },
  });
}

export function addParticipantCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, {
    name: 'participants',
    description: 'participants, by id, subject id or email address',
  });
  addReadCommands(group);
  addChangeCommands(group);
}
