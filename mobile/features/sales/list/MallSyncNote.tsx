import { formatDay, localDay } from '@booth/core/localTime';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/hooks/useStore';

export function MallSyncNote() {
  const syncedAt = useAppSelector(({ sync }) => sync.syncedAt);
  if (!syncedAt) return null;
  const moment = new Date(syncedAt);
  const time = moment.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
  return (
    <Text variant="hint" color="muted">
      {`Last synced ${formatDay(localDay(moment))} at ${time}`}
    </Text>
  );
}
