import type { AppThunk } from '@/lib/store/store';
import { save } from '@/lib/store/writes';
import type { SaveResult } from '@/lib/sync/save';

/** One that the mall has since withdrawn is passed over. */
export const markRead = (ids: readonly string[]): AppThunk<Promise<SaveResult>> =>
  save(
    ids.map((id) => ({ type: 'notification.read', id })),
    { onRefusal: 'skip' },
  );
