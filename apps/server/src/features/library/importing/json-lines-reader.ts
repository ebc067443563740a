import { createProblemRow, type SourceRow } from './source-row';

function readLine(line: string, location: string): SourceRow {
  try {
    const value: unknown = JSON.parse(line);
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      return createProblemRow(location, 'rejected', 'must be one JSON object');
    }
    const { title, summary, url, source, contentType, topics } = value as Record<string, unknown>;
    return { location, fields: { title, summary, url, source, contentType, topics } };
  } catch (error) {
    return createProblemRow(location, 'rejected', `is not valid JSON: ${(error as SyntaxError).message}`);
  }
}

export function readJsonLines(text: string): SourceRow[] {
  if (text.trimStart().startsWith('[')) throw new Error('the file is a JSON array; write one object on each line');
  return text.split('\n').flatMap((line, index) => (line.trim() ? [readLine(line, `line ${index + 1}`)] : []));
}
