import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useHttp } from '@/hooks/useHttp';
import type { Reply } from '@/services/http';
import type { MallRequest } from '@/services/mall';

export interface MallView<Data> {
  /** The last answer to this request, which stays in view while it is fetched again. */
  data?: Data;
  problem?: string;
  reload: () => void;
}

/** Fetches when the request changes and when its screen comes back into view. Null fetches nothing. */
export function useMallView<Data>(request: MallRequest<Data> | null): MallView<Data> {
  const http = useHttp();
  const isFocused = useIsFocused();
  const [round, setRound] = useState(0);
  const [last, setLast] = useState<{ path: string; data?: Data; problem?: string }>();
  const path = request?.path;
  const fetchPath = useEffectEvent((wanted: string) => http<Data>('GET', wanted));

  useEffect(() => {
    if (path === undefined || !isFocused) return;
    let isWanted = true;
    const show = (reply: Reply<Data>) =>
      setLast((earlier) => {
        if (reply.ok) return { path, data: reply.data };
        // A dropped signal must not take away a form that is being filled in.
        const stillShown = earlier?.path === path && reply.kind !== 'refused' ? earlier.data : undefined;
        return { path, data: stillShown, problem: reply.message };
      });
    void fetchPath(path).then((reply) => isWanted && show(reply));
    return () => {
      isWanted = false;
    };
  }, [path, isFocused, round]);

  function reload() {
    setLast((earlier) => earlier && { ...earlier, problem: undefined });
    setRound((earlier) => earlier + 1);
  }

  return { ...(last?.path === path && last), reload };
}
