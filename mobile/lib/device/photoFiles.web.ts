import { photoUrlOf } from '@booth/core/photos';
import { clear, del, get, keys, set } from 'idb-keyval';
import type { photoFiles as nativePhotoFiles } from './photoFiles';
import { seenPhotos, waitingPhotos } from './photoShelves.web';

export const photoFiles: typeof nativePhotoFiles = {
  async keep(id, uri) {
    await set(id, await (await fetch(uri)).blob(), waitingPhotos);
    URL.revokeObjectURL(uri);
  },

  uploadPart: async (id) => (await get<Blob>(id, waitingPhotos)) ?? null,

  waitingIds: () => keys<string>(waitingPhotos),

  async release(id) {
    const photo = await get<Blob>(id, waitingPhotos);
    if (photo) await set(photoUrlOf(id), photo, seenPhotos);
    await del(id, waitingPhotos);
  },

  discard: (id) => del(id, waitingPhotos),

  async clear() {
    await Promise.all([clear(waitingPhotos), clear(seenPhotos)]);
  },
};
