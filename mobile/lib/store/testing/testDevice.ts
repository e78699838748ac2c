import { randomUUID } from 'node:crypto';
import type { Disk } from '@/lib/sync/testing/disk';
import type { Deliver } from '@/lib/sync/testing/network';
import type { Device } from '../device';

export function testDevice(deliver: Deliver, disk: Disk) {
  let token: string | null = null;
  const backgroundListeners = new Set<() => void>();
  const never = () => () => {};

  const device = {
    isOnline: true,
    /** Sends every store on this device to the background, where it stops polling. */
    stopListeners: () => backgroundListeners.forEach((listener) => listener()),
    serverUrl: 'http://server.test',
    fetch: (url, init): Promise<Response> =>
      device.isOnline
        ? deliver(new Request(url, init))
        : Promise.reject(new TypeError('Network request failed')),
    storage: disk.mount(),
    tokenStore: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    photoFiles: {
      waitingIds: async () => [],
      uploadPart: async () => null,
      release: async () => {},
      discard: async () => {},
      clear: async () => {},
    },
    forgetTraces: async () => {},
    now: () => new Date('2026-03-15T18:00:00Z'),
    newId: randomUUID,
    recordError: () => {},
    onReconnect: never,
    onForeground: never,
    onBackground: (listener) => {
      backgroundListeners.add(listener);
      return () => void backgroundListeners.delete(listener);
    },
  } satisfies Device & Record<string, unknown>;
  return device as Omit<typeof device, 'isOnline'> & { isOnline: boolean };
}
