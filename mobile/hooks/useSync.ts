import { useState } from 'react';
import { selectSyncStates, type SyncState } from '@/lib/store/waiting';
import { syncNow } from '@/lib/store/writes';
import type { Link } from '@/lib/sync/engine';
import { hasFailed, type OutboxEntry } from '@/lib/sync/entry';
import { useAppDispatch, useAppSelector } from './useStore';

/** Undefined once the row has reached the server. */
export const useSyncState = (rowId: string): SyncState | undefined =>
  useAppSelector((state) => selectSyncStates(state).get(rowId));

/** The first change to this row that the server refused. */
export const useFailedEntry = (rowId: string | undefined): OutboxEntry | undefined =>
  useAppSelector(({ sync }) => sync.outbox.find((entry) => entry.command.id === rowId && hasFailed(entry)));

/** The server's reason for refusing a change to this row. */
export function useRefusalOf(rowId: string | undefined): string | undefined {
  const delivery = useFailedEntry(rowId)?.delivery;
  return delivery?.state === 'failed' ? delivery.problem.message : undefined;
}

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
