import { getRecordDate, type SyncRecord } from '@daymark/contracts';
import { unparse } from 'papaparse';
import { ACCOUNT, listAllRecords, listSurveyDefinitions, type AccountStore } from '../../data';
import { RECORD_TYPE_LABELS } from '../uploads';

const CSV_COLUMNS = ['date', 'entry', 'entry_id', 'field', 'value'];

/** Spreadsheets read a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default pattern misses a formula that has a line break. */
const FORMULA_START = /^[=+\-@\t\r]/;

function listExportedRecords(store: AccountStore): SyncRecord[] {
  return listAllRecords(store).filter(({ payload }) => !('isDeleted' in payload && payload.isDeleted));
}

/** Returns each leaf of `value` with its dotted path. A skipped answer stays null, which is an empty cell. */
function listFields(value: unknown, path: string[] = []): [field: string, value: unknown][] {
  if (value === null || typeof value !== 'object') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => listFields(child, [...path, key]));
}

export function buildCsvExport(store: AccountStore): string {
  const rows = listExportedRecords(store).flatMap((record) =>
    listFields(record.payload).map((field) => [
      getRecordDate(record),
      RECORD_TYPE_LABELS[record.type],
      `id:${record.id}`,
      ...field,
    ]),
  );
  return BYTE_ORDER_MARK + unparse({ fields: CSV_COLUMNS, data: rows }, { escapeFormulae: FORMULA_START });
}

export function buildJsonExport(store: AccountStore): string {
  const { email, participant, consents } = store.values.get(ACCOUNT) ?? {};
  return JSON.stringify({
    exportedAt: store.clock.getNow().toISOString(),
    account: { email, participant, consents },
    surveyDefinitions: listSurveyDefinitions(store),
    records: listExportedRecords(store),
  });
}
