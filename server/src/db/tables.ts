import type { Kysely } from 'kysely';

/**
 * Each area adds its tables here by declaration merging. So that one query serves both engines,
 * times are ISO text and booleans are 0 or 1.
 */
export interface Tables {
  meta: { name: 'epoch'; value: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/**
 * Runs `work` in a transaction, and resolves once it is durable. Inside it, use only `tx` and wait
 * for nothing else: on SQLite every other query waits until it ends.
 */
export type Write = <Result>(work: (tx: Db) => Promise<Result>) => Promise<Result>;

export interface Database {
  engine: 'sqlite' | 'postgres';
  db: Db;
  write: Write;
}
