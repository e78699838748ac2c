/** Stands in for expo-image-manipulator, which also turns a photo upright on loading and saves no tags. */
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { File, Paths } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' } as const;

export const ImageManipulator = {
  manipulate(uri: string) {
    const picture = sharp(fileURLToPath(uri)).autoOrient();
    const context = {
      release() {},
      resize(size: { width: number; height: number }) {
        picture.resize({ ...size, fit: 'fill' });
        return context;
      },
      async renderAsync() {
        const rendered = picture.clone();
        const { width, height } = (await rendered.clone().raw().toBuffer({ resolveWithObject: true })).info;
        async function saveAsync({ format }: { format: 'jpeg' }) {
          const file = new File(Paths.cache, randomUUID());
          await rendered.toFormat(format).toFile(fileURLToPath(file.uri));
          return { uri: file.uri, width, height };
        }
        return { width, height, saveAsync, release() {} };
      },
    };
    return context;
  },
};
