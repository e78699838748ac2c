import { useSyncNow } from '@/hooks/useSync';
import { unreachable } from '@/services/http';

/**
 * The server must have this phone's waiting changes before it compares a file with the books or packs them.
 * The returned function resolves to why they could not be sent, or to null.
 */
export function useSendWaiting(): () => Promise<string | null> {
  const sync = useSyncNow();
  return async () => {
    const link = await sync();
    if (link === 'online') return null;
    return link === 'offline'
      ? unreachable.message
      : 'Your waiting changes could not be sent first. Try again in a moment.';
  };
}
