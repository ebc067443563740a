import { Option, type Command } from 'commander';
import type { MailStatus } from '../../database/core-tables';
import type { Queryable } from '../../database/database';
import { retryMail } from '../../mail/outbox';
import { addCommandGroup, type AdminContext } from '../command-group';
import { PAGE_OPTIONS, selectPage, type PageOptions } from '../options';

const MAIL_STATUSES: MailStatus[] = ['queued', 'retrying', 'sent', 'failed'];
const UNDELIVERED_STATUSES: MailStatus[] = ['retrying', 'failed'];

async function retryUndeliveredMail(transaction: Queryable): Promise<number[]> {
  const messages = await transaction
    .selectFrom('mailMessages')
    .select('id')
    .where('status', 'in', UNDELIVERED_STATUSES)
    .orderBy('id')
    .execute();
  const messageIds = [];
  for (const { id } of messages) {
    if (await retryMail(transaction, id)) messageIds.push(id);
  }
  return messageIds;
}

async function retryOneMail(transaction: Queryable, messageId: number): Promise<number[]> {
  if (await retryMail(transaction, messageId)) return [messageId];
  throw new Error(`message ${messageId} does not exist, was sent, or held a code that is no longer valid`);
}

export function addMailCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'mail', description: 'mail that could not be delivered' });

  group.addCommand<PageOptions & { status: MailStatus[] }>({
    usage: 'list',
    description: 'list undelivered mail, newest first',
    example: 'list --status failed',
    options: [
      new Option('--status <status...>', 'the statuses to list').choices(MAIL_STATUSES).default(UNDELIVERED_STATUSES),
      ...PAGE_OPTIONS,
    ],
    async run({ options, services: { database }, audit }) {
      await audit();
      const query = database
        .selectFrom('mailMessages')
        .select(['id', 'kind', 'recipient', 'status', 'attemptCount', 'createdAt', 'lastError'])
        .where('status', 'in', options.status)
        .orderBy('id', 'desc');
      return selectPage('messages', query, options);
    },
  });

  group.addChangeCommand<{ all?: boolean }>({
    usage: 'retry [id]',
    description: "queue another attempt, which the server's job worker makes",
    example: 'retry --all',
    options: [new Option('--all', 'retry every undelivered message')],
    async run({ args: [id], options, transaction, audit }) {
      if (Boolean(options.all) === (id !== undefined)) throw new Error('pass either a message id or --all');
      const messageIds =
        id === undefined
          ? await retryUndeliveredMail(transaction)
          : await retryOneMail(transaction, parseMessageId(id));
      await audit({ details: { messageIds } });
      return { queuedMessages: messageIds.map((messageId) => ({ id: messageId })) };
    },
  });
}

function parseMessageId(text: string): number {
  if (!/^\d{1,15}$/.test(text)) throw new Error(`id must be a number from "mail list"; received "${text}"`);
  return Number(text);
}
