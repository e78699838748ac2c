import { holdsOtherAccounts } from './accountFolder';
import type { AppThunk } from './store';

/**
 * Deletes the files that an earlier run of the app kept for a form that was never saved.
 * `earlierIds` were listed before any screen could add one.
 */
export const discardAbandonedPhotos =
  (earlierIds: string[]): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { open, device }) => {
    if (!open || earlierIds.length === 0 || (await holdsOtherAccounts(device.storage, open.account.email)))
      return;
    await open.engine.uploadPhotos();
    const { sync, kept } = getState();
    if (sync.link !== 'online' || sync.hasUnreadableChanges) return;

    const stillWanted = JSON.stringify([sync.photos, sync.outbox, kept]);
    for (const id of earlierIds) if (!stillWanted.includes(id)) await device.photoFiles.discard(id);
  };
