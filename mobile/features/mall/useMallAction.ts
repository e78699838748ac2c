import { showToast } from '@/components/Toast';
import { useConfirm, type Question } from '@/hooks/useConfirm';
import type { MallRequest } from '@/services/mall';
import { useMallSend } from './useMallSend';

/** For a change with no form. With a question, it is made only after a yes. */
export function useMallAction(onDone: () => void) {
  const confirm = useConfirm();
  const { send } = useMallSend();
  return async (request: MallRequest, done: string, question?: Question) => {
    if (question && !(await confirm({ tone: 'red', ...question }))) return;
    const reply = await send(request);
    if (reply) showToast(reply.ok ? { message: done } : { tone: 'red', message: reply.message });
    if (reply?.ok) onDone();
  };
}
