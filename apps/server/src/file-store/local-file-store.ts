import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { assertFileKey, type FileStore } from './file-store';

export function createLocalFileStore(rootDirectory: string): FileStore {
  function resolveKey(key: string): string {
    assertFileKey(key);
    return path.join(rootDirectory, key);
  }

  return {
    async writeFile(key, bytes) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(temporaryPath, bytes, { mode: 0o600, flush: true });
      await rename(temporaryPath, filePath);
    },
    async readFile(key) {
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },
    async deleteFile(key) {
      await rm(resolveKey(key), { force: true });
    },
  };
}
