import { runAdmin } from '../admin/program';
import type { Services } from '../services';

export type AdminResult = { exitCode: number; stdout: string; stderr: string };

/** Runs `npm run admin -- ...args` in this process, against `services`. */
export async function runAdminCommand(services: Services, args: string[]): Promise<AdminResult> {
  const output = { stdout: '', stderr: '' };
  const exitCode = await runAdmin(args, {
    openServices: async () => services,
    workingDirectory: process.cwd(),
    stdout: { write: (text) => (output.stdout += text) },
    stderr: { write: (text) => (output.stderr += text) },
  });
  return { exitCode, ...output };
}

/** Runs a command with `--json` and returns its parsed output. Throws if the command fails. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export async function runAdminJson(services: Services, args: string[]): Promise<any> {
  const { exitCode, stdout, stderr } = await runAdminCommand(services, [...args, '--json']);
  if (exitCode !== 0) throw new Error(`admin ${args.join(' ')} exited with code ${exitCode}: ${stderr}`);
  return JSON.parse(stdout);
}
