import { useCallback, useEffect, useState } from 'react';
import { onReconnect } from './connection';

const firstWaitMs = 4_000;

/**
 * After `onFailure`, `attempt` goes up when the connection returns or after a wait that doubles. An item reaches
 * other devices before its photo does, so a photo that is missing now may be there in a moment.
 */
export function useRetries(url: string) {
  const [attempt, setAttempt] = useState(0);
  const [failure, setFailure] = useState<{ url: string; waitMs: number }>();

  useEffect(() => {
    if (failure?.url !== url) return;
    const retry = () => setAttempt((last) => last + 1);
    const timer = setTimeout(retry, failure.waitMs);
    const stopListening = onReconnect(retry);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [failure, url]);

  const onFailure = useCallback(
    () => setFailure((last) => ({ url, waitMs: last?.url === url ? 2 * last.waitMs : firstWaitMs })),
    [url],
  );
  return { attempt, onFailure };
}
