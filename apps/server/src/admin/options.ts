import { localDateSchema } from '@daymark/contracts';
import type { LocalDate } from '@daymark/domain';
import { InvalidArgumentError, Option } from 'commander';
import type { SelectQueryBuilder } from 'kysely';
import type { Report, Row } from './output';

const DEFAULT_PAGE_SIZE = 100;

export function parsePositiveInteger(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

export function parseDate(text: string): LocalDate {
  if (!localDateSchema.safeParse(text).success) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return text;
}

export const SINCE_OPTION = new Option('--since <date>', 'only from this UTC date, as YYYY-MM-DD').argParser(
  (text) => new Date(parseDate(text)),
);

export type PageOptions = { limit: number; page: number };

export const PAGE_OPTIONS = [
  new Option('--limit <count>', 'rows per page').argParser(parsePositiveInteger).default(DEFAULT_PAGE_SIZE),
  new Option('--page <number>', 'the page to show').argParser(parsePositiveInteger).default(1),
];

/** Returns one page of an ordered `query` under the key `name`, and `nextPage` if there are more rows. */
export async function selectPage<Tables, Table extends keyof Tables>(
  name: string,
  query: SelectQueryBuilder<Tables, Table, Row>,
  { limit, page }: PageOptions,
): Promise<Report> {
  const rows = await query
    .limit(limit + 1)
    .offset((page - 1) * limit)
    .execute();
  return { [name]: rows.slice(0, limit), ...(rows.length > limit && { nextPage: page + 1 }) };
}
