import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { rowLock } from '../db/rowLock';
import type { FeedHead } from './feedChanges';

const headOf = ({ id, version, counts, closed }: Selectable<Tables['feeds']>): FeedHead => ({
  id,
  version,
  counts: JSON.parse(counts) as FeedHead['counts'],
  closed: closed === 1,
});

export async function readHead(db: Db, id: string): Promise<FeedHead | undefined> {
  const head = await db.selectFrom('feeds').selectAll().where('id', '=', id).executeTakeFirst();
  return head && headOf(head);
}

/** False if there already is one with this id. */
export async function createFeed(tx: Db, id: string): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await tx
    .insertInto('feeds')
    .values({ id })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/**
 * Holding a feed's lock until commit makes version order equal commit order, so a pull never skips
 * a row. Locks are taken in id order, and after any mall's, so that two writers cannot deadlock.
 */
export async function lockFeeds(
  tx: Db,
  ids: readonly string[],
  whenBusy: 'wait' | 'skip' = 'wait',
): Promise<FeedHead[]> {
  if (ids.length === 0) return [];
  const heads = await tx
    .selectFrom('feeds')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .modifyEnd(rowLock(tx, whenBusy))
    .execute();
  return heads.map(headOf);
}
