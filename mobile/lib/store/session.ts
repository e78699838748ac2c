/** Opening, pausing and clearing an account on this phone. Only signing out or deleting it drops unsent work. */
import { removeAll } from '@/lib/sync/storage';
import type { Failure } from '@/services/http';
import { discardAbandonedPhotos } from './abandonedPhotos';
import * as folders from './accountFolder';
import { keptValuesLoaded, readKeptValues } from './keptSlice';
import { openAccount } from './openAccount';
import { sessionChanged, type Account, type Session } from './sessionSlice';
import type { AppThunk } from './store';
import { nothingSynced, syncChanged } from './syncSlice';

type Step = AppThunk<Promise<void>>;

const newerFormat = 'Your books were saved by a newer version of the app. Update the app to open them.';
const storageTrouble = 'This phone’s storage could not be used. Free some space, then open the app again.';

const close =
  (next: Session): AppThunk =>
  (dispatch, _getState, runtime) => {
    runtime.open?.close();
    runtime.open = undefined;
    dispatch(sessionChanged(next));
    dispatch(syncChanged(nothingSynced));
    dispatch(keptValuesLoaded({}));
  };

const pauseUntilSignIn =
  (email: string): Step =>
  async (dispatch, _getState, { device }) => {
    dispatch(close({ phase: 'signedOut', reason: 'expired', email }));
    await device.tokenStore.clear();
  };

const clearDevice =
  (email: string, reason?: 'accountDeleted'): Step =>
  async (dispatch, _getState, { device }) => {
    dispatch(close({ phase: 'opening' }));
    try {
      await device.tokenStore.clear();
      await removeAll(folders.folderOf(device.storage, email));
      await folders.forgetCurrentAccount(device.storage);
      if (!(await folders.holdsOtherAccounts(device.storage, email))) await device.photoFiles.clear();
      await device.forgetTraces();
    } finally {
      dispatch(sessionChanged({ phase: 'signedOut', reason }));
    }
  };

const enter =
  (account: Account, token: string): Step =>
  async (dispatch, _getState, runtime) => {
    const { device } = runtime;
    const folder = folders.folderOf(device.storage, account.email);
    const owner = await folders.readOwner(folder);
    if (owner && owner.format > folders.storeFormat) {
      return dispatch(close({ phase: 'cannotOpen', message: newerFormat }));
    }
    if (!owner) await folders.writeOwner(folder, account.id);

    runtime.open?.close();
    const [open, kept, photoIds] = await Promise.all([
      openAccount(device, account, token, (snapshot) => {
        if (snapshot.link === 'signedOut') void dispatch(pauseUntilSignIn(account.email));
        else if (snapshot.link === 'accountDeleted')
          void dispatch(clearDevice(account.email, 'accountDeleted'));
        else dispatch(syncChanged(snapshot));
      }),
      readKeptValues(folder),
      device.photoFiles.waitingIds(),
    ]);
    runtime.open = open;
    dispatch(keptValuesLoaded(kept));
    dispatch(syncChanged(open.engine.snapshot));
    if (owner && owner.userId !== account.id) {
      dispatch(sessionChanged({ phase: 'offeringReupload', account, token }));
      return;
    }
    dispatch(sessionChanged({ phase: 'signedIn', account, token }));
    void open
      .startSyncing()
      .then(() => dispatch(discardAbandonedPhotos(photoIds)))
      .catch(device.recordError);
  };

const orCannotOpen =
  (step: Step): Step =>
  (dispatch, _getState, { device }) =>
    dispatch(step).catch((error: unknown) => {
      device.recordError(error);
      dispatch(close({ phase: 'cannotOpen', message: storageTrouble }));
    });

/** Run once at start-up. */
export const resumeSession = (): Step =>
  orCannotOpen(async (dispatch, _getState, { device }) => {
    const [account, token] = await Promise.all([
      folders.readCurrentAccount(device.storage),
      device.tokenStore.read(),
    ]);
    if (account && token) return dispatch(enter(account, token));
    dispatch(
      close(
        account ? { phase: 'signedOut', reason: 'expired', email: account.email } : { phase: 'signedOut' },
      ),
    );
  });

export const signIn = ({ token, user }: { token: string; user: Account }): Step =>
  orCannotOpen(async (dispatch, _getState, { device }) => {
    const account = { id: user.id, email: user.email };
    // In this order, an interrupted sign-in can never pair one account's books with another's token.
    await device.tokenStore.clear();
    await folders.writeCurrentAccount(device.storage, account);
    await device.tokenStore.write(token);
    await dispatch(enter(account, token));
  });

/** Clears the device, unsent work included. It does not wait for the server to hear of it. */
export const signOut =
  (): Step =>
  async (dispatch, _getState, { open }) => {
    if (!open) return;
    void open.http('POST', '/auth/sign-out');
    await dispatch(clearDevice(open.account.email));
  };

export const deleteAccount =
  (): AppThunk<Promise<Failure | undefined>> =>
  async (dispatch, _getState, { open }) => {
    if (!open) return undefined;
    const reply = await open.http('DELETE', '/me', { timeoutMs: 60_000 });
    if (!reply.ok && reply.status !== 410) return reply;
    await dispatch(clearDevice(open.account.email, 'accountDeleted'));
    return undefined;
  };

/** Answers the `offeringReupload` phase. */
export const settleEarlierBooks =
  (choice: 'upload' | 'erase'): AppThunk<Promise<Failure | undefined>> =>
  async (dispatch, getState, { open }) => {
    const { session } = getState();
    if (!open || session.phase !== 'offeringReupload') return undefined;
    const failure = choice === 'upload' ? await open.engine.reupload() : undefined;
    if (failure) return failure;

    if (choice === 'erase') await removeAll(open.storage);
    await folders.writeOwner(open.storage, session.account.id);
    await dispatch(orCannotOpen(enter(session.account, session.token)));
    return undefined;
  };
