import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Services } from '../services';
import { writeContentDirectory } from './content-directory';
import { runAdminJson } from './test-admin';

/** Publishes `files`, by path relative to a content directory, through the study team's command. */
export async function publishContentFiles(services: Services, files: Record<string, unknown>): Promise<void> {
  const parentDirectory = await mkdtemp(join(tmpdir(), 'daymark-content-'));
  try {
    const directory = await writeContentDirectory(parentDirectory, files);
    await runAdminJson(services, ['content', 'publish', directory, '--allow-unapproved']);
  } finally {
    await rm(parentDirectory, { recursive: true });
  }
}
