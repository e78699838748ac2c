import { useEffect, useState } from 'react';
import type { ActiveTab } from './activeTab';

const lockName = 'booth-books';
const patienceMs = 1000;

/** Two tabs would each write their own cache and outbox over the other's, so a lock lets in one at a time. */
export function useActiveTab(): ActiveTab {
  const [state, setState] = useState<ActiveTab['state']>(isSecureContext ? 'asking' : 'insecure');
  const [stealing, setStealing] = useState(false);

  useEffect(() => {
    if (!isSecureContext) return;
    const queued = new AbortController();
    const timer = setTimeout(() => setState('elsewhere'), patienceMs);
    navigator.locks
      .request(lockName, stealing ? { steal: true } : { signal: queued.signal }, () => {
        clearTimeout(timer);
        setState('active');
        return new Promise(() => {});
      })
      // Another tab took over. Reloading stops this one's syncing and puts it in the queue.
      .catch(() => queued.signal.aborted || location.reload());
    return () => {
      clearTimeout(timer);
      queued.abort();
    };
  }, [stealing]);

  return state === 'elsewhere' ? { state, takeOver: () => setStealing(true) } : { state };
}
