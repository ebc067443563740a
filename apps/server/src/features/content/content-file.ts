import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { removeUnstorableCharacters } from '@daymark/contracts';
import { z } from 'zod';

export type ContentFile<Value> = { path: string; value: Value };

export type ContentChange = { kind: string; name: string; action: 'add' | 'update' | 'remove' };

export class ContentError extends Error {
  constructor(path: string, field: string, problem: string) {
    super(`${path}: ${field}: ${problem}`);
  }
}

type FieldProblem = { path: PropertyKey[]; message: string };

/** Finds what a schema lets through: a misspelled optional field, which it strips, and text that cannot be stored. */
function findUnparsedProblems(input: unknown, output: unknown, path: PropertyKey[]): FieldProblem[] {
  if (typeof input === 'string' && removeUnstorableCharacters(input) !== input) {
    return [{ path, message: 'must not contain NUL or a lone surrogate' }];
  }
  if (typeof input !== 'object' || typeof output !== 'object' || !input || !output) return [];
  return Object.entries(input).flatMap(([key, value]) => {
    const fieldPath = [...path, Array.isArray(input) ? Number(key) : key];
    if (!Object.hasOwn(output, key)) return [{ path: fieldPath, message: 'is not a known field' }];
    return findUnparsedProblems(value, Reflect.get(output, key), fieldPath);
  });
}

async function readJsonFile(path: string): Promise<unknown> {
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ContentError(path, 'invalid JSON', (error as SyntaxError).message);
  }
}

/** Throws a `ContentError` that names the file and the first invalid field. */
export async function readContentFile<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  const input = await readJsonFile(path);
  const result = schema.safeParse(input);
  const [problem] = result.error?.issues ?? findUnparsedProblems(input, result.data, []);
  if (problem) throw new ContentError(path, z.core.toDotPath(problem.path) || 'top level', problem.message);
  return result.data as Value;
}

/** Returns the paths of the JSON files below `directory`, relative to it, with `2.json` before `10.json`. */
export async function listJsonFiles(directory: string): Promise<string[]> {
  const paths = await readdir(directory, { recursive: true });
  return paths
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => path.endsWith('.json'))
    .sort(compareVersions);
}

export function compareVersions(first: string, second: string): number {
  const removeExtension = (text: string): string => text.replace(/\.json$/, '');
  return removeExtension(first).localeCompare(removeExtension(second), 'en', { numeric: true });
}

export type ContentKind<Value> = {
  /** A subdirectory with its trailing slash, or a file name. */
  prefix: string;
  schema: z.ZodType<Value>;
  /** The path, after `prefix`, that a file with this value must have. */
  getFileName(value: Value): string;
};

export async function readContentFiles<Value>(
  directory: string,
  kind: ContentKind<Value>,
): Promise<ContentFile<Value>[]> {
  const files: ContentFile<Value>[] = [];
  for (const relativePath of await listJsonFiles(directory)) {
    if (!relativePath.startsWith(kind.prefix)) continue;
    const path = join(directory, relativePath);
    const value = await readContentFile(path, kind.schema);
    const expectedPath = kind.prefix + kind.getFileName(value);
    if (relativePath !== expectedPath) {
      throw new ContentError(path, 'id or version', `does not match the file's path; expected ${expectedPath}`);
    }
    files.push({ path, value });
  }
  return files;
}
