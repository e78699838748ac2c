import { endSessionsOfDeletedAccount } from '../auth/sessions';
import type { Db } from '../db/tables';
import { RequestRefused } from '../errors';
import { deleteImportsOf } from '../imports/tables';
import { lockFeeds } from '../ledger/lockFeeds';
import { readRows } from '../ledger/read';
import { leaveMalls } from '../malls/leaveMalls';
import { lockMall } from '../malls/mallRows';

async function lockMallsThenFeed(tx: Db, userId: string): Promise<void> {
  const mallIds = async () => (await readRows(tx, userId, 'memberships')).map(({ mallId }) => mallId).sort();
  const locked = await mallIds();
  for (const mallId of locked) await lockMall(tx, mallId);
  await lockFeeds(tx, [userId]);
  if ((await mallIds()).length > locked.length) {
    throw new RequestRefused(409, 'busy', 'This account has just joined a mall. Try again.');
  }
}

export async function deleteAccount(tx: Db, userId: string, now: Date): Promise<void> {
  const at = now.toISOString();
  await lockMallsThenFeed(tx, userId);
  await tx.updateTable('users').set({ email: null, deleted_at: at }).where('id', '=', userId).execute();
  await tx.updateTable('feeds').set({ closed: 1 }).where('id', '=', userId).execute();
  await endSessionsOfDeletedAccount(tx, userId);

  await tx.deleteFrom('records').where('owner_id', '=', userId).where('mall_id', 'is', null).execute();
  await tx.deleteFrom('photo_claims').where('owner_id', '=', userId).execute();
  await tx.deleteFrom('recovered_rows').where('owner_id', '=', userId).execute();
  await tx.deleteFrom('outcomes').where('user_id', '=', userId).execute();
  await deleteImportsOf(tx, userId);
  await leaveMalls(tx, userId, at);
}
