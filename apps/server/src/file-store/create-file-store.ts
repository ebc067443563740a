import { fileURLToPath } from 'node:url';
import type { FileStore } from './file-store';
import { createLocalFileStore } from './local-file-store';

export function createFileStore(fileStoreUrl: string): FileStore {
  return createLocalFileStore(fileURLToPath(fileStoreUrl));
}
