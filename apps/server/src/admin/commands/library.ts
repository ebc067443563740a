import { setTimeout as wait } from 'node:timers/promises';
import { Option, type Command } from 'commander';
import { writeAuditEntry } from '../../audit/audit-log';
import {
  countVisibleEntries,
  fetchLibrarySource,
  importRows,
  LIBRARY_SOURCES,
  parseWebUrl,
  readLibraryFile,
  refreshLibraryState,
  setEntriesHidden,
  type ImportResult,
  type LibrarySourceName,
} from '../../features/library';
import { addCommandGroup, type AdminContext, type CommandGroup } from '../command-group';
import { formatReportJson, formatReportText, type Report, type Row } from '../output';

const SOURCE_NAMES = Object.keys(LIBRARY_SOURCES) as LibrarySourceName[];

function summarizeImport({ addedCount, updatedCount, unchangedCount, repeatedCount, problems }: ImportResult): Row {
  return {
    added: addedCount,
    updated: updatedCount,
    unchanged: unchangedCount,
    repeated: repeatedCount,
    skipped: problems.filter(({ severity }) => severity === 'skipped').length,
    rejected: problems.filter(({ severity }) => severity === 'rejected').length,
  };
}

/** Prints what was done, and then fails, so that a script sees a partial result as an error. */
function failWithReport(context: AdminContext, failure: { report: Report; json?: boolean; message: string }): never {
  context.stdout.write(failure.json ? formatReportJson(failure.report) : formatReportText(failure.report));
  throw new Error(failure.message);
}

function addImportCommand(group: CommandGroup, context: AdminContext): void {
  group.addCommand({
    usage: 'import <file>',
    description: 'add or update entries from JSON Lines, CSV, MedlinePlus XML, or a PubMed or ClinicalTrials.gov CSV',
    example: 'import links.csv --dry-run',
    options: [new Option('--dry-run', 'show what would change, and change nothing')],
    async run({ args: [file = ''], options, services: { database }, actor, now, progress, resolvePath }) {
      const isDryRun = options.dryRun ?? false;
      const rows = await readLibraryFile(resolvePath(file));
      progress.update(`Checking rows: ${rows.length}`);
      const result = await database.transaction().execute(async (transaction) => {
        const imported = await importRows(transaction, rows, {
          isDryRun,
          onProgress: (writtenCount, totalCount) => progress.update(`Wrote ${writtenCount} of ${totalCount} entries`),
        });
        if (isDryRun) return imported;
        await refreshLibraryState(transaction);
        const details = summarizeImport(imported);
        await writeAuditEntry(transaction, { action: 'library.import', actor, occurredAt: now, details });
        return imported;
      });
      const report = {
        ...(result.problems.length > 0 && { problems: result.problems }),
        entries: summarizeImport(result),
        librarySize: await countVisibleEntries(database),
        ...(isDryRun && { dryRun: true }),
      };
      const firstRejection = result.problems.find(({ severity }) => severity === 'rejected');
      if (!firstRejection) return report;
      progress.clear();
      const message = `${file} has rejected rows, the first at ${firstRejection.location}: ${firstRejection.message}`;
      return failWithReport(context, { report, json: options.json, message });
    },
  });
}

type FetchOptions = { source: LibrarySourceName[]; email?: string; ncbiApiKey?: string } & Record<string, unknown>;

function addFetchCommand(group: CommandGroup, context: AdminContext): void {
  group.addCommand<FetchOptions>({
    usage: 'fetch',
    description: 'get MS links from MedlinePlus, ClinicalTrials.gov and PubMed; safe to interrupt and repeat',
    example: 'fetch --email team@example.org',
    options: [
      new Option('--source <names...>', 'the services to ask').choices(SOURCE_NAMES).default(SOURCE_NAMES),
      new Option('--email <address>', 'a contact address, which NCBI asks for').env('NCBI_EMAIL'),
      new Option('--ncbi-api-key <key>', "raises PubMed's rate limit").env('NCBI_API_KEY'),
      ...SOURCE_NAMES.map((name) =>
        new Option(`--${name}-url <url>`, `the base URL for ${name}`).default(LIBRARY_SOURCES[name].baseUrl),
      ),
    ],
    async run({ options, services: { database, clock }, progress, audit }) {
      const sources: Row[] = [];
      const problems: Row[] = [];
      const failures: string[] = [];
      for (const source of options.source) {
        try {
          const result = await fetchLibrarySource(database, source, {
            baseUrl: String(options[`${source}Url`]).replace(/\/?$/, '/'),
            timer: { getTimeMs: () => clock.now().getTime(), wait },
            contactEmail: options.email,
            ncbiApiKey: options.ncbiApiKey,
            onPage: ({ fetchedCount, totalCount }) => progress.update(`${source}: ${fetchedCount} of ${totalCount}`),
          });
          sources.push({ source, ...summarizeImport(result) });
          problems.push(...result.problems.map((problem) => ({ source, ...problem })));
        } catch (error) {
          failures.push(`${source}: ${(error as Error).message}`);
        }
      }
      await audit({ details: { sources, failures } });
      const librarySize = await countVisibleEntries(database);
      const report = { ...(problems.length > 0 && { problems }), sources, librarySize };
      if (failures.length === 0) return report;
      progress.clear();
      const message = `${failures.join('; ')}. What was fetched is saved; run the command again for the rest.`;
      return failWithReport(context, { report, json: options.json, message });
    },
  });
}

function addVisibilityCommand(group: CommandGroup, verb: 'hide' | 'unhide', description: string): void {
  group.addChangeCommand({
    usage: `${verb} <url>`,
    description,
    example: `${verb} https://medlineplus.gov/botox.html`,
    async run({ args: [urlText = ''], transaction, audit }) {
      const url = parseWebUrl(urlText);
      const [title] = await setEntriesHidden(transaction, url ? [url] : [], verb === 'hide');
      if (title === undefined) throw new Error(`url must be the address of a library entry; received "${urlText}"`);
      await refreshLibraryState(transaction);
      await audit({ details: { url: urlText } });
      return { title, hidden: verb === 'hide' };
    },
  });
}

export function addLibraryCommands(program: Command, context: AdminContext): void {
  const group = addCommandGroup(program, context, { name: 'library', description: 'the pages that the app searches' });
  addImportCommand(group, context);
  addFetchCommand(group, context);
  addVisibilityCommand(group, 'hide', 'take an entry out of search; no later import brings it back');
  addVisibilityCommand(group, 'unhide', 'put a hidden entry back');
}
