import { hash } from 'node:crypto';
import { photoUrlOf } from '@booth/core/photos';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { accountDeleted, RequestRefused, notFound } from '../errors';
import { claimPhoto } from '../ledger/photoClaims';
import { cleanPhoto } from './cleanPhoto';
import { ACCOUNT_PHOTO_BYTES, noRoomForPhotos } from './photoLimits';
import { photoSizes } from './photoStore';

/** A photo never changes once stored, so sending the same one again is harmless. Returns its `photoUrl`. */
export async function storePhoto(
  context: Context,
  userId: string,
  id: string,
  file: Buffer,
  inTurn = pLimit(1),
): Promise<string> {
  const jpegs = await cleanPhoto(file, inTurn);
  const photo = {
    id,
    owner_id: userId,
    bytes: jpegs.full.length + jpegs.thumb.length,
    digest: hash('sha256', file),
  };

  await context.write(async (tx) => {
    await lockAccount(tx, userId);
    if (!(await claimPhoto(tx, userId, id))) throw notFound('photo');
    const earlier = await findPhoto(tx, id);
    if (earlier && earlier.digest !== photo.digest) {
      throw new RequestRefused(
        422,
        'photo_differs',
        'A different photo was already sent under that id. Add it again.',
      );
    }
    if (earlier) return;
    if ((await bytesUsedBy(tx, userId)) + photo.bytes > ACCOUNT_PHOTO_BYTES) throw noRoomForPhotos();
    await tx.insertInto('photos').values(photo).execute();
  });
  await Promise.all(photoSizes.map((size) => context.photos.put(id, size, jpegs[size])));

  // The account may have been deleted while the files were being written.
  if (!(await findPhoto(context.db, id))) await context.photos.remove(id);
  return photoUrlOf(id);
}

/** Uploads sent together are counted against the account's limit one at a time. */
async function lockAccount(tx: Db, userId: string) {
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set({ deleted_at: null })
    .where('id', '=', userId)
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
  if (!numUpdatedRows) throw accountDeleted();
}

const findPhoto = (db: Db, id: string) =>
  db.selectFrom('photos').select('digest').where('id', '=', id).executeTakeFirst();

async function bytesUsedBy(tx: Db, userId: string): Promise<number> {
  const { used } = await tx
    .selectFrom('photos')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('used'))
    .where('owner_id', '=', userId)
    .executeTakeFirstOrThrow();
  return used ?? 0;
}
