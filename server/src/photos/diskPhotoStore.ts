import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { photoFileName, photoSizes, type PhotoStore } from './photoStore';

export function diskPhotoStore(folder: string): PhotoStore {
  return {
    async put(photoId, size, jpeg) {
      const path = join(folder, photoFileName(photoId, size));
      const draft = `${path}.${randomUUID()}.part`;
      const madeFolder = await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(draft, jpeg, { flush: true });
        await rename(draft, path);
      } finally {
        await rm(draft, { force: true });
      }
      await flushFolder(dirname(path));
      if (madeFolder) await flushFolder(folder);
    },
    get: (photoId, size) =>
      readFile(join(folder, photoFileName(photoId, size))).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async remove(photoId) {
      for (const size of photoSizes) await rm(join(folder, photoFileName(photoId, size)), { force: true });
    },
  };
}

/** A new name survives a power cut only once its folder is flushed. Windows has no such call. */
async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}
