import { setTimeout as sleep } from 'node:timers/promises';

interface Repeating {
  everyMs: number;
  /** A long job should stop early once `stopping` is aborted. */
  job(stopping: AbortSignal): Promise<unknown>;
  onError(error: unknown): void;
}

/** Runs a job now and after every pause, never twice at once. The returned function waits for the last run. */
export function repeat({ everyMs, job, onError }: Repeating): () => Promise<void> {
  const control = new AbortController();
  const { signal } = control;
  async function loop() {
    while (!signal.aborted) {
      await job(signal).catch(onError);
      await sleep(everyMs, undefined, { signal }).catch(() => {});
    }
  }
  const running = loop();
  return () => {
    control.abort();
    return running;
  };
}
