import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import type { Desk } from './desk';

export interface DeskSheetProps {
  desk: Desk;
  onClose: () => void;
}

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: { problem?: string; isBusy: boolean; submit: () => void };
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ submitLabel, form, ...sheet }: FormSheetProps) {
  const footer = (
    <>
      {form.problem && <Notice tone="red" message={form.problem} />}
      <Button label={submitLabel} busy={form.isBusy} onPress={form.submit} />
    </>
  );
  return <Sheet {...sheet} footer={footer} />;
}
