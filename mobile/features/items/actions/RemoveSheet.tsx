import { nameItems } from '@booth/core/inventory/words';
import type { RemovalReason } from '@booth/core/records';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { ActionSheetProps } from './ActionMenu';
import { RemovalReasonChips } from './RemovalReasonChips';

export function RemoveSheet({ items, changes, onClose }: ActionSheetProps) {
  const [reason, setReason] = useState<RemovalReason | null>(null);

  function remove() {
    onClose();
    void changes.remove(reason);
  }

  return (
    <Sheet
      title={`Remove ${nameItems(items)}`}
      onClose={onClose}
      footer={<Button label="Remove" variant="danger" onPress={remove} />}
    >
      <RemovalReasonChips value={reason} onChange={setReason} />
    </Sheet>
  );
}
