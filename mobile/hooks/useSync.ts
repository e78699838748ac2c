import { useState } from 'react';
import { selectSyncStates, type SyncState } from '@/lib/store/waiting';
import { syncNow } from '@/lib/store/writes';
import type { Link } from '@/lib/sync/engine';
import { useAppDispatch, useAppSelector } from './useStore';

/** Undefined once the row has reached the server. */
export const useSyncState = (rowId: string): SyncState | undefined =>
  useAppSelector((state) => selectSyncStates(state).get(rowId));

/** The server's reason for refusing a change to this row. */
export const useRefusalOf = (rowId: string | undefined): string | undefined =>
  useAppSelector(({ sync }) => {
    const failed = sync.outbox.find(
      ({ command, delivery }) => command.id === rowId && delivery.state === 'failed',
    );
    return failed?.delivery.state === 'failed' ? failed.delivery.problem.message : undefined;
  });

/** Sends what is waiting and pulls what is new. It resolves to `online` when both went through. */
export function useSyncNow(): () => Promise<Link> {
  const dispatch = useAppDispatch();
  return () => dispatch(syncNow());
}

/** The pull-to-refresh props of a list. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const sync = useSyncNow();
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void sync().then(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}
