import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { readCsv } from './csv-reader';
import { readJsonLines } from './json-lines-reader';
import { readMedlinePlusXml } from './medlineplus-reader';
import type { SourceRow } from './source-row';

const READERS: Record<string, (text: string) => SourceRow[]> = {
  '.jsonl': readJsonLines,
  '.ndjson': readJsonLines,
  '.csv': readCsv,
  '.tsv': readCsv,
  '.xml': readMedlinePlusXml,
};

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch (error) {
    throw new Error('the file is not UTF-8 text; save it again as UTF-8 ("CSV UTF-8" in Excel)', { cause: error });
  }
}

/** Reads every row of the file at `path`. Throws an error that names the file if no row can be read. */
export async function readLibraryFile(path: string): Promise<SourceRow[]> {
  try {
    const readRows = READERS[extname(path).toLowerCase()];
    if (!readRows) throw new Error(`the file name must end in one of ${Object.keys(READERS).join(', ')}`);
    const rows = readRows(decodeText(await readFile(path)));
    if (rows.length === 0) throw new Error('the file has no entries');
    return rows;
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
  }
}
