import { useEffect, useEffectEvent, useState } from 'react';
import { useHttp } from '@/hooks/useHttp';
import { useAppSelector } from '@/hooks/useStore';
import { pushChannel } from '@/lib/device/pushChannel';
import { isPassing } from '@/services/http';
import { sendPushToken } from '@/services/pushToken';

/** Asks for permission, then offers the device's token to the server after each sync until it has it. */
export function usePushToken(): void {
  const http = useHttp();
  const [unsent, setUnsent] = useState<{ token: string | null }>();
  const retryAt = useAppSelector(({ sync }) => unsent && sync.syncedAt);

  useEffect(() => {
    void pushChannel.register().then((token) => setUnsent({ token }));
  }, []);

  const send = useEffectEvent(() => {
    if (!unsent || pushChannel.platform === 'web') return;
    void sendPushToken(http, unsent.token, pushChannel.platform).then((reply) => {
      if (reply.ok || !isPassing(reply)) setUnsent(undefined);
    });
  });
  useEffect(() => send(), [retryAt]);
}
