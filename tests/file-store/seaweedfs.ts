import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { waitUntil } from '../../apps/server/src/testing/wait-until';

export const CREDENTIALS = { accessKeyId: 'daymark', secretAccessKey: 'a/secret+with=symbols' };
export const BUCKET = 'daymark-test';

const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);

async function findFreePorts(portCount: number) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts SeaweedFS's S3 server on free loopback ports, with signature checking and an empty BUCKET. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-s3-'));
  const credentials = [{ accessKey: CREDENTIALS.accessKeyId, secretKey: CREDENTIALS.secretAccessKey }];
  const identities = [{ name: 'daymark', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities }));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const flags = [
    ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false', `-dir=${directory}`],
    ...['-master.volumeSizeLimitMB=16', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0'],
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
  ];
  const child = spawn('weed', ['server', ...flags], { cwd: directory, stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');

  async function stop() {
    child.kill('SIGKILL');
    await exit;
    await rm(directory, { recursive: true });
  }

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new AwsClient({ ...CREDENTIALS, service: 's3', retries: 0 });
  const createBucket = () =>
    client.fetch(`${endpoint}/${BUCKET}`, { method: 'PUT' }).then(
      ({ ok }) => ok,
      () => false,
    );
  await waitUntil('SeaweedFS has created the bucket', createBucket).catch(async (error) => {
    await stop();
    throw error;
  });
  // A new SeaweedFS master stalls writes for about 20 s while it allocates volumes; these writes absorb that.
  for (const body of ['first', 'second', 'third'])
    await client.fetch(`${endpoint}/${BUCKET}/warm-up`, { method: 'PUT', body });
  return { endpoint, stop };
}
