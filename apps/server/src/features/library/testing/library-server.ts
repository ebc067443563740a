import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LibrarySearchResponse } from '@daymark/contracts';
import { createAccount } from '../../../testing/enroll-participant';
import { runAdminCommand } from '../../../testing/test-admin';
import { startTestServer } from '../../../testing/test-server';

export type LibraryServer = Awaited<ReturnType<typeof startLibraryServer>>;

export function buildUrl(): string {
  return `https://example.org/${randomUUID()}`;
}

/** Starts a server that holds the starter set, with an account that has not consented. */
export async function startLibraryServer() {
  const server = await startTestServer();
  const { sessionToken } = await createAccount(server);
  const directory = await mkdtemp(join(tmpdir(), 'daymark-library-'));

  async function writeSample(fileName: string, content: string | Buffer) {
    await writeFile(join(directory, fileName), content);
    return join(directory, fileName);
  }

  async function importFile(fileName: string, content: string | Buffer, flags: string[] = []) {
    const path = await writeSample(fileName, content);
    const result = await runAdminCommand(server, ['library', 'import', path, '--json', ...flags]);
    return { ...result, report: JSON.parse(result.stdout || 'null') };
  }

  async function get(path: string) {
    const { status, body } = await server.request('GET', path, { sessionToken });
    if (status !== 200) throw new Error(`GET ${path} returned status ${status}; expected 200`);
    return body;
  }

  return {
    ...server,
    directory,
    writeSample,
    importFile,
    get,
    importEntries: (entries: object[], flags?: string[]) =>
      importFile('entries.jsonl', entries.map((entry) => JSON.stringify(entry)).join('\n'), flags),
    search: (parameters: Record<string, string>): Promise<LibrarySearchResponse> =>
      get(`/library?${new URLSearchParams(parameters)}`),
    findEntry: (url: string) =>
      server.database.selectFrom('libraryEntries').selectAll().where('url', '=', url).executeTakeFirst(),
    async stop() {
      await Promise.all([server.stop(), rm(directory, { recursive: true })]);
    },
  };
}
