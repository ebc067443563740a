import { createFileStore } from '../../apps/server/src/file-store/create-file-store';
import { testFileStoreContract } from './contract';
import { BUCKET, CREDENTIALS, startSeaweedFs } from './seaweedfs';

let s3Server;
beforeAll(async () => {
  s3Server = await startSeaweedFs();
});
afterAll(() => s3Server?.stop());

function openStore({ secret = CREDENTIALS.secretAccessKey, location = `${BUCKET}/study` } = {}) {
  return createFileStore(
    `s3://${CREDENTIALS.accessKeyId}:${encodeURIComponent(secret)}@${location}?endpoint=${s3Server.endpoint}`,
  );
}

testFileStoreContract(() => openStore());

test('keys are stored under the prefix', async () => {
  await openStore().writeFile('prefixed.pdf', Buffer.from('content'));

  expect(String(await openStore({ location: BUCKET }).readFile('study/prefixed.pdf'))).toBe('content');
});

test('a wrong secret is an error, not a missing file', async () => {
  await expect(openStore({ secret: 'wrong' }).readFile('file.pdf')).rejects.toThrow('403');
});

test('a missing bucket is an error, not a missing file', async () => {
  await expect(openStore({ location: 'missing-bucket' }).readFile('file.pdf')).rejects.toThrow('NoSuchBucket');
});
