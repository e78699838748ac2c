import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import type { Desk } from './desk';

export interface DeskSheetProps {
  desk: Desk;
  onClose: () => void;
}

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: { problem?: string; isBusy: boolean; isDirty: boolean; submit: () => void };
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ submitLabel, form, onClose, ...sheet }: FormSheetProps) {
  const confirmDiscard = useConfirmDiscard();
  async function close() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      {form.problem && <Notice tone="red" message={form.problem} />}
      <Button label={submitLabel} busy={form.isBusy} onPress={form.submit} />
    </>
  );
  return <Sheet {...sheet} footer={footer} onClose={close} />;
}
