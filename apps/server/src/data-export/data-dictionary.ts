import { RAW_EVENTS_DESCRIPTION, RAW_EVENTS_FILE_NAME } from './codebook';
import {
  isInternalField,
  MISSING_VALUE_DESCRIPTIONS,
  SUBJECT_ID_FIELD,
  type ExportTable,
  type Field,
} from './export-table';

const INTRODUCTION = `# Data dictionary

The files and columns of [a data export](data-export.md), for the surveys in \`study-content/\`. \`npm run docs:dictionary\` generates this page from the definitions that write the export, so do not edit it. An export's \`datapackage.json\` describes the surveys that are published in its database.

Every file starts with \`${SUBJECT_ID_FIELD.name}\`. ${SUBJECT_ID_FIELD.description}. With \`--external\`, columns marked † are left out and every date is shifted.`;

/** The comment keeps Prettier from padding the cells, which would make the file differ from this output. */
function formatTable(headings: string[], rows: string[][]): string {
  const formatRow = (cells: string[]): string => `| ${cells.map((cell) => cell.replaceAll('|', '\\|')).join(' | ')} |`;
  const lines = [headings, headings.map(() => '---'), ...rows].map(formatRow);
  return ['<!-- prettier-ignore -->', ...lines].join('\n');
}

function formatCodes(codes: readonly string[]): string {
  return codes.map((code) => `\`${code}\``).join(', ');
}

function formatField(field: Field<unknown>): string[] {
  const { name, type, values, description } = field;
  return [`\`${name}\`${isInternalField(field) ? ' †' : ''}`, values ? formatCodes(values) : type, description];
}

function formatFileSection({ name, description, key, fields }: ExportTable): string {
  return [
    `## ${name}.csv`,
    `${description} Key: ${formatCodes([SUBJECT_ID_FIELD.name, ...key])}.`,
    formatTable(['Column', 'Type or values', 'Meaning'], fields.map(formatField)),
  ].join('\n\n');
}

/** Returns docs/data-dictionary.md. */
export function renderDataDictionary(tables: ExportTable[]): string {
  const missingValueRows = Object.entries(MISSING_VALUE_DESCRIPTIONS).map(([code, description]) => [
    code === '' ? 'Empty' : formatCodes([code]),
    description,
  ]);
  const blocks = [
    INTRODUCTION,
    '## Missing values',
    formatTable(['Cell', 'Meaning'], missingValueRows),
    ...tables.map(formatFileSection),
    `## ${RAW_EVENTS_FILE_NAME}`,
    `Written with \`--raw\`. ${RAW_EVENTS_DESCRIPTION} [Active tasks](tasks.md#raw-events) lists the events.`,
  ];
  return `${blocks.join('\n\n')}\n`;
}
