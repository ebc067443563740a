import { createHash } from 'node:crypto';
import { appendFile } from 'node:fs/promises';
import path from 'node:path';

const FLUSH_THRESHOLD_LENGTH = 32 * 1024;

export type FileSummary = { path: string; rowCount: number; byteCount: number; sha256: string };

export type OutputFile = {
  append(text: string, rowCount: number): Promise<void>;
  finish(): Promise<FileSummary>;
};

/** Returns a buffered writer that counts and hashes what it writes. It holds no file descriptor between writes. */
export function createOutputFile(directory: string, fileName: string): OutputFile {
  const hash = createHash('sha256');
  const totals = { rowCount: 0, byteCount: 0 };
  let pendingText = '';

  async function flushPendingText(): Promise<void> {
    hash.update(pendingText);
    totals.byteCount += Buffer.byteLength(pendingText);
    await appendFile(path.join(directory, fileName), pendingText);
    pendingText = '';
  }

  return {
    async append(text, rowCount) {
      pendingText += text;
      totals.rowCount += rowCount;
      if (pendingText.length >= FLUSH_THRESHOLD_LENGTH) await flushPendingText();
    },
    async finish() {
      await flushPendingText();
      return { path: fileName, ...totals, sha256: hash.digest('hex') };
    },
  };
}
