import { Option, type Command } from 'commander';
import { createBackup } from '../../backup/create-backup';
import { markDatabaseRestored, restoreBackup } from '../../backup/restore-backup';
import { addCommandGroup, type AdminContext } from '../command-group';

export function addBackupCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, {
    name: 'backup',
    description: 'the database and the signed consents',
  });

  group.addCommand({
    usage: 'create <directory>',
    description: 'write one consistent backup to a new directory, while the server runs',
    example: 'create /var/backups/daymark/2027-03-10',
    skipsMigration: true,
    async run({ args: [directoryArgument = ''], services, progress, resolvePath, audit }) {
      const directory = resolvePath(directoryArgument);
      await audit();
      const { fileCount, missingFileKeys } = await createBackup(services, { directory, onProgress: progress.update });
      return { directory, fileCount, missingFiles: missingFileKeys.map((key) => ({ key })) };
    },
  });

  group.addCommand({
    usage: 'restore <directory>',
    description: 'restore a backup into an empty database and the file store',
    example: 'restore /var/backups/daymark/2027-03-10',
    options: [new Option('--dry-run', 'verify the backup, and change nothing')],
    skipsMigration: true,
    async run({ args: [directory = ''], options: { dryRun = false }, services, progress, resolvePath, audit }) {
      const summary = await restoreBackup(services, {
        directory: resolvePath(directory),
        onProgress: progress.update,
        dryRun,
      });
      if (dryRun) return { ...summary, dryRun };
      await audit({ details: summary });
      return summary;
    },
  });

  group.addChangeCommand({
    usage: 'mark-restored',
    description: 'make phones upload again, after restoring the database by other means',
    example: 'mark-restored',
    async run({ transaction, audit }) {
      await audit();
      return markDatabaseRestored(transaction);
    },
  });
}
