import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Looked up on every use and never stored, because iOS moves these folders when the app updates.
const waitingFolder = () => new Directory(Paths.document, 'photos');
const uploadedFolder = () => new Directory(Paths.cache, 'photos');
const photoIn = (folder: Directory, id: string) => new File(folder, `${id}.jpg`);

async function moveInto(folder: Directory, id: string, file: File) {
  folder.create({ idempotent: true, intermediates: true });
  await file.move(photoIn(folder, id), { overwrite: true });
}

export function localPhotoUri(id: string): string | undefined {
  return [waitingFolder(), uploadedFolder()].map((folder) => photoIn(folder, id)).find((file) => file.exists)
    ?.uri;
}

/** Photos taken on this phone. They wait where the system never purges, until the server has them. */
export const photoFiles = {
  keep: (id: string, uri: string): Promise<void> => moveInto(waitingFolder(), id, new File(uri)),

  async uploadPart(id: string): Promise<Blob | null> {
    const file = photoIn(waitingFolder(), id);
    return file.exists ? file : null;
  },

  async waitingIds(): Promise<string[]> {
    const folder = waitingFolder();
    return folder.exists ? folder.list().map(({ name }) => name.replace(/\.jpg$/, '')) : [];
  },

  /** Once uploaded, a photo moves to the cache, where it still shows offline. */
  async release(id: string): Promise<void> {
    const file = photoIn(waitingFolder(), id);
    if (file.exists) await moveInto(uploadedFolder(), id, file);
  },

  async discard(id: string): Promise<void> {
    const file = photoIn(waitingFolder(), id);
    if (file.exists) file.delete();
  },

  async clear(): Promise<void> {
    for (const folder of [waitingFolder(), uploadedFolder()]) if (folder.exists) folder.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
