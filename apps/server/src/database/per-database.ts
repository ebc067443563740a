import type { Database } from './database';

/** Returns a getter that creates one value per database on first use, for state such as a cache or a queue. */
export function memoizePerDatabase<Value>(createValue: (database: Database) => Value): (database: Database) => Value {
  const values = new WeakMap<Database, Value>();
  return (database) => {
    if (!values.has(database)) values.set(database, createValue(database));
    return values.get(database)!;
  };
}
