import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequester, type Requester } from './test-request';
import { waitUntil } from './wait-until';

export type ServerProcess = {
  url: string;
  request: Requester;
  /** Sends `signal`, by default SIGTERM, and returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
};

/** Runs the command of `npm start`. `output.url` is set once the server listens. */
export function spawnServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], { env: environment });
  const output: { url?: string; stderr: string } = { stderr: '' };
  child.stdout.on('data', (chunk) => (output.url ??= /"url":"([^"]+)"/.exec(chunk)?.[1]));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  return { child, output, exitCode: once(child, 'close').then(([exitCode]) => exitCode) };
}

export async function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const { child, output, exitCode } = spawnServerProcess(environment);
  await waitUntil('the server listens or exits', () => output.url !== undefined || child.exitCode !== null);
  const { url } = output;
  if (url === undefined) throw new Error(`The server exited: ${output.stderr}`);
  return {
    url,
    request: createRequester((path, init) => fetch(url + path, init)),
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
