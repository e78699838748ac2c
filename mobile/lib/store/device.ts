import type { PhotoFiles } from '@/lib/sync/photoQueue';
import type { Storage } from '@/lib/sync/storage';

type Subscribe = (listener: () => void) => () => void;

/** Everything the store needs from the phone. */
export interface Device {
  serverUrl: string;
  fetch: typeof fetch;
  storage: Storage;
  tokenStore: { read(): Promise<string | null>; write(token: string): Promise<void>; clear(): Promise<void> };
  photoFiles: PhotoFiles & { discard(id: string): Promise<void>; clear(): Promise<void> };
  forgetTraces(): Promise<void>;
  now(): Date;
  newId(): string;
  recordError(error: unknown): void;
  onReconnect: Subscribe;
  onForeground: Subscribe;
  onBackground: Subscribe;
}
