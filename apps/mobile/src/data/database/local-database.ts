import { createEmitter } from '../../platform/ports/emitter';
import type { SqlDatabase, SqlValue } from '../../platform/ports/sql-database';

/**
 * A connection that knows what has changed. Each read and write names a topic, such as a record type,
 * and a live query runs again only after a write to a topic that it read.
 */
export type LocalDatabase = {
  read<Row>(topic: string, statement: string, parameters?: SqlValue[]): Row[];
  write(topic: string, statement: string, parameters?: SqlValue[]): void;
  /** Commits all of the writes in the synchronous `work`, or none. A nested call joins the outer transaction. */
  transact<Result>(work: () => Result): Result;
  /** Returns a function that gives the current result of `query`, as the same object until it may have changed. */
  createLiveQuery<Result>(query: () => Result): () => Result;
  /** Calls `listener` after each commit, with the topics that it wrote. */
  subscribe(listener: (topics: ReadonlySet<string>) => void): () => void;
  close(): void;
};

export function createLocalDatabase(connection: SqlDatabase): LocalDatabase {
  const commits = createEmitter<ReadonlySet<string>>();
  const revisionsByTopic = new Map<string, number>();
  let writtenTopics: Set<string> | null = null;
  let readTopics: Set<string> | null = null;

  function rollBack(): void {
    try {
      connection.execute('rollback');
    } catch {
      // SQLite has already rolled back after some errors, such as a full disk. The caller gets the original error.
    }
  }

  function runTransaction<Result>(work: () => Result): Result {
    if (writtenTopics) return work();
    const topics = new Set<string>();
    let result: Result;
    connection.execute('begin immediate');
    writtenTopics = topics;
    try {
      result = work();
      connection.execute('commit');
    } catch (error) {
      rollBack();
      throw error;
    } finally {
      writtenTopics = null;
    }
    for (const topic of topics) revisionsByTopic.set(topic, (revisionsByTopic.get(topic) ?? 0) + 1);
    if (topics.size > 0) commits.emit(topics);
    return result;
  }

  function createLiveQuery<Result>(query: () => Result): () => Result {
    let cache: { result: Result; revisions: [string, number | undefined][] } | null = null;
    return () => {
      if (cache?.revisions.every(([topic, revision]) => revisionsByTopic.get(topic) === revision)) return cache.result;
      const topics = new Set<string>();
      readTopics = topics;
      try {
        cache = { result: query(), revisions: Array.from(topics, (topic) => [topic, revisionsByTopic.get(topic)]) };
      } finally {
        readTopics = null;
      }
      return cache.result;
    };
  }

  return {
    read(topic, statement, parameters) {
      readTopics?.add(topic);
      return connection.query(statement, parameters);
    },
    write(topic, statement, parameters) {
      runTransaction(() => {
        connection.run(statement, parameters);
        writtenTopics?.add(topic);
      });
    },
    transact: runTransaction,
    createLiveQuery,
    subscribe: commits.subscribe,
    close: () => connection.close(),
  };
}
