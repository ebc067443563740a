import type { Clock } from '../../platform/ports/clock';
import type { LocalDatabase } from './local-database';

/** A named JSON value that stays on this phone. A released value's shape changes only through a migration. */
export type StoredValue<Value> = { name: string; defaultValue: Value };

export function defineStoredValue<Value>(name: string, defaultValue: Value): StoredValue<Value> {
  return { name, defaultValue };
}

export type ValueStore = {
  database: LocalDatabase;
  get<Value>(definition: StoredValue<Value>): Value;
  /** Throws if the write fails. */
  set<Value>(definition: StoredValue<Value>, value: NoInfer<Value>): void;
  delete(definition: StoredValue<unknown>): void;
  /** Returns every value that has been set, oldest first. */
  listEntries(): { definition: StoredValue<unknown>; createdAt: string }[];
};

export const getValueTopic = ({ name }: StoredValue<unknown>): string => `value:${name}`;

export function createValueStore(database: LocalDatabase, clock: Clock): ValueStore {
  function readJson(definition: StoredValue<unknown>): string | undefined {
    const statement = 'select value from stored_values where name = ?';
    return database.read<{ value: string }>(getValueTopic(definition), statement, [definition.name])[0]?.value;
  }

  return {
    database,
    get<Value>(definition: StoredValue<Value>) {
      const json = readJson(definition);
      return json === undefined ? definition.defaultValue : (JSON.parse(json) as Value);
    },
    set(definition, value) {
      const json = JSON.stringify(value);
      if (json === readJson(definition)) return;
      database.write(
        getValueTopic(definition),
        'insert into stored_values values (?, ?, ?) on conflict (name) do update set value = excluded.value',
        [definition.name, json, clock.getNow().toISOString()],
      );
    },
    delete(definition) {
      if (readJson(definition) === undefined) return;
      database.write(getValueTopic(definition), 'delete from stored_values where name = ?', [definition.name]);
    },
    listEntries: () =>
      database
        .read<{ name: string; created_at: string }>(
          'values',
          'select name, created_at from stored_values order by created_at',
        )
        .map((row) => ({ definition: defineStoredValue(row.name, null), createdAt: row.created_at })),
  };
}
