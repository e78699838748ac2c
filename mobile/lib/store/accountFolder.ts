/** Each address has a folder of its own, so one account never sees or sends another's work. */
import { readJson, withinFolder, writeJson, type Storage } from '@/lib/sync/storage';
import type { Account } from './sessionSlice';

/** Raise this, with a migration, whenever anything in a folder is stored differently. */
export const storeFormat = 1;

const foldersPrefix = 'accounts/';
const currentKey = 'current-account';
const ownerKey = 'owner';

interface Owner {
  userId: string;
  format: number;
}

const folderName = (email: string) => `${foldersPrefix}${encodeURIComponent(email)}/`;

export const folderOf = (storage: Storage, email: string): Storage =>
  withinFolder(storage, folderName(email));

export async function holdsOtherAccounts(storage: Storage, email: string): Promise<boolean> {
  return (await storage.keys(foldersPrefix)).some((key) => !key.startsWith(folderName(email)));
}

export const readOwner = async (folder: Storage): Promise<Owner | undefined> =>
  (await readJson<Owner>(folder, [ownerKey]))[0];

export const writeOwner = (folder: Storage, userId: string): Promise<void> =>
  writeJson(folder, [[ownerKey, { userId, format: storeFormat } satisfies Owner]]);

export const readCurrentAccount = async (storage: Storage): Promise<Account | undefined> =>
  (await readJson<Account>(storage, [currentKey]))[0];

export const writeCurrentAccount = (storage: Storage, account: Account): Promise<void> =>
  writeJson(storage, [[currentKey, account]]);

export const forgetCurrentAccount = (storage: Storage): Promise<void> => storage.remove([currentKey]);
