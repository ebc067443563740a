import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequester } from '../../apps/server/src/testing/test-request';
import { waitUntil } from '../../apps/server/src/testing/wait-until';

/** Runs the command of `npm start`. */
export function spawnServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], { env: environment });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  return { child, output, exitCode: once(child, 'close').then(([exitCode]) => exitCode) };
}

export async function startServerProcess(environment: Record<string, string>) {
  const { child, output, exitCode } = spawnServerProcess(environment);
  const findUrl = () => /"url":"([^"]+)"/.exec(output.stdout)?.[1];
  await waitUntil('the server listens or exits', () => findUrl() !== undefined || child.exitCode !== null);
  const url = findUrl();
  if (url === undefined) throw new Error(`The server exited: ${output.stderr}`);
  return {
    request: createRequester((path, init) => fetch(url + path, init)),
    /** Sends SIGTERM and returns the exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
