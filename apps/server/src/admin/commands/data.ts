import { Option, type Command } from 'commander';
import { CODEBOOK_FILE_NAME } from '../../data-export/codebook';
import { exportData } from '../../data-export/export-data';
import { addCommandGroup, type AdminContext } from '../command-group';
import { parseDate } from '../options';

type ExportCommandOptions = { raw?: boolean; study?: string; from?: string; to?: string; external?: boolean };

export function addDataCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'data', description: 'coded study data for analysis' });

  group.addCommand<ExportCommandOptions>({
    usage: 'export <directory>',
    description: 'write one snapshot to a new directory, as CSV files with a codebook',
    example: 'export exports/spring --from 2027-03-01 --to 2027-05-31',
    options: [
      new Option('--raw', 'add the raw task events, as JSON Lines'),
      new Option('--study <id>', 'only what was collected under this study: main, or a sub-study'),
      new Option('--from <date>', 'only from this date, as YYYY-MM-DD; a shifted date with --external').argParser(
        parseDate,
      ),
      new Option('--to <date>', 'only up to and including this date').argParser(parseDate),
      new Option('--external', 'only participants who allow outside sharing, with their dates shifted'),
    ],
    async run({ args: [directoryArgument = ''], options, services, now, progress, resolvePath, audit }) {
      const { raw: includesRaw = false, study: studyId = null, from = null, to = null, external = false } = options;
      const filter = { studyId, from, to, isExternal: external };
      const directory = resolvePath(directoryArgument);
      const resources = await exportData(services.database, directory, {
        filter,
        includesRaw,
        createdAt: now,
        onStart: () => audit({ details: { ...filter, includesRaw } }),
        onProgress: progress.update,
      });
      const files = resources.map(({ path, rowCount, bytes }) => ({ file: path, rowCount, byteCount: bytes }));
      return { directory, codebook: CODEBOOK_FILE_NAME, files };
    },
  });
}
