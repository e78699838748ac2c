/** Reading a feed a page at a time, in the order of its versions. */
import { changeOf } from '@booth/core/ledger/ledger';
import { kinds, type Change, type RowsByKind, type SyncedRow } from '@booth/core/records';
import { sql } from 'kysely';
import type { Db } from '../db/tables';
import type { StoredRecord } from './tables';

const PAGE_ROWS = 500;

/**
 * The owner is checked after the limit, so that only a walk along the index can answer. Until its statistics
 * catch up with an import, PostgreSQL would otherwise sort all of the account's rows for every page.
 */
export const rowsAfter = (columns: string, userId: string, after: number, limit: number) => sql`(
  select owner_id, ${sql.raw(columns)} from records
  where (owner_id, version) > (${userId}, ${after}) order by owner_id, version limit ${limit}
) as page where owner_id = ${userId}`;

/** Shows each of a user's live rows to `visit`, all from one snapshot, without ever holding more than a page. */
export function visitRows(db: Db, userId: string, visit: (change: Change) => void): Promise<void> {
  async function visitAll(tx: Db) {
    for (let after = 0, more = true; more;) {
      const { rows } = await sql<Pick<StoredRecord, 'kind' | 'version' | 'deleted' | 'body'>>`
        select * from ${rowsAfter('kind, version, deleted, body', userId, after, PAGE_ROWS)}`.execute(tx);
      for (const { kind, version, deleted, body } of rows) {
        after = Math.max(after, version);
        if (!deleted) visit(changeOf(kind, JSON.parse(body) as Change['row']));
      }
      more = rows.length === PAGE_ROWS;
    }
  }
  return db.transaction().setIsolationLevel('repeatable read').execute(visitAll);
}

/** Unlike `readBooks`, it never holds the rows as text as well. */
export async function readWholeAccount(db: Db, userId: string): Promise<RowsByKind> {
  const rows = new Map(kinds.map((kind) => [kind, [] as SyncedRow[]]));
  await visitRows(db, userId, ({ kind, row }) => rows.get(kind)?.push(row));
  return Object.fromEntries(rows) as RowsByKind;
}
