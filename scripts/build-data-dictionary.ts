import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { surveyDefinitionSchema } from '@daymark/contracts';
import { renderDataDictionary } from '../apps/server/src/data-export/data-dictionary';
import { listExportTables } from '../apps/server/src/data-export/tables';

export const DATA_DICTIONARY_PATH = 'docs/data-dictionary.md';
const SURVEY_DIRECTORY = 'study-content/surveys';

/** Returns the data dictionary for the surveys in this repository. */
export async function buildDataDictionary(): Promise<string> {
  const fileNames = (await readdir(SURVEY_DIRECTORY, { recursive: true })).filter((name) => name.endsWith('.json'));
  const texts = await Promise.all(fileNames.map((name) => readFile(path.join(SURVEY_DIRECTORY, name), 'utf8')));
  return renderDataDictionary(listExportTables(texts.map((text) => surveyDefinitionSchema.parse(JSON.parse(text)))));
}
