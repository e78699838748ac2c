import { compressedSize, jpegQuality } from './photoSize';

/** The browser's own scaler: expo-image-manipulator resamples in JavaScript here, and freezes the page for seconds. */
export async function compressPhoto(uri: string): Promise<string> {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  URL.revokeObjectURL(uri);
  const { width, height } = compressedSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality }));
}
