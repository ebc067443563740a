import { mkdir, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Reads a JSON file of the repository's `study-content/`. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export async function readStudyContentFile(relativePath: string): Promise<any> {
  return JSON.parse(await readFile(join('study-content', relativePath), 'utf8'));
}

/** Writes `files`, by relative path, to a new directory in `parentDirectory`. A string is written as it is. */
export async function writeContentDirectory(parentDirectory: string, files: Record<string, unknown>): Promise<string> {
  const directory = await mkdtemp(join(parentDirectory, 'content-'));
  for (const [relativePath, value] of Object.entries(files)) {
    const path = join(directory, relativePath);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return directory;
}
