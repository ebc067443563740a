import { writeFile } from 'node:fs/promises';
import { buildDataDictionary, DATA_DICTIONARY_PATH } from './build-data-dictionary';

void buildDataDictionary().then((text) => writeFile(DATA_DICTIONARY_PATH, text));
