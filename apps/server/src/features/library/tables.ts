import type { LibraryEntry, LibraryVocabulary } from '@daymark/domain';
import type { Generated, JSONColumnType } from 'kysely';

type LibraryEntriesTable = LibraryEntry & {
  id: Generated<number>;
  /** The normalized address, which identifies the entry. */
  urlKey: string;
  isHidden: Generated<boolean>;
  /** Whether `topics` came from the vocabulary and not from the study team. */
  hasAssignedTopics: boolean;
  /** The entry's index in the starter set, or null if it is not in it. */
  starterIndex: number | null;
  titleWords: string;
  summaryWords: string;
  updatedAt: Generated<Date>;
};

type LibraryStateTable = {
  /** Advanced by every change to the entries or the vocabulary. */
  revision: number;
  /** Null until the first `content publish`. */
  vocabulary: JSONColumnType<LibraryVocabulary | null>;
  wordCounts: JSONColumnType<[word: string, count: number][]>;
};

export type LibraryTables = { libraryEntries: LibraryEntriesTable; libraryState: LibraryStateTable };
