import { useState } from 'react';
import type { UndoResult } from '@booth/core/imports/wire';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/hooks/useConfirm';
import { useHttp } from '@/hooks/useHttp';
import { useSyncNow } from '@/hooks/useSync';
import { undoImport } from '@/services/imports';
import { useSendWaiting } from './useSendWaiting';
import { itemsAndSales } from './wording';

export interface Undoable {
  id: string;
  items: number;
  sales: number;
}

export function useUndoImport(onUndone: (result: UndoResult) => void) {
  const http = useHttp();
  const sync = useSyncNow();
  const confirm = useConfirm();
  const sendWaiting = useSendWaiting();
  const [undoingId, setUndoingId] = useState<string | null>(null);

  async function undo(imported: Undoable) {
    const isSure = await confirm({
      title: 'Undo this import?',
      message: `This deletes the ${itemsAndSales(imported)} it added. Anything sold or edited since is kept.`,
      confirmLabel: 'Yes, undo it',
      icon: 'arrow-undo',
      tone: 'red',
    });
    if (!isSure) return;
    setUndoingId(imported.id);
    const unsent = await sendWaiting();
    const reply = unsent ? ({ ok: false, message: unsent } as const) : await undoImport(http, imported.id);
    if (reply.ok) {
      await sync();
      onUndone(reply.data);
    } else showToast({ message: reply.message, tone: 'red' });
    setUndoingId(null);
  }

  return { undo, undoingId };
}
