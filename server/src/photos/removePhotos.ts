import type { Context } from '../context';
import { chunksOf } from '../db/chunks';

const AT_ONCE = 32;

export async function removePhotos({ photos, write }: Context, ids: string[]): Promise<void> {
  for (const group of chunksOf(ids, AT_ONCE)) {
    await Promise.all(group.map((id) => photos.remove(id)));
    await write((tx) => tx.deleteFrom('photos').where('id', 'in', group).execute());
  }
}

/** Call it once the account's deletion has been committed. If it is cut short, the sweep finishes it. */
export async function removePhotosOf(context: Context, userId: string): Promise<void> {
  const owned = await context.db.selectFrom('photos').select('id').where('owner_id', '=', userId).execute();
  await removePhotos(
    context,
    owned.map(({ id }) => id),
  );
}
