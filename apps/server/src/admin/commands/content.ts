import { Option, type Command } from 'commander';
import { publishContent } from '../../features/content';
import { addCommandGroup, type AdminContext } from '../command-group';

export function addContentCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, {
    name: 'content',
    description: 'consents, surveys, sub-studies, announcements and the starter library',
  });

  group.addChangeCommand<{ allowUnapproved?: boolean }>({
    usage: 'publish <directory>',
    description: 'validate a content directory and publish what is new',
    example: 'publish study-content --dry-run',
    options: [new Option('--allow-unapproved', 'publish consents that have no IRB approval details, as samples')],
    async run({ args: [directory = ''], options: { allowUnapproved = false }, transaction, now, resolvePath, audit }) {
      const changes = await publishContent(transaction, {
        directory: resolvePath(directory),
        publishedAt: now,
        allowUnapproved,
      });
      if (changes.length > 0) await audit({ details: { changes, allowUnapproved } });
      return { changes };
    },
  });
}
