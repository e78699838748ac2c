import { onReconnect } from '@/lib/device/connection';
import { crashReports } from '@/lib/device/crashReports';
import { onBackground, onForeground } from '@/lib/device/lifecycle';
import { newId } from '@/lib/device/newId';
import { photoFiles } from '@/lib/device/photoFiles';
import { serverUrl } from '@/lib/device/serverUrl';
import { storage } from '@/lib/device/storage';
import { tokenStore } from '@/lib/device/tokenStore';
import { forgetTraces } from '@/lib/device/traces';
import { createAppStore, type AppStore } from './store';

/** The store, wired to this device. */
export const createPhoneStore = (): AppStore =>
  createAppStore({
    serverUrl,
    fetch: (url, init) => fetch(url, init),
    storage,
    tokenStore,
    photoFiles,
    forgetTraces,
    now: () => new Date(),
    newId,
    recordError: crashReports.record,
    onReconnect,
    onForeground,
    onBackground,
  });
