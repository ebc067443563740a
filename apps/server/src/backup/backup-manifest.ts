import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

export const DUMP_FILE_NAME = 'database.dump';
export const FILES_DIRECTORY_NAME = 'files';
const MANIFEST_FILE_NAME = 'manifest.json';

const manifestSchema = z.object({
  createdAt: z.string(),
  dumpChecksum: z.string(),
  /** SHA-256 by file store key. */
  fileChecksums: z.record(z.string(), z.string()),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export async function computeChecksum(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

/** The manifest is written last, so an interrupted backup has none. */
export function writeManifest(directory: string, manifest: BackupManifest): Promise<void> {
  return writeFile(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest, null, 2));
}

async function assertChecksum(filePath: string, expectedChecksum: string): Promise<void> {
  if ((await computeChecksum(filePath)) === expectedChecksum) return;
  throw new Error(`${filePath} does not match its checksum in ${MANIFEST_FILE_NAME}`);
}

/** Returns the manifest once every file that it lists has matched its checksum. */
export async function verifyBackup(directory: string): Promise<BackupManifest> {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath))
    throw new Error(`${directory} is not a complete backup: it has no ${MANIFEST_FILE_NAME}`);
  const manifest = manifestSchema.parse(JSON.parse(await readFile(manifestPath, 'utf8')));
  await assertChecksum(path.join(directory, DUMP_FILE_NAME), manifest.dumpChecksum);
  for (const [key, checksum] of Object.entries(manifest.fileChecksums)) {
    await assertChecksum(path.join(directory, FILES_DIRECTORY_NAME, key), checksum);
  }
  return manifest;
}
