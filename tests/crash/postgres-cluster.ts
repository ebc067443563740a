import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const runProgram = promisify(execFile);
const IS_ROOT = process.getuid?.() === 0;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function runPostgresProgram(name: string, args: string[]) {
  const options = { cwd: tmpdir() };
  return IS_ROOT
    ? runProgram('runuser', ['-u', 'postgres', '--', name, ...args], options)
    : runProgram(name, args, options);
}

/** Starts a cluster in a temporary directory. `initdb` and `pg_ctl` must be on PATH. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-postgres-'));
  const port = await findFreePort();
  const controlCluster = (...args: string[]) => runPostgresProgram('pg_ctl', [...args, '--pgdata', directory]);
  const start = () =>
    controlCluster('start', '--log', path.join(directory, 'server.log'), '--options', `-p ${port} -k ${directory}`);
  /** Skips the shutdown checkpoint, so the next start recovers from the write-ahead log. */
  const crash = () => controlCluster('stop', '--mode', 'immediate');

  if (IS_ROOT) await runProgram('chown', ['postgres', directory]);
  await runPostgresProgram('initdb', [
    directory,
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--locale=C',
  ]);
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash().finally(() => rm(directory, { recursive: true }));
    },
  };
}
