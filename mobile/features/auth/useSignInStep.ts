import { useRef, useState } from 'react';
import type { Failure, Reply } from '@/services/http';

/** Runs one request at a time, and keeps how the last one failed so that it can be tried again. */
export function useSignInStep() {
  const [state, setState] = useState<{ busy: boolean; failure?: Failure; retry?: () => void }>({
    busy: false,
  });
  const running = useRef(false);

  async function run<Data>(request: () => Promise<Reply<Data>>, onSuccess: (data: Data) => unknown) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const reply = await request();
    if (reply.ok) await onSuccess(reply.data);
    running.current = false;
    setState(
      reply.ok ? { busy: false } : { busy: false, failure: reply, retry: () => void run(request, onSuccess) },
    );
  }

  return { ...state, run };
}
