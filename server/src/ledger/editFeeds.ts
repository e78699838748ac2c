/**
 * The only way that rows reach a feed. An edit is a synchronous function with no effects but its
 * puts: it is run again whenever it turns out to have read a row that was not loaded yet.
 */
import type { Db } from '../db/tables';
import { Feed } from './feed';
import type { FeedHead } from './feedChanges';
import { lockFeeds } from './lockFeeds';
import { recordsOf, saveFeeds } from './saveFeeds';
import { StoredRows } from './storedRows';

type Edit<Result> = (feedOf: (ownerId: string) => Feed) => Result;

/** Runs the edit until it has seen every row that it reads. Nothing is stored until `save`. */
export async function settleEdit<Result>(
  tx: Db,
  heads: readonly FeedHead[],
  stored: StoredRows,
  edit: Edit<Result>,
): Promise<{ result: Result; save: () => Promise<void> }> {
  for (;;) {
    const feeds = new Map(heads.map((head) => [head.id, new Feed(head, stored)]));
    let result: Result;
    try {
      result = edit((ownerId) => {
        const feed = feeds.get(ownerId);
        if (!feed) throw new Error(`The feed of ${ownerId} is not locked.`);
        return feed;
      });
    } catch (error) {
      if (await stored.loadMissing(tx)) continue;
      throw error;
    }
    const changed = [...feeds.values()].filter((feed) => feed.version > feed.head.version);
    const records = changed.flatMap((feed) => [...recordsOf(feed)]);
    if (await stored.loadMissing(tx)) continue;

    return { result, save: () => saveFeeds(tx, changed, records) };
  }
}

/** `likelyIds` are rows that the edit will probably read. They only make it quicker. */
export async function editLockedFeeds<Result>(
  tx: Db,
  heads: readonly FeedHead[],
  edit: Edit<Result>,
  likelyIds: Iterable<string> = [],
): Promise<Result> {
  const { result, save } = await settleEdit(tx, heads, await StoredRows.withLikely(tx, likelyIds), edit);
  await save();
  return result;
}

export async function editFeeds<Result>(
  tx: Db,
  ownerIds: readonly string[],
  edit: Edit<Result>,
): Promise<Result> {
  return editLockedFeeds(tx, await lockFeeds(tx, ownerIds), edit);
}

export function editFeed<Result>(tx: Db, ownerId: string, edit: (feed: Feed) => Result): Promise<Result> {
  return editFeeds(tx, [ownerId], (feedOf) => edit(feedOf(ownerId)));
}
