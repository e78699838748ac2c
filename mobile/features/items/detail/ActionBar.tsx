import type { Item } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { useItemChanges } from '../actions/useItemChanges';
import { useLoneItemActions } from '../actions/useLoneItemActions';
import { useIsIndependent } from '../useIsIndependent';

/** The next steps that fit the item's status. The rest are in its menu. */
export function ActionBar({ item }: { item: Item }) {
  const changes = useItemChanges([item]);
  const alone = useLoneItemActions();
  const isIndependent = useIsIndependent();
  const isOffBooth = item.status === 'offBooth';
  const canRestore = item.status === 'removed' && isIndependent(item);
  return (
    <Columns>
      {isInStock(item) && (
        <Button
          label={isOffBooth ? 'Mark available' : 'Mark off booth'}
          variant="outline"
          onPress={() => changes.mark(isOffBooth ? 'available' : 'offBooth')}
        />
      )}
      {alone.canSell(item) && (
        <Button label="Record sale" variant="accent" onPress={() => alone.sell(item)} />
      )}
      {canRestore && <Button label="Restore" icon="arrow-undo-outline" onPress={changes.restore} />}
      {!isInStock(item) && !canRestore && (
        <Button
          label="Add another like it"
          icon="copy-outline"
          variant="outline"
          onPress={() => alone.duplicate(item)}
        />
      )}
    </Columns>
  );
}
