export const photoSizes = ['full', 'thumb'] as const;
export type PhotoSize = (typeof photoSizes)[number];

/** Holds the JPEG files. Who owns a photo, and who may see it, is in the database. */
export interface PhotoStore {
  /** The file is durable, and whole, once this resolves. */
  put(photoId: string, size: PhotoSize, jpeg: Buffer): Promise<void>;
  get(photoId: string, size: PhotoSize): Promise<Buffer | null>;
  /** Removes every size. Removing a photo that is not there succeeds. */
  remove(photoId: string): Promise<void>;
}

export function photoFileName(photoId: string, size: PhotoSize): string {
  // The first two characters spread a busy server's files over 256 folders.
  return `${photoId.slice(0, 2)}/${photoId}.${size}.jpg`;
}
