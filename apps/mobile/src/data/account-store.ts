import type { Clock } from '../platform/ports/clock';
import type { RandomSource } from '../platform/ports/random-source';
import type { LocalDatabase } from './database/local-database';
import type { ValueStore } from './database/value-store';

/** One account's data on this phone. Repository functions take it as their first parameter. */
export type AccountStore = {
  accountId: string;
  database: LocalDatabase;
  values: ValueStore;
  clock: Clock;
  random: RandomSource;
};
