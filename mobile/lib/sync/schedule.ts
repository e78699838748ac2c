import type { Link, SyncEngine } from './engine';

const pollMs = 10_000;
const afterSaveMs = 400;
const firstRetryMs = 2_000;
const longestRetryMs = 60_000;

export interface Schedule {
  /** Syncs at once, and goes on doing so from time to time. */
  syncNow(): Promise<Link>;
  /** After a save: once the next screen has drawn, so that the reply does not compete with it. */
  syncSoon(): void;
  /** For while the app is in the background. */
  pause(): void;
  resume(): void;
  stop(): void;
}

/** Polls while all is well, and backs off while it is not. */
export function scheduleSync(engine: SyncEngine): Schedule {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = firstRetryMs;
  let state: 'running' | 'paused' | 'stopped' = 'running';
  const isStopped = () => state === 'stopped';

  async function syncNow(): Promise<Link> {
    if (isStopped()) return 'signedOut';
    const link = await engine.sync();
    if (!isStopped()) void engine.uploadPhotos();

    clearTimeout(timer);
    if (state === 'running') timer = setTimeout(syncNow, link === 'online' ? pollMs : retryMs);
    retryMs = link === 'online' ? firstRetryMs : Math.min(retryMs * 2, longestRetryMs);
    return link;
  }

  function become(next: typeof state): void {
    if (state !== 'stopped') state = next;
    clearTimeout(timer);
  }

  return {
    syncNow,
    syncSoon: () => void setTimeout(syncNow, afterSaveMs),
    pause: () => become('paused'),
    resume: () => {
      become('running');
      void syncNow();
    },
    stop: () => become('stopped'),
  };
}
