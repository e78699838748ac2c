import { photoFileName, photoSizes, type PhotoStore } from '../photoStore';

/** For tests and the demo, which leave nothing on disk. */
export function memoryPhotoStore(): PhotoStore {
  const files = new Map<string, Buffer>();
  return {
    async put(photoId, size, jpeg) {
      files.set(photoFileName(photoId, size), jpeg);
    },
    async get(photoId, size) {
      return files.get(photoFileName(photoId, size)) ?? null;
    },
    async remove(photoId) {
      for (const size of photoSizes) files.delete(photoFileName(photoId, size));
    },
  };
}
