import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { compressedSize, jpegQuality } from './photoSize';

/** Always re-encodes, which turns HEIC into an upright JPEG and leaves GPS tags behind. Returns the new file's address. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Measured here, after any rotation: the picker's width and height may be zero, or swapped.
  const upright = await context.renderAsync();
  const resized = await context.resize(compressedSize(upright)).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: jpegQuality });
  for (const held of [context, upright, resized]) held.release();
  return saved.uri;
}
