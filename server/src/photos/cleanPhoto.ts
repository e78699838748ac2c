import sharp from 'sharp';
import { ApiError } from '../errors';
import { PHOTO_PIXELS, photoTooLarge } from './photoLimits';
import type { PhotoSize } from './photoStore';

const FULL_EDGE = 1600;
const THUMB_EDGE = 480;

/** JPEG, PNG and WebP. Checked first, so that no other decoder ever sees what a user sent. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function refuseAsUnreadable(): never {
  throw new ApiError(
    415,
    'notAPhoto',
    'That file could not be read as a photo. Use a JPEG, PNG or WebP.',
    'file',
  );
}

const jpegWithin = (edge: number, file: Buffer) =>
  sharp(file, { autoOrient: true, failOn: 'truncated' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();

/** Only the pixels survive: upright, in sRGB, and with no location or other metadata. */
export async function cleanPhoto(file: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (!SIGNATURES.test(file.toString('hex', 0, 12))) refuseAsUnreadable();
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > PHOTO_PIXELS) throw photoTooLarge();

  const full = await jpegWithin(FULL_EDGE, file).catch(refuseAsUnreadable);
  return { full, thumb: await jpegWithin(THUMB_EDGE, full) };
}
