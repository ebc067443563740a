import { userInfo } from 'node:os';
import { resolve } from 'node:path';
import { Option, type Command } from 'commander';
import { writeAuditEntry, type AuditEntry } from '../audit/audit-log';
import type { Queryable } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import type { Services } from '../services';
import {
  createProgress,
  formatReportJson,
  formatReportText,
  type OutputStream,
  type Progress,
  type Report,
} from './output';

export type AdminContext = {
  /** Called when a command runs, so that `--help` needs no configuration. */
  openServices(configPath: string | undefined): Promise<Services>;
  workingDirectory: string;
  stdout: OutputStream;
  stderr: OutputStream;
};

type SharedOptions = { json?: boolean; dryRun?: boolean; operator: string; config?: string };

export type Invocation<Options> = {
  /** The positional arguments, in the order of `usage`. */
  args: string[];
  options: Options & SharedOptions;
  services: Services;
  /** The operator's name and the start time, as functions that write their own audit entry take them. */
  actor: string;
  now: Date;
  progress: Progress;
  resolvePath(path: string): string;
  /** Logs `<noun>.<verb>` under the operator's name. Call it whenever participant data is read or anything changes. */
  audit(entry?: Pick<AuditEntry, 'participantId' | 'details'>): Promise<void>;
};

export type ChangeInvocation<Options> = Invocation<Options> & {
  transaction: Queryable;
  /** Defers what cannot be rolled back. `--dry-run` never calls `effect`. */
  afterCommit(effect: () => Promise<void>): void;
};

type CommandDefinition<Argument> = {
  /** The verb and its arguments, such as `show <participant>`. */
  usage: string;
  description: string;
  /** What follows the noun in the example of `--help`. */
  example: string;
  options?: Option[];
  /** For a command that must find the database as it is. */
  skipsMigration?: boolean;
  run(invocation: Argument): Promise<Report>;
};

export type CommandGroup = {
  /** Adds a command that manages its own transactions, if it needs any. */
  addCommand<Options = object>(definition: CommandDefinition<Invocation<Options>>): void;
  /** Adds a command that runs in one transaction, which `--dry-run` rolls back. */
  addChangeCommand<Options = object>(definition: CommandDefinition<ChangeInvocation<Options>>): void;
};

const DRY_RUN_OPTION = new Option('--dry-run', 'show what would change, and change nothing');

function declareCommand(group: Command, definition: CommandDefinition<never>): Command {
  const command = group.command(definition.usage).description(definition.description);
  for (const option of definition.options ?? []) command.addOption(option);
  const operatorOption = new Option('--operator <name>', 'your name, for the audit log');
  return command
    .option('--json', 'print one JSON object instead of tables')
    .addOption(operatorOption.env('ADMIN_OPERATOR').default(userInfo().username, 'your user name'))
    .addHelpText('after', `\nExample:\n  npm run admin -- ${group.name()} ${definition.example}`);
}

async function createInvocation<Options>(command: Command, context: AdminContext): Promise<Invocation<Options>> {
  const options = command.optsWithGlobals<Options & SharedOptions>();
  const actor = options.operator.trim();
  if (actor === '') throw new Error('--operator must not be empty');
  const resolvePath = (path: string): string => resolve(context.workingDirectory, path);
  const services = await context.openServices(options.config && resolvePath(options.config));
  const now = services.clock.now();
  return {
    args: command.args,
    options,
    services,
    actor,
    now,
    progress: createProgress(context.stderr),
    resolvePath,
    audit: createAuditWriter(services.database, command, { actor, now }),
  };
}

function createAuditWriter(
  database: Queryable,
  command: Command,
  { actor, now }: { actor: string; now: Date },
): Invocation<object>['audit'] {
  const action = `${command.parent?.name()}.${command.name()}`;
  return (entry) => writeAuditEntry(database, { ...entry, action, actor, occurredAt: now });
}

async function runInTransaction<Options>(
  command: Command,
  definition: CommandDefinition<ChangeInvocation<Options>>,
  invocation: Invocation<Options>,
): Promise<Report> {
  const effects: (() => Promise<void>)[] = [];
  const transaction = await invocation.services.database.startTransaction().execute();
  const audit = createAuditWriter(transaction, command, invocation);
  const report = await definition
    .run({ ...invocation, transaction, audit, afterCommit: (effect) => effects.push(effect) })
    .catch(async (error: unknown) => {
      await transaction.rollback().execute();
      throw error;
    });
  if (invocation.options.dryRun) {
    await transaction.rollback().execute();
    return { dryRun: 'nothing was changed; a real run would give the following', ...report };
  }
  await transaction.commit().execute();
  for (const effect of effects) await effect();
  return report;
}

/** Adds the noun `name` to `program`. */
export function addCommandGroup(
  program: Command,
  context: AdminContext,
  { name, description }: { name: string; description: string },
): CommandGroup {
  const group = program.command(name).description(description);

  function addCommand<Options>(definition: CommandDefinition<Invocation<Options>>): Command {
    const command = declareCommand(group, definition);
    return command.action(async () => {
      const invocation = await createInvocation<Options>(command, context);
      if (!definition.skipsMigration) await migrateDatabase(invocation.services.database);
      const report = await definition.run(invocation).finally(invocation.progress.clear);
      context.stdout.write(invocation.options.json ? formatReportJson(report) : formatReportText(report));
    });
  }

  function addChangeCommand<Options>(definition: CommandDefinition<ChangeInvocation<Options>>): void {
    const command: Command = addCommand<Options>({
      ...definition,
      options: [...(definition.options ?? []), DRY_RUN_OPTION],
      run: (invocation) => runInTransaction(command, definition, invocation),
    });
  }

  return { addCommand, addChangeCommand };
}
