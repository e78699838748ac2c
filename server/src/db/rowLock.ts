import { sql } from 'kysely';
import { isPostgres } from './isPostgres';
import type { Db } from './tables';

/** Ends a select so that its rows stay locked until commit. A SQLite write already has the whole file. */
export const rowLock = (tx: Db) => (isPostgres(tx) ? sql`for update` : sql``);
