import { useRef, useState } from 'react';
import { useHttp } from '@/hooks/useHttp';
import { newId } from '@/lib/device/newId';
import type { Reply } from '@/services/http';
import type { MallRequest } from '@/services/mall';

/**
 * Makes each change once. A tap while one is on its way is ignored, and resolves to undefined. The same change
 * sent again after a failure keeps its idempotency key, in case only the reply was lost.
 */
export function useMallSend() {
  const http = useHttp();
  const [isBusy, setIsBusy] = useState(false);
  const isSending = useRef(false);
  const unconfirmed = useRef<{ request: string; key: string }>(undefined);

  async function send<Data>({ method, path, body }: MallRequest<Data>): Promise<Reply<Data> | undefined> {
    if (isSending.current) return undefined;
    const request = JSON.stringify([method, path, body]);
    if (unconfirmed.current?.request !== request) unconfirmed.current = { request, key: newId() };

    isSending.current = true;
    setIsBusy(true);
    const reply = await http<Data>(method, path, { body, key: unconfirmed.current.key });
    isSending.current = false;
    setIsBusy(false);
    if (reply.ok || (reply.kind === 'refused' && reply.status < 500)) unconfirmed.current = undefined;
    return reply;
  }

  return { send, isBusy };
}
