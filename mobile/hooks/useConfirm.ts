import { createContext, useContext } from 'react';
import type { IconName } from '@/components/Icon';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  /** `red` for something that cannot be undone. */
  tone?: 'primary' | 'red';
}

export const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(() =>
  Promise.reject(new Error('useConfirm needs a ConfirmProvider above it.')),
);

/** Returns a function that asks a question in a dialog, and resolves to whether the answer was yes. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
