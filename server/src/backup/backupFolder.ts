import { join } from 'node:path';
import { diskPhotoStore } from '../photos/diskPhotoStore';

export function backupAt(folder: string) {
  return {
    records: join(folder, 'records.sqlite'),
    photos: diskPhotoStore(join(folder, 'photos')),
    /** Written last, so a folder without it is a backup that did not finish. */
    receipt: join(folder, 'backup.json'),
  };
}
