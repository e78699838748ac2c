import type { Db } from '../db/tables';
import { formatCursor, type Cursor } from './cursor';
import { readPage, type Page } from './page';

/** Each is up to 4 MB. */
const MOST_PAGES_HELD = 4;
const HELD_FOR_MS = 5_000;

const questionOf = (userId: string, since: Cursor, latest: Cursor) =>
  `${userId} ${formatCursor(since)} ${formatCursor(latest)}`;

/**
 * While a phone takes in one page of a long pull, the next is read for it. That page answers only the same
 * question of an unchanged feed, so it is always what a fresh read would give.
 */
export function pageReader(db: Db) {
  const held = new Map<string, Promise<Page | undefined>>();

  function take(question: string) {
    const page = held.get(question);
    held.delete(question);
    return page;
  }

  return {
    async read(userId: string, since: Cursor | undefined, latest: Cursor): Promise<Page> {
      return (
        (since && (await take(questionOf(userId, since, latest)))) ?? readPage(db, userId, since, latest)
      );
    },

    readAhead(userId: string, since: Cursor, latest: Cursor): void {
      if (held.size === MOST_PAGES_HELD) return;
      const question = questionOf(userId, since, latest);
      // A read that fails is made again when the phone asks, and reported then.
      held.set(
        question,
        readPage(db, userId, since, latest).catch(() => undefined),
      );
      setTimeout(() => void take(question), HELD_FOR_MS).unref();
    },
  };
}
