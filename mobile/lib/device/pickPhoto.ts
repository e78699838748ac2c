import { photoUrlOf } from '@booth/core/photos';
import * as ImagePicker from 'expo-image-picker';
import { compressPhoto } from './compressPhoto';
import { newPhotoId } from './newId';
import { photoFiles } from './photoFiles';

export type PhotoSource = 'camera' | 'library';

export type PickedPhoto =
  | { outcome: 'picked'; photoUrl: string }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' }
  | { outcome: 'failed'; message: string };

const failed: PickedPhoto = {
  outcome: 'failed',
  message: 'That photo could not be added. Try another, or free some space on this device.',
};

async function keep(result: ImagePicker.ImagePickerResult): Promise<PickedPhoto> {
  const uri = result.assets?.[0]?.uri;
  if (!uri) return { outcome: 'cancelled' };
  const id = newPhotoId();
  await photoFiles.keep(id, await compressPhoto(uri));
  return { outcome: 'picked', photoUrl: photoUrlOf(id) };
}

async function launch(source: PhotoSource): Promise<PickedPhoto> {
  // The system's library picker hands over only the chosen photo, and needs no permission.
  if (source === 'library') return keep(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' }));
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { outcome: 'denied' };
  return keep(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
}

/** Android may end the app while the camera is open, so store the form's draft before calling this. */
export const pickPhoto = (source: PhotoSource): Promise<PickedPhoto> => launch(source).catch(() => failed);

/** The photo that was being taken when Android ended the app. `cancelled` when there is none. */
export async function recoverPhoto(): Promise<PickedPhoto> {
  const result = await ImagePicker.getPendingResultAsync();
  if (!result) return { outcome: 'cancelled' };
  return 'canceled' in result ? keep(result).catch(() => failed) : failed;
}
