import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** The password travels in the environment, because other users of the machine can read a process's arguments. */
export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
): Promise<void> {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    await promisify(execFile)(tool, [`--dbname=${url.href}`, '--no-password', ...args], { env });
  } catch (error) {
    const { code, stderr } = error as { code?: unknown; stderr?: string };
    const reason = code === 'ENOENT' ? "it is not on PATH; install PostgreSQL's client programs" : stderr?.trim();
    throw new Error(`${tool} failed: ${reason}`, { cause: error });
  }
}
