import type { Item } from '@booth/core/records';
import { useState } from 'react';
import { ActionMenu, type FollowUp } from './ActionMenu';
import { AddStockSheet } from './AddStockSheet';
import { AddTagSheet } from './AddTagSheet';
import { MoveSheet } from './MoveSheet';
import { RemoveSheet } from './RemoveSheet';
import { useItemChanges } from './useItemChanges';

interface ItemActionsProps {
  items: readonly Item[];
  onClose: () => void;
  /** An action was carried out, or handed to a screen of its own. */
  onDone?: () => void;
  onDeleted?: () => void;
}

/** The sheet of actions for one item or a selection, and the sheets that some of them lead to. */
export default function ItemActions({ items, onClose, onDone, onDeleted }: ItemActionsProps) {
  const [followUp, setFollowUp] = useState<FollowUp | null>(null);
  const changes = useItemChanges(items, onDone);
  const sheet = { items, changes, onClose };

  if (followUp === 'move') return <MoveSheet {...sheet} />;
  if (followUp === 'tag') return <AddTagSheet {...sheet} />;
  if (followUp === 'remove') return <RemoveSheet {...sheet} />;
  if (followUp === 'stock' && items[0]) return <AddStockSheet item={items[0]} onClose={onClose} />;
  return <ActionMenu {...sheet} onFollowUp={setFollowUp} onDone={onDone} onDeleted={onDeleted} />;
}
