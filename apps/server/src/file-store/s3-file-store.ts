import { AwsClient } from 'aws4fetch';
import { assertFileKey, type FileStore } from './file-store';

const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_COUNT = 2;

/** `fileStoreUrl` is `s3://accessKeyId:secretAccessKey@bucket/prefix?region=&endpoint=`. Requests are path-style. */
export function createS3FileStore(fileStoreUrl: string): FileStore {
  const { username, password, hostname: bucket, pathname, searchParams } = new URL(fileStoreUrl);
  const region = searchParams.get('region') ?? 'us-east-1';
  const endpoint = searchParams.get('endpoint') ?? `https://s3.${region}.amazonaws.com`;
  const baseUrl = new URL(`/${bucket}${pathname.replace(/\/$/, '')}/`, endpoint);
  const client = new AwsClient({
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    service: 's3',
    region,
    retries: RETRY_COUNT,
  });

  /** Returns the response's body, or null if the key does not exist. A missing bucket is an error. */
  async function sendRequest(method: string, key: string, bytes?: Uint8Array): Promise<Buffer | null> {
    assertFileKey(key);
    const response = await client.fetch(new URL(key, baseUrl), {
      method,
      body: bytes && new Uint8Array(bytes),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;
    const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (code === 'NoSuchKey') return null;
    throw Object.assign(
      new Error(`S3 ${method} of "${key}" in bucket "${bucket}" returned ${response.status} ${code}`),
      { code },
    );
  }

  return {
    async writeFile(key, bytes) {
      await sendRequest('PUT', key, bytes);
    },
    readFile: (key) => sendRequest('GET', key),
    async deleteFile(key) {
      await sendRequest('DELETE', key);
    },
  };
}
