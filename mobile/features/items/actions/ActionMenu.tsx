import { priceBeforeMarkdown } from '@booth/core/inventory/markdown';
import { itemCount } from '@booth/core/inventory/words';
import type { Item } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { useNavigation } from '@react-navigation/native';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Stack } from '@/components/Stack';
import { useBoothScope } from '@/hooks/useBoothScope';
import { ItemLine } from '../ItemLine';
import { statusLooks } from '../StatusPill';
import { useIsIndependent } from '../useIsIndependent';
import type { ItemChanges } from './useItemChanges';
import { useLoneItemActions } from './useLoneItemActions';

export type FollowUp = 'move' | 'tag' | 'remove' | 'stock';

export interface ActionSheetProps {
  items: readonly Item[];
  changes: ItemChanges;
  onClose: () => void;
}

interface ActionMenuProps extends ActionSheetProps {
  onFollowUp: (followUp: FollowUp) => void;
  onDone?: () => void;
  onDeleted?: () => void;
}

/** Offers an action only if it applies to at least one of the items. */
export function ActionMenu({ items, changes, onClose, onFollowUp, onDone, onDeleted }: ActionMenuProps) {
  const navigation = useNavigation();
  const { open } = useBoothScope();
  const isIndependent = useIsIndependent();
  const alone = useLoneItemActions();

  const lone = items.length === 1 ? items[0] : undefined;
  const inStock = items.filter(isInStock);
  const restorable = items.some((item) => item.status === 'removed' && isIndependent(item));
  const movable = inStock.some(
    (item) => isIndependent(item) && open.some(({ id, mallId }) => mallId === null && id !== item.boothId),
  );

  const closing = (action: () => unknown) => () => {
    onClose();
    action();
  };
  const opening = (screen: 'Markdown' | 'PrintTags') =>
    closing(() => {
      onDone?.();
      navigation.navigate(screen, { itemIds: items.map(({ id }) => id) });
    });

  return (
    <Sheet title={lone ? 'Item actions' : itemCount(items.length)} onClose={onClose}>
      {lone && <ItemLine item={lone} />}
      <Divider />
      <Stack gap="xs">
        {lone && alone.canSell(lone) && (
          <Row
            title="Record sale"
            icon="cash-outline"
            tone="accent"
            onPress={closing(() => alone.sell(lone))}
          />
        )}
        {lone && <Row title="Edit" icon="create-outline" onPress={closing(() => alone.edit(lone))} />}
        {restorable && (
          <Row title="Restore" icon="arrow-undo-outline" tone="green" onPress={closing(changes.restore)} />
        )}
        {items.some(({ status }) => status === 'offBooth') && (
          <Row
            {...statusLooks.available}
            title="Mark available"
            onPress={closing(() => changes.mark('available'))}
          />
        )}
        {items.some(({ status }) => status === 'available') && (
          <Row
            {...statusLooks.offBooth}
            title="Mark off booth"
            onPress={closing(() => changes.mark('offBooth'))}
          />
        )}
        {inStock.some(({ priceCents }) => priceCents > 0) && (
          <>
            <Row title="Mark down" icon="trending-down" tone="accent" onPress={opening('Markdown')} />
            <Row title="Print tags" icon="barcode-outline" tone="blue" onPress={opening('PrintTags')} />
          </>
        )}
        {inStock.some(priceBeforeMarkdown) && (
          <Row
            title="Back to full price"
            icon="trending-up"
            tone="green"
            onPress={closing(changes.endMarkdown)}
          />
        )}
        {movable && (
          <Row title="Move to another booth" icon="swap-horizontal" onPress={() => onFollowUp('move')} />
        )}
        {!lone && (
          <Row title="Add a tag" icon="pricetag-outline" tone="purple" onPress={() => onFollowUp('tag')} />
        )}
        {lone && lone.status !== 'removed' && (
          <Row title="Add stock" icon="layers-outline" tone="green" onPress={() => onFollowUp('stock')} />
        )}
        {lone && (
          <Row
            title="Duplicate"
            icon="copy-outline"
            tone="purple"
            onPress={closing(() => alone.duplicate(lone))}
          />
        )}
        {inStock.length > 0 && (
          <Row
            title="Remove"
            icon="archive-outline"
            tone="red"
            onPress={lone ? closing(() => changes.remove(null)) : () => onFollowUp('remove')}
          />
        )}
        {lone && restorable && lone.unitsSold === 0 && (
          <Row
            title="Delete for good"
            icon="trash-outline"
            tone="red"
            onPress={closing(() => alone.deleteForGood(lone, onDeleted))}
          />
        )}
      </Stack>
    </Sheet>
  );
}
