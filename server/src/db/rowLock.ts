import { PostgresAdapter, sql } from 'kysely';
import type { Db } from './tables';

/** Ends a select so that its rows stay locked until commit. A SQLite write already has the whole file. */
export function rowLock(tx: Db, whenBusy: 'wait' | 'skip' = 'wait') {
  if (!(tx.getExecutor().adapter instanceof PostgresAdapter)) return sql``;
  return whenBusy === 'skip' ? sql`for update skip locked` : sql`for update`;
}
