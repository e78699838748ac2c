import type { ImagePickerResult } from 'expo-image-picker';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { File, Paths } from './fileSystem';

/** A picture as a camera hands it over: with GPS tags, and on its side when `orientation` is 6. */
export async function cameraResult(width = 800, height = 600, orientation = 1): Promise<ImagePickerResult> {
  const { uri } = new File(Paths.cache, randomUUID());
  await sharp({ create: { width, height, channels: 3, background: 'goldenrod' } })
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1' } })
    .jpeg()
    .toFile(fileURLToPath(uri));
  return { canceled: false, assets: [{ uri, width, height }] };
}
