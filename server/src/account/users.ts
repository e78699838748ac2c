import { randomUUID } from 'node:crypto';
import { newProfile, type Profile } from '@booth/core/records';
import type { Db } from '../db/tables';
import { editFeed } from '../ledger/editFeeds';
import { createFeed } from '../ledger/lockFeeds';
import { readProfile } from '../ledger/read';

/** `email` must already be trimmed and in lower case. */
export async function findOrCreateUser(tx: Db, email: string, now: Date): Promise<Profile> {
  const at = now.toISOString();
  const created = await tx
    .insertInto('users')
    .values({ id: randomUUID(), email, created_at: at })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (created) {
    await createFeed(tx, created.id);
    await editFeed(tx, created.id, (feed) =>
      feed.put({ kind: 'profiles', row: newProfile(created.id, email, at) }),
    );
  }
  const { id } = await tx
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return readProfile(tx, id);
}

export const hasAccounts = async (db: Db) =>
  (await db.selectFrom('users').select('id').limit(1).execute()).length > 0;
