import { limits } from '../limits';
import { photoUrlsOf } from '../photos';
import type { Item } from '../records';
import type { CommandOf } from '../schemas/commands';
import { ownBooth } from './booths';
import type { Run } from './run';

/** The first becomes the cover. */
export function withPhotos(run: Run, item: Item, photoUrls: readonly string[]): Item {
  const [photoUrl = null, ...morePhotoUrls] = new Set(photoUrls);
  if (morePhotoUrls.length >= limits.photosPerItem) {
    run.refuse(
      'over_limit',
      `An item can have up to ${limits.photosPerItem} photos. Remove one first.`,
      'photoUrl',
    );
  }
  return { ...item, photoUrl, morePhotoUrls };
}

/** One of the item's own photos moves to the front; any other takes the cover's place. */
export function withCover(run: Run, item: Item, cover: string | null): Item {
  if (cover === null) return withPhotos(run, item, item.morePhotoUrls);
  const others = item.morePhotoUrls.includes(cover) ? photoUrlsOf(item) : item.morePhotoUrls;
  return withPhotos(run, item, [cover, ...others]);
}

function changePhotos(run: Run, itemId: string, change: (photoUrls: string[]) => string[]): void {
  const item = run.existing('items', itemId);
  ownBooth(run, item.boothId);
  run.put('items', withPhotos(run, item, change(photoUrlsOf(item))));
}

export function addPhoto(run: Run, { id, photoUrl }: CommandOf<'item.addPhoto'>): void {
  changePhotos(run, id, (photoUrls) => [...photoUrls, photoUrl]);
}

export function removePhoto(run: Run, { id, photoUrl }: CommandOf<'item.removePhoto'>): void {
  changePhotos(run, id, (photoUrls) => photoUrls.filter((other) => other !== photoUrl));
}
