import { whenIdle } from './device/idle';

/**
 * Does work ahead of need, one task at a time with the vendor's taps let in between. A task that fails is passed
 * over, since it is done again when it is needed. Returns the function that stops it.
 */
export function inIdleTurns(tasks: readonly (() => unknown)[]): () => void {
  let isStopped = false;
  async function runAll() {
    for (const task of tasks) {
      await new Promise<void>(whenIdle);
      if (isStopped) return;
      await Promise.resolve()
        .then(task)
        .catch(() => {});
    }
  }
  void runAll();
  return () => {
    isStopped = true;
  };
}
