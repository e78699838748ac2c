import type { Item } from '@booth/core/records';
import type { PhotoSource } from '@/lib/device/pickPhoto';
import { usePhotoTaking } from '../usePhotoTaking';
import { photosWith, type PhotoChanges } from './itemValues';
import type { ItemForm } from './useItemForm';

export type ItemPhotos = ReturnType<typeof useItemPhotos>;

/** The form's photos. It must not be saved while one is on its way, which `isBusy` tells. */
export function useItemPhotos(form: ItemForm, item: Item | undefined) {
  const { values, errors, isDirty, change: changeForm } = form;
  const { photo } = values;
  const change = (changed: Partial<PhotoChanges>) => changeForm({ photo: { ...photo, ...changed } });
  const { take, isBusy, notice } = usePhotoTaking((url) => change({ added: [...photo.added, url] }));

  async function add(source: PhotoSource) {
    // Android may end the app while the camera is open.
    if (isDirty) await changeForm({});
    await take(source);
  }

  return {
    urls: photosWith(item, photo),
    error: errors.photoUrl,
    isBusy,
    notice,
    add,
    makeCover: (url: string) => change({ cover: url }),
    drop: (url: string) => change({ dropped: [...photo.dropped, url] }),
  };
}
