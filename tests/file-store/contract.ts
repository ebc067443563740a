import { randomBytes, randomUUID } from 'node:crypto';
import type { FileStore } from '../../apps/server/src/file-store/file-store';

const buildKey = () => `consents/${randomUUID()}/file.pdf`;

/** Declares the tests that every FileStore must pass. */
export function testFileStoreContract(getFileStore: () => FileStore) {
  test('a file is read back byte for byte', async () => {
    const [key, bytes] = [buildKey(), randomBytes(300_000)];

    await getFileStore().writeFile(key, bytes);

    expect((await getFileStore().readFile(key)).equals(bytes)).toBe(true);
  });

  test('a second write replaces the file', async () => {
    const key = buildKey();
    await getFileStore().writeFile(key, Buffer.from('the longer first version'));

    await getFileStore().writeFile(key, Buffer.from('second'));

    expect(String(await getFileStore().readFile(key))).toBe('second');
  });

  test('parallel writes leave one whole version', async () => {
    const key = buildKey();
    const versions = ['a', 'b', 'c'].map((letter) => letter.repeat(100_000));

    await Promise.all(versions.map((text) => getFileStore().writeFile(key, Buffer.from(text))));

    expect(versions.includes(String(await getFileStore().readFile(key)))).toBe(true);
  });

  test('a missing file reads as null', async () => {
    expect(await getFileStore().readFile(buildKey())).toBeNull();
  });

  test('a deleted file reads as null', async () => {
    const key = buildKey();
    await getFileStore().writeFile(key, Buffer.from('content'));

    await getFileStore().deleteFile(key);

    expect(await getFileStore().readFile(key)).toBeNull();
  });

  test('deleting a missing file succeeds', async () => {
    await expect(getFileStore().deleteFile(buildKey())).resolves.toBeUndefined();
  });

  test.each(['../outside.pdf', '/absolute.pdf', 'a/../b.pdf', 'a.pdf?acl'])('the key "%s" is refused', async (key) => {
    await expect(getFileStore().readFile(key)).rejects.toThrow('key must be');
  });
}
