import { chunksOf } from '../db/chunks';
import type { Db } from '../db/tables';
import { photoSizes, type PhotoStore } from '../photos/photoStore';

const PHOTOS_AT_A_TIME = 8;

export interface PhotoCount {
  copied: number;
  /** Listed but without a file: deleted, or still uploading, while the backup was being made. */
  missing: number;
}

export type OnProgress = (done: number, total: number) => void;

/** Copies every photo that `db` lists. A photo never changes, so this needs no snapshot. */
export async function copyPhotos(db: Db, from: PhotoStore, to: PhotoStore, onProgress?: OnProgress) {
  const photos = await db.selectFrom('photos').select('id').execute();
  const count: PhotoCount = { copied: 0, missing: 0 };

  async function copy({ id }: { id: string }) {
    for (const size of photoSizes) {
      const jpeg = await from.get(id, size);
      if (!jpeg) return void (count.missing += 1);
      await to.put(id, size, jpeg);
    }
    count.copied += 1;
  }

  for (const group of chunksOf(photos, PHOTOS_AT_A_TIME)) {
    await Promise.all(group.map(copy));
    onProgress?.(count.copied + count.missing, photos.length);
  }
  return count;
}
