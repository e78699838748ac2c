import { useState } from 'react';
import type { Failure, Reply } from '@/services/http';

function explain(failure: Failure): string {
  if (failure.code === 'unreachable') {
    return 'Tags need a connection. Your items are safe on this phone, so try again when you have a signal.';
  }
  return failure.status === 404
    ? 'Some of these items have not reached the server. Fix any marked Failed in Items, then try again.'
    : failure.message;
}

/** Asks the server for a PDF, and holds it until it has been printed or put away. */
export function usePdfRequest<Pdf>(ask: () => Promise<Reply<Pdf>>) {
  const [state, setState] = useState<{ isBusy?: boolean; pdf?: Pdf; problem?: string }>({});

  async function request() {
    setState({ isBusy: true });
    const reply = await ask();
    setState(reply.ok ? { pdf: reply.data } : { problem: explain(reply) });
  }

  return { ...state, request, putAway: () => setState({}) };
}
