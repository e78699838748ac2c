import { dayOf, type Instant } from '@booth/core/calendar';
import type { Db } from '../db/tables';
import { editFeed } from '../ledger/editFeeds';
import { readBooks } from '../ledger/read';

/**
 * Once a deleted account's own rows are gone, closes what remains of it at its malls. The malls keep
 * their sales, payouts and rent, and the items that those name, without the vendor's own notes.
 */
export async function leaveMalls(tx: Db, userId: string, at: Instant): Promise<void> {
  const { memberships, booths, items, workdays } = await readBooks(tx, userId, [
    'memberships',
    'booths',
    'items',
    'workdays',
  ]);
  await editFeed(tx, userId, (feed) => {
    for (const row of memberships)
      feed.put({ kind: 'memberships', row: { ...row, status: 'revoked', updatedAt: at } });
    for (const row of booths) feed.put({ kind: 'booths', row: { ...row, archived: true, updatedAt: at } });
    for (const row of items) {
      feed.put({
        kind: 'items',
        row: { ...row, costCents: null, source: null, photoUrl: null, morePhotoUrls: [], updatedAt: at },
      });
    }
    for (const row of workdays.filter(({ date }) => date > dayOf(at)))
      feed.put({ kind: 'workdays', row: { ...row, deletedAt: at } });
  });
}
