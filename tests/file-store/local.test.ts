import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createLocalFileStore } from '../../apps/server/src/file-store/local-file-store';
import { testFileStoreContract } from './contract';

let directory: string;
beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'daymark-files-'));
});
afterAll(() => rm(directory, { recursive: true }));

testFileStoreContract(() => createLocalFileStore(directory));

test("only the server's user can read a file", async () => {
  await createLocalFileStore(directory).writeFile('private.pdf', Buffer.from('content'));

  expect((await stat(path.join(directory, 'private.pdf'))).mode & 0o777).toBe(0o600);
});
