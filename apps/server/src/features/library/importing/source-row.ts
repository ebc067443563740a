/** An entry as a file or a service gives it, before validation. */
export type EntryFields = {
  title?: unknown;
  summary?: unknown;
  url?: unknown;
  source?: unknown;
  contentType?: unknown;
  topics?: unknown;
  /** Text to assign topics from if the title names none, such as the title of the page that holds the link. */
  topicContext?: string;
  isRetracted?: boolean;
};

export type RowProblem = {
  /** `rejected`: the row is invalid. `skipped`: it is valid, but not for this library. `warning`: it was imported. */
  severity: 'rejected' | 'skipped' | 'warning';
  message: string;
};

/** `location` is a line of a file, such as "line 12", or the id of a fetched record. */
export type SourceRow = { location: string } & ({ fields: EntryFields } | { problem: RowProblem });

export function createProblemRow(location: string, severity: RowProblem['severity'], message: string): SourceRow {
  return { location, problem: { severity, message } };
}
