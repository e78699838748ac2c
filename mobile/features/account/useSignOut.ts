import { useConfirm, type Question } from '@/hooks/useConfirm';
import { useAppDispatch, useAppStore } from '@/hooks/useStore';
import { holdsDrafts } from '@/lib/store/keptSlice';
import { signOut } from '@/lib/store/session';
import { selectWaitingCounts } from '@/lib/store/waiting';

const signOutAnyway = {
  confirmLabel: 'Sign out anyway',
  cancelLabel: 'Stay signed in',
  tone: 'red',
} as const;

function questionFor(unsent: number, hasDrafts: boolean): Question {
  if (unsent === 0 && hasDrafts) {
    return {
      title: 'You have unsaved work',
      message:
        'Signing out loses unfinished forms, statements and Quick add prices. Everything saved is safe.',
      ...signOutAnyway,
    };
  }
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
    ...signOutAnyway,
  };
}

export function useSignOut(): () => Promise<void> {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return async () => {
    const state = store.getState();
    const { pending, failed } = selectWaitingCounts(state);
    const unsent = pending + failed + Number(state.sync.hasUnreadableChanges);
    if (await confirm(questionFor(unsent, holdsDrafts(state.kept)))) await dispatch(signOut());
  };
}
