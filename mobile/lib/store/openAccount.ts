import { SyncEngine, type SyncSnapshot } from '@/lib/sync/engine';
import { scheduleSync, type Schedule } from '@/lib/sync/schedule';
import type { Storage } from '@/lib/sync/storage';
import { createHttp, type Http } from '@/services/http';
import { folderOf } from './accountFolder';
import type { Device } from './device';
import type { Account } from './sessionSlice';

/** The running parts of the account that is signed in. */
export interface OpenAccount {
  account: Account;
  storage: Storage;
  http: Http;
  engine: SyncEngine;
  schedule: Schedule;
  /** Resolves after the first attempt. */
  startSyncing(): Promise<unknown>;
  close(): void;
}

export async function openAccount(
  device: Device,
  account: Account,
  token: string,
  onChange: (snapshot: SyncSnapshot) => void,
): Promise<OpenAccount> {
  let isOpen = true;
  let subscriptions: (() => void)[] = [];
  const folder = folderOf(device.storage, account.email);
  // A pull still under way at sign-out must not put the account's rows back on the phone.
  const storage: Storage = {
    ...folder,
    write: (pairs) => (isOpen ? folder.write(pairs) : Promise.reject(new Error('The account is closed'))),
  };
  const http = createHttp({ baseUrl: device.serverUrl, fetch: device.fetch, token });
  const engine = await SyncEngine.open({
    ...device,
    userId: account.id,
    storage,
    http,
    onChange: (snapshot) => isOpen && onChange(snapshot),
    recordError: (error) => isOpen && device.recordError(error),
  });
  const schedule = scheduleSync(engine);

  return {
    account,
    storage,
    http,
    engine,
    schedule,
    startSyncing() {
      subscriptions = [
        device.onReconnect(() => void schedule.syncNow()),
        device.onForeground(schedule.resume),
        device.onBackground(schedule.pause),
      ];
      return schedule.syncNow();
    },
    close() {
      isOpen = false;
      schedule.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
