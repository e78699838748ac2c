import { useSyncExternalStore } from 'react';
import type { ActiveTab } from './activeTab';

const lockName = 'booth-books';
const patienceMs = 1000;

/** Two tabs would each write their own cache and outbox over the other's, so a lock lets in one at a time. */
function queueForBooks() {
  let tab: ActiveTab = { state: isSecureContext ? 'asking' : 'insecure' };
  const listeners = new Set<() => void>();
  const queued = new AbortController();

  function become(next: ActiveTab) {
    tab = next;
    for (const listener of listeners) listener();
  }

  function request(options: LockOptions) {
    navigator.locks
      .request(lockName, options, () => {
        become({ state: 'active' });
        return new Promise(() => {});
      })
      // Another tab took over. Reloading stops this one's syncing and puts it in the queue.
      .catch(() => options.signal?.aborted || location.reload());
  }

  function takeOver() {
    queued.abort();
    request({ steal: true });
  }

  if (isSecureContext) request({ signal: queued.signal });
  return {
    current: () => tab,
    subscribe(listener: () => void) {
      listeners.add(listener);
      const timer = setTimeout(
        () => tab.state === 'asking' && become({ state: 'elsewhere', takeOver }),
        patienceMs,
      );
      return () => {
        clearTimeout(timer);
        listeners.delete(listener);
      };
    },
  };
}

// Asked as the page starts, so that the browser's answer is in by the time the app has loaded.
const books = queueForBooks();

export const useActiveTab = (): ActiveTab => useSyncExternalStore(books.subscribe, books.current);
