import { nameItems } from '@booth/core/inventory/words';
import { ActionSheet } from '@/components/ActionSheet';
import { useBoothLook } from '@/features/booths/useBoothLook';
import { useBoothScope } from '@/hooks/useBoothScope';
import type { ActionSheetProps } from './ActionMenu';

export function MoveSheet({ items, changes, onClose }: ActionSheetProps) {
  const lookOf = useBoothLook();
  const destinations = useBoothScope().open.filter(
    ({ id, mallId }) => mallId === null && items.some(({ boothId }) => boothId !== id),
  );
  return (
    <ActionSheet
      title={`Move ${nameItems(items)} to`}
      onClose={onClose}
      actions={destinations.map((booth) => ({ ...lookOf(booth), onPress: () => changes.move(booth) }))}
    />
  );
}
