import type { Day } from '@booth/core/calendar';
import { localDay } from '@booth/core/localTime';
import { useSyncExternalStore } from 'react';
import { onForeground } from '@/lib/device/lifecycle';

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 60_000);
  const unsubscribe = onForeground(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** The device's day, which rolls over while the app stays open. */
export const useToday = (): Day => useSyncExternalStore(watchClock, () => localDay(new Date()));
