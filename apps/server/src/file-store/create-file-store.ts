import { fileURLToPath } from 'node:url';
import type { FileStore } from './file-store';
import { createLocalFileStore } from './local-file-store';
import { createS3FileStore } from './s3-file-store';

export function createFileStore(fileStoreUrl: string): FileStore {
  return fileStoreUrl.startsWith('s3:')
    ? createS3FileStore(fileStoreUrl)
    : createLocalFileStore(fileURLToPath(fileStoreUrl));
}
