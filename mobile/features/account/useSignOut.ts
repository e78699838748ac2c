import { useConfirm, type Question } from '@/hooks/useConfirm';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { signOut } from '@/lib/store/session';
import { selectWaitingCounts } from '@/lib/store/waiting';

function questionFor(unsent: number): Question {
  if (unsent === 0) {
    return {
      title: 'Sign out?',
      message: 'Your books leave this device, and come back when you sign in again.',
      confirmLabel: 'Sign out',
      icon: 'log-out-outline',
    };
  }
  return {
    title: unsent === 1 ? '1 change has not been sent' : `${unsent} changes have not been sent`,
    message:
      'Signing out now loses what is only on this device. To keep it, stay signed in until it has synced.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    tone: 'red',
  };
}

export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const { pending, failed } = selectWaitingCounts(store.getState());
    if (await confirm(questionFor(pending + failed))) await dispatch(signOut());
  };
}
