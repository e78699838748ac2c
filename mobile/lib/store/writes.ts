import type { Command } from '@booth/core/schemas/commands';
import type { Link, SyncEngine } from '@/lib/sync/engine';
import type { SaveOptions, SaveResult } from '@/lib/sync/save';
import type { AppThunk } from './store';

const signedOut = { code: 'signedOut', message: 'Sign in again, then save.', index: 0 };

export const save =
  (commands: Command | readonly Command[], options?: SaveOptions): AppThunk<Promise<SaveResult>> =>
  async (_dispatch, _getState, { open }) => {
    if (!open) return { ok: false, refusal: signedOut };
    const result = await open.engine.save([commands].flat(), options);
    if (result.ok) open.schedule.syncSoon();
    return result;
  };

export const syncNow =
  (): AppThunk<Promise<Link>> =>
  async (_dispatch, getState, { open }) =>
    // Books that await a decision on re-uploading belong to another account, and must not sync into this one.
    open && getState().session.phase === 'signedIn' ? open.schedule.syncNow() : 'signedOut';

const repair =
  (work: (engine: SyncEngine) => Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { open }) => {
    if (open) await work(open.engine);
    void dispatch(syncNow());
  };

/** Each of these rejects if the phone cannot store the change. */
export const retryFailed = (key: string) => repair((engine) => engine.retry(key));
export const keepSaleWithoutItem = (key: string) => repair((engine) => engine.keepSaleWithoutItem(key));
export const restoreSoldItem = (key: string) => repair((engine) => engine.restoreSoldItem(key));
export const sendToBooth = (key: string, boothId: string) =>
  repair((engine) => engine.sendToBooth(key, boothId));
export const discardFailed = (key: string, sales: 'keep' | 'drop') =>
  repair((engine) => engine.discard(key, sales));
export const retryPhotos = () => repair((engine) => engine.retryPhotos());
