/**
 * A large change, worked out before its transaction so that other vendors wait only for the write. It
 * is for rows whose ids the server chose, and that name no new photo: neither is checked here.
 */
import { changeOf } from '@booth/core/ledger/ledger';
import { MemoryLedger } from '@booth/core/ledger/memoryLedger';
import type { RowsByKind } from '@booth/core/records';
import type { Db } from '../db/tables';
import { accountDeleted } from '../errors';
import { FeedChanges, type FeedHead } from './feedChanges';
import { lockFeeds, readHead } from './lockFeeds';
import { readBooks } from './read';
import { recordsOf, saveHeads, saveRecords } from './saveFeeds';

const draftedKinds = ['booths', 'items', 'sales'] as const;

export type Books = Pick<RowsByKind, (typeof draftedKinds)[number]>;
type Work<Result> = (feed: FeedChanges, books: Books) => Promise<Result>;

export interface Draft<Result> {
  result: Result;
  /** If the feed has moved on, the work is done again under its lock, and that result is the one stored. */
  save(tx: Db): Promise<{ result: Result; version: number }>;
}

async function workOut<Result>(db: Db, head: FeedHead | undefined, work: Work<Result>) {
  if (!head || head.closed) throw accountDeleted();
  const books = await readBooks(db, head.id, draftedKinds);
  const stored = new MemoryLedger();
  for (const kind of draftedKinds) for (const row of books[kind]) stored.put(changeOf(kind, row));
  const feed = new FeedChanges(head, stored);
  return { feed, result: await work(feed, books) };
}

export async function draftChange<Result>(
  db: Db,
  userId: string,
  work: Work<Result>,
): Promise<Draft<Result>> {
  // The head is read before the rows: a write that slips in between only causes a second draft.
  const first = await workOut(db, await readHead(db, userId), work);
  return {
    result: first.result,
    async save(tx) {
      const [head] = await lockFeeds(tx, [userId]);
      const isCurrent = head?.version === first.feed.head.version && !head.closed;
      const { feed, result } = isCurrent ? first : await workOut(tx, head, work);
      await saveRecords(tx, recordsOf(feed));
      await saveHeads(tx, [feed]);
      return { result, version: feed.version };
    },
  };
}
