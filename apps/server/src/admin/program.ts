import { Command, CommanderError } from 'commander';
import type { AdminContext } from './command-group';
import { addAuditCommands } from './commands/audit';
import { addBackupCommands } from './commands/backup';
import { addConsentCommands } from './commands/consents';
import { addContentCommands } from './commands/content';
import { addDataCommands } from './commands/data';
import { addFeedbackCommands, addVolunteerCommands } from './commands/feedback';
import { addLibraryCommands } from './commands/library';
import { addMailCommands } from './commands/mail';
import { addParticipantCommands } from './commands/participants';
import { addStudyCommands } from './commands/study';
import { addTaskCommands } from './commands/tasks';

const COMMAND_GROUPS = [
  addContentCommands,
  addLibraryCommands,
  addParticipantCommands,
  addConsentCommands,
  addFeedbackCommands,
  addVolunteerCommands,
  addMailCommands,
  addStudyCommands,
  addDataCommands,
  addTaskCommands,
  addAuditCommands,
  addBackupCommands,
];

export function createProgram(context: AdminContext): Command {
  const program = new Command('admin')
    .description('Runs the Daymark study. Reads the same environment variables as the server.')
    .usage('[options] <noun> <verb>')
    .option('--config <file>', 'read environment variables from this file')
    .addHelpText('after', '\nExample:\n  npm run admin -- participants list --help')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: (text) => context.stdout.write(text), writeErr: (text) => context.stderr.write(text) })
    .exitOverride();
  for (const addCommands of COMMAND_GROUPS) addCommands(program, context);
  return program;
}

/** Runs one command line and returns its exit code. A failure is printed to `context.stderr`. */
export async function runAdmin(args: string[], context: AdminContext): Promise<number> {
  try {
    await createProgram(context).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has printed its own message or the help.
    if (error instanceof CommanderError) return error.exitCode;
    context.stderr.write(`error: ${(error as Error).message}\n`);
    return 1;
  }
}
