import type { LimitFunction } from 'p-limit';
import sharp from 'sharp';
import { RequestRefused } from '../errors';
import { PHOTO_PIXELS, photoTooLarge } from './photoLimits';
import type { PhotoSize } from './photoStore';

const FULL_EDGE = 1600;
const THUMB_EDGE = 480;

/** The app never sends more. A larger picture can take 400 MB to decode, so it waits for its turn. */
const ORDINARY_PIXELS = FULL_EDGE ** 2;

// Each picture is decoded once, so a cache would only hold on to its memory.
sharp.cache(false);

/** JPEG, PNG and WebP. Checked first, so that no other decoder ever sees what a user sent. */
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function refuseAsUnreadable(): never {
  throw new RequestRefused(
    415,
    'not_a_photo',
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
export async function cleanPhoto(file: Buffer, inTurn: LimitFunction): Promise<Record<PhotoSize, Buffer>> {
  if (!SIGNATURES.test(file.toString('hex', 0, 12))) refuseAsUnreadable();
  const { width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > PHOTO_PIXELS) throw photoTooLarge();

  const shrink = () => jpegWithin(FULL_EDGE, file).catch(refuseAsUnreadable);
  const full = await (width * height > ORDINARY_PIXELS ? inTurn(shrink) : shrink());
  return { full, thumb: await jpegWithin(THUMB_EDGE, full) };
}
