import { useEffect, useState } from 'react';
import { useAppSelector } from '@/hooks/useStore';
import type { AppState } from '@/lib/store/store';

const loadMallNews = () => import('@/features/notifications/MallNews');

const selectHearsFromMall = ({ sync }: AppState) =>
  sync.syncedAt !== null && sync.books.list('memberships').some(({ status }) => status === 'active');

/** An independent vendor never loads the notification code, and is never asked for its permission. */
export function MallNewsGate() {
  const hearsFromMall = useAppSelector(selectHearsFromMall);
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof loadMallNews>>>();
  useEffect(() => {
    // If it fails to load, the bell still lists everything, and the next start tries again.
    if (hearsFromMall) loadMallNews().then(setLoaded, () => {});
  }, [hearsFromMall]);
  return hearsFromMall && loaded && <loaded.default />;
}
