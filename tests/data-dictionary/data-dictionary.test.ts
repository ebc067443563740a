import { readFile } from 'node:fs/promises';
import { buildDataDictionary, DATA_DICTIONARY_PATH } from '../../scripts/build-data-dictionary';

test('the data dictionary equals the output of `npm run docs:dictionary`', async () => {
  expect(await readFile(DATA_DICTIONARY_PATH, 'utf8')).toBe(await buildDataDictionary());
});
