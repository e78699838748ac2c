import type { Selectable } from 'kysely';
import { bulkLookUp } from '../db/bulk';
import type { Db, Tables } from '../db/tables';
import type { FeedHead } from './feedChanges';

type StoredFeed = Selectable<Tables['feeds']>;
export type WhenBusy = keyof typeof lockedFeeds;

const feedsUnder = (lock: string) =>
  bulkLookUp<{ id: string }, StoredFeed>({ id: 'text' }, 'select * from feeds', lock);
const lockedFeeds = { wait: feedsUnder('for update'), skip: feedsUnder('for update skip locked') };

const headOf = ({ id, version, counts, closed }: StoredFeed): FeedHead => ({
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
  whenBusy: WhenBusy = 'wait',
): Promise<FeedHead[]> {
  const keys = [...new Set(ids)].sort().map((id) => ({ id }));
  return (await lockedFeeds[whenBusy](tx, keys)).map(headOf);
}
