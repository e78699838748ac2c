import { RequestRefused } from '../errors';

export const PHOTO_BYTES = 10 * 1024 ** 2;
export const PHOTO_PIXELS = 50_000_000;
export const ACCOUNT_PHOTO_BYTES = 10 * 1024 ** 3;

export const photoTooLarge = () =>
  new RequestRefused(
    413,
    'too_large',
    'A photo can be up to 10 MB and 50 megapixels. Choose a smaller one.',
    'file',
  );

export const noRoomForPhotos = () =>
  new RequestRefused(
    413,
    'over_limit',
    'An account holds up to 10 GB of photos. Remove some to make room.',
    'file',
  );
