import type { PairingReply } from '@booth/core/mall/wire';
import { useState } from 'react';
import { useSelectBooth } from '@/hooks/useBoothScope';
import { useHttp } from '@/hooks/useHttp';
import { useSyncNow } from '@/hooks/useSync';
import { newId } from '@/lib/device/newId';
import { isPassing, type Failure } from '@/services/http';
import { redeemCode } from '@/services/pairing';

export function usePairing() {
  const http = useHttp();
  const syncNow = useSyncNow();
  const selectBooth = useSelectBooth();
  // A code works once, so a retry after a lost reply must carry the same key to get the same answer.
  const [attempt, setAttempt] = useState(() => ({ code: '', key: newId() }));
  const [isConnecting, setIsConnecting] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  const [paired, setPaired] = useState<PairingReply>();

  function type(code: string) {
    setAttempt({ code, key: newId() });
    setFailure(undefined);
  }

  async function connect() {
    if (isConnecting) return;
    setIsConnecting(true);
    setFailure(undefined);
    const reply = await redeemCode(http, attempt.code, attempt.key);
    if (reply.ok) {
      const [first, second] = reply.data.booths;
      await Promise.all([syncNow(), selectBooth(first && !second ? first.id : null)]);
      setPaired(reply.data);
    } else {
      setFailure(reply);
    }
    setIsConnecting(false);
  }

  const isAboutCode = failure !== undefined && !isPassing(failure);
  return {
    code: attempt.code,
    codeError: isAboutCode ? failure.message : undefined,
    trouble: isAboutCode ? undefined : failure?.message,
    isConnecting,
    paired,
    type,
    connect,
  };
}
