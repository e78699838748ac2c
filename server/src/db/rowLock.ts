import { sql } from 'kysely';
import { isPostgres } from './isPostgres';
import type { Db } from './tables';

/** Ends a select so that its rows stay locked until commit. A SQLite write already has the whole file. */
export function rowLock(tx: Db, whenBusy: 'wait' | 'skip' = 'wait') {
  if (!isPostgres(tx)) return sql``;
  return whenBusy === 'skip' ? sql`for update skip locked` : sql`for update`;
}
