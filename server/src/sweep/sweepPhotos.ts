import { photoIdOf, photoUrlsOf } from '@booth/core/photos';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../context';
import { chunksOf } from '../db/chunks';
import { readRows } from '../ledger/read';
import { removePhotos, removePhotosOf } from '../photos/removePhotos';

/** A photo can arrive long before its item, whose save may be waiting on a phone for a correction. */
const GRACE_DAYS = 30;

/** Removes the photos that no item has named for a month, and any that a deleted account left behind. */
export async function sweepPhotos(context: Context, stopping?: AbortSignal): Promise<void> {
  const owners = await context.db
    .selectFrom((query) => query.selectFrom('photos').select('owner_id').distinct().as('owners'))
    // After a restore, an owner may have no account at all.
    .leftJoin('users', 'users.id', 'owners.owner_id')
    .select(['owner_id as id', 'deleted_at'])
    .execute();
  for (const { id, deleted_at } of owners) {
    if (stopping?.aborted) return;
    await (deleted_at ? removePhotosOf(context, id) : sweepAccount(context, id));
    // SQLite answers without yielding, so requests would otherwise wait for the whole sweep.
    await new Promise(setImmediate);
  }
}

async function sweepAccount(context: Context, ownerId: string) {
  const { db, write } = context;
  const now = context.now();
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'unnamed_since'])
    .where('owner_id', '=', ownerId)
    .execute();
  const named = new Set((await readRows(db, ownerId, 'items')).flatMap(photoUrlsOf).map(photoIdOf));
  const idsWhere = (isNamed: boolean, matches: (unnamedSince: string | null) => boolean) =>
    photos
      .filter(({ id, unnamed_since }) => named.has(id) === isNamed && matches(unnamed_since))
      .map(({ id }) => id);

  async function mark(ids: string[], unnamedSince: string | null) {
    for (const chunk of chunksOf(ids)) {
      await write((tx) =>
        tx.updateTable('photos').set({ unnamed_since: unnamedSince }).where('id', 'in', chunk).execute(),
      );
    }
  }
  const graceBegan = subDays(now, GRACE_DAYS).toISOString();
  await mark(
    idsWhere(true, (since) => since !== null),
    null,
  );
  await mark(
    idsWhere(false, (since) => since === null),
    now.toISOString(),
  );
  await removePhotos(
    context,
    idsWhere(false, (since) => since !== null && since < graceBegan),
  );
}
