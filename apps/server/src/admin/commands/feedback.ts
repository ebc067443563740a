import type { Command } from 'commander';
import { addCommandGroup, type AdminContext } from '../command-group';
import { PAGE_OPTIONS, selectPage, SINCE_OPTION, type PageOptions } from '../options';

type ListOptions = PageOptions & { since?: Date };

export function addFeedbackCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'feedback', description: 'answers to the feedback survey' });

  group.addCommand<ListOptions>({
    usage: 'list',
    description: 'list feedback, newest first',
    example: 'list --since 2027-01-01',
    options: [SINCE_OPTION, ...PAGE_OPTIONS],
    async run({ options, services: { database }, audit }) {
      await audit();
      let query = database
        .selectFrom('feedback')
        .select(['participantId', 'receivedAt', 'definitionVersion as version', 'answers'])
        .where('definitionVersion', 'is not', null)
        .orderBy('receivedAt', 'desc')
        .orderBy('id');
      if (options.since) query = query.where('receivedAt', '>=', options.since);
      return selectPage('feedback', query, options);
    },
  });
}

export function addVolunteerCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'volunteers', description: 'offers to help build the app' });

  group.addCommand<ListOptions>({
    usage: 'list',
    description: 'list the offers of participants who have not withdrawn, newest first',
    example: 'list --json',
    options: [SINCE_OPTION, ...PAGE_OPTIONS],
    async run({ options, services: { database }, audit }) {
      await audit();
      let query = database
        .selectFrom('feedback')
        .innerJoin('participants', 'participants.id', 'feedback.participantId')
        .innerJoin('accounts', 'accounts.id', 'participants.accountId')
        .select(['participantId', 'email', 'receivedAt', 'note'])
        .where('volunteer', '=', true)
        .where('status', '!=', 'withdrawn')
        .orderBy('receivedAt', 'desc')
        .orderBy('feedback.id');
      if (options.since) query = query.where('receivedAt', '>=', options.since);
      return selectPage('volunteers', query, options);
    },
  });
}
