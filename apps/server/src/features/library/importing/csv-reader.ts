import { CsvError, parse, type Info, type Options } from 'csv-parse/sync';
import { createPubmedRow, createTrialRow } from './publisher-records';
import { createProblemRow, type SourceRow } from './source-row';

const DELIMITERS = [',', ';', '\t', '|'];
const MAXIMUM_HEADER_LINE_NUMBER = 20;
const UNCLOSED_QUOTE_MESSAGE = 'a cell opens a quotation mark and does not close it';
const PARSE_OPTIONS: Options = { relax_quotes: true, relax_column_count: true, ltrim: true, record_delimiter: '\n' };

type CsvFormat = {
  requiredColumns: string[];
  /** If given, any other column is reported, because it may be a misspelled optional one. */
  optionalColumns?: string[];
  createRow(location: string, getCell: (column: string) => string): SourceRow;
};

/** Undoes a spreadsheet's thousands separators and ".0". An exponent may have lost digits, so it stays and is rejected. */
function removeNumberFormat(cell: string): string {
  return /^\d{1,3}([,.\s]\d{3})+$/.test(cell) ? cell.replace(/\D/g, '') : cell.replace(/\.0{1,2}$/, '');
}

const CSV_FORMATS: CsvFormat[] = [
  {
    requiredColumns: ['PMID', 'Title'],
    createRow: (location, getCell) =>
      createPubmedRow(location, {
        pmid: removeNumberFormat(getCell('PMID')),
        title: getCell('Title'),
        citation: getCell('Citation'),
      }),
  },
  {
    requiredColumns: ['NCT Number', 'Study Title'],
    createRow: (location, getCell) =>
      createTrialRow(location, {
        nctId: getCell('NCT Number'),
        title: getCell('Study Title'),
        summary: getCell('Brief Summary'),
      }),
  },
  {
    requiredColumns: ['title', 'url'],
    optionalColumns: ['summary', 'source', 'contentType', 'topics'],
    createRow: (location, getCell) => ({
      location,
      fields: {
        title: getCell('title'),
        summary: getCell('summary'),
        url: getCell('url'),
        source: getCell('source'),
        contentType: getCell('contentType'),
        topics: getCell('topics'),
      },
    }),
  },
];

const normalizeColumn = (name: string): string => name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

type Header = { format: CsvFormat; delimiter: string; lineIndex: number; columns: string[] };

function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.slice(0, MAXIMUM_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [names = []] = parse(line, { ...PARSE_OPTIONS, delimiter, skip_records_with_error: true });
      const columns = names.map(normalizeColumn);
      const format = CSV_FORMATS.find(({ requiredColumns }) =>
        requiredColumns.every((name) => columns.includes(normalizeColumn(name))),
      );
      if (!format) continue;
      const repeatedName = names.find((_name, index) => columns[index] && columns.indexOf(columns[index]) < index);
      if (repeatedName) throw new Error(`line ${lineIndex + 1}: the column "${repeatedName}" occurs twice`);
      return { format, delimiter, lineIndex, columns };
    }
  }
  const expectedColumns = CSV_FORMATS.map(({ requiredColumns }) => requiredColumns.join(' and ')).join(', or ');
  throw new Error(`no header row in the first ${MAXIMUM_HEADER_LINE_NUMBER} lines has the columns ${expectedColumns}`);
}

function reportUnknownColumns({ format, columns, lineIndex }: Header): SourceRow[] {
  if (!format.optionalColumns) return [];
  const knownColumns = [...format.requiredColumns, ...format.optionalColumns];
  return columns
    .filter((column) => column && !knownColumns.map(normalizeColumn).includes(column))
    .map((column) => `the column "${column}" is ignored; the known columns are ${knownColumns.join(', ')}`)
    .map((message) => createProblemRow(`line ${lineIndex + 1}`, 'warning', message));
}

/** Returns the records from the header on, each with the number of its first line. */
function parseRecords(lines: string[], { delimiter, lineIndex }: Header): { cells: string[]; lineNumber: number }[] {
  const records: { cells: string[]; lineNumber: number }[] = [];
  let lineNumber = lineIndex + 1;
  const collectRecord = (cells: string[], info: Info): null => {
    records.push({ cells: cells.map((cell) => cell.trim()), lineNumber });
    lineNumber = lineIndex + info.lines + 1;
    return null;
  };
  try {
    parse(lines.slice(lineIndex).join('\n'), { ...PARSE_OPTIONS, delimiter, on_record: collectRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Error(`line ${lineNumber}: ${UNCLOSED_QUOTE_MESSAGE}`, { cause: error });
  }
  return records;
}

/** Reads the library's own columns, or an export of PubMed or ClinicalTrials.gov, as the header row says. */
export function readCsv(text: string): SourceRow[] {
  const lines = text.split('\n');
  const header = findHeader(lines);
  const { columns, format, delimiter } = header;
  const rows = parseRecords(lines, header)
    .filter(({ cells }) => cells.some(Boolean) && cells.map(normalizeColumn).join() !== columns.join())
    .map(({ cells, lineNumber }) => {
      const location = `line ${lineNumber}`;
      // The parser keeps a quotation mark that was not closed properly, and reads on into the following rows.
      if (cells.some((cell) => cell.startsWith('"') && cell.includes('\n'))) {
        return createProblemRow(location, 'rejected', UNCLOSED_QUOTE_MESSAGE);
      }
      if (cells.slice(columns.length).some(Boolean)) {
        const message = `has ${cells.length} cells, but the header has ${columns.length}; put a cell that holds ${JSON.stringify(delimiter)} in quotation marks`;
        return createProblemRow(location, 'rejected', message);
      }
      return format.createRow(location, (column) => cells[columns.indexOf(normalizeColumn(column))] ?? '');
    });
  return [...reportUnknownColumns(header), ...rows];
}
