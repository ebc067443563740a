import Table from 'cli-table3';

export type OutputStream = { write(text: string): unknown; isTTY?: boolean };

export type Row = Record<string, unknown>;

/** What a command prints. With `--json`, each key is a property of one object; otherwise it is a heading. */
export type Report = Record<string, Row[] | Row | string | number | boolean>;

// Participants' text must not reach the terminal as escape sequences or direction overrides.
const CONTROL_CHARACTERS = /(?!\n)[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const MAXIMUM_COLUMN_WIDTH = 64;
/** Rows with more columns than this are printed one below the other. */
const MAXIMUM_COLUMN_COUNT = 9;
const UPPERCASE_WORDS = /^ms\b|(?<=^has )ms$|\b(irb|pdf|url|[a-z])\b/g;
const TABLE_STYLE = { head: [], border: [], compact: true };

function escapeControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function formatHeading(key: string): string {
  const words = key
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(UPPERCASE_WORDS, (word) => word.toUpperCase());
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function formatValue(value: unknown): string {
  if (value === null || value === undefined) return '-';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (value instanceof Date) return `${value.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
  if (Array.isArray(value)) return value.map(formatValue).join(', ');
  if (typeof value !== 'object') return String(value);
  return Object.entries(value)
    .map(([key, member]) => `${key}: ${formatValue(member)}`)
    .join('\n');
}

function formatCell(value: unknown): string {
  return escapeControlCharacters(formatValue(value));
}

function wrapLines(text: string): string {
  const linePattern = new RegExp(`.{1,${MAXIMUM_COLUMN_WIDTH}}(?: |$)|.{1,${MAXIMUM_COLUMN_WIDTH}}`, 'gmu');
  return text.match(linePattern)?.join('\n') ?? '';
}

function formatRows(rows: Row[]): string {
  const [firstRow] = rows;
  if (!firstRow) return 'None.';
  const keys = Object.keys(firstRow);
  if (keys.length > MAXIMUM_COLUMN_COUNT) return rows.map(formatFields).join('\n');
  const table = new Table({ head: keys.map(formatHeading), style: TABLE_STYLE });
  for (const row of rows) table.push(keys.map((key) => wrapLines(formatCell(row[key]))));
  return table.toString();
}

function formatFields(fields: Row): string {
  const table = new Table({ style: TABLE_STYLE });
  for (const [key, value] of Object.entries(fields)) table.push([formatHeading(key), formatCell(value)]);
  return table.toString();
}

export function formatReportText(report: Report): string {
  const sections = Object.entries(report).map(([key, value]) => {
    if (typeof value !== 'object') return `${formatHeading(key)}: ${formatCell(value)}`;
    return `${formatHeading(key)}\n${Array.isArray(value) ? formatRows(value) : formatFields(value)}`;
  });
  return `${sections.join('\n')}\n`;
}

export function formatReportJson(report: Report): string {
  return `${JSON.stringify(report, null, 2)}\n`;
}

const PROGRESS_INTERVAL_MS = { terminal: 200, log: 5000 };

export type Progress = { update(text: string): void; clear(): void };

/** Rewrites one line on a terminal, and appends a line every few seconds to a log. */
export function createProgress(stream: OutputStream): Progress {
  const intervalMs = stream.isTTY ? PROGRESS_INTERVAL_MS.terminal : PROGRESS_INTERVAL_MS.log;
  let lastUpdateMs = -Infinity;
  const clear = (): void => {
    if (stream.isTTY) stream.write('\r\x1b[K');
  };
  return {
    clear,
    update(text) {
      if (performance.now() - lastUpdateMs < intervalMs) return;
      lastUpdateMs = performance.now();
      clear();
      stream.write(stream.isTTY ? text : `${text}\n`);
    },
  };
}
