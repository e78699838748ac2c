import type { Item } from '@booth/core/records';
import { isInStock } from '@booth/core/stock';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '@/components/Toast';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useConfirm } from '@/hooks/useConfirm';
import { useSave } from '@/hooks/useSave';

/** What can be done only to one item at a time. */
export function useLoneItemActions() {
  const navigation = useNavigation();
  const { open } = useBoothScope();
  const confirm = useConfirm();
  const save = useSave();

  async function deleteForGood({ id, title }: Item, onDeleted?: () => void) {
    const isSure = await confirm({
      title: `Delete “${title}” for good?`,
      message:
        'This is for an item entered by mistake. It leaves your reports too, and cannot be brought back.',
      confirmLabel: 'Delete',
      icon: 'trash-outline',
      tone: 'red',
    });
    if (!isSure) return;
    const result = await save({ type: 'item.delete', id });
    showToast(
      result.ok ? { message: `Deleted “${title}”` } : { tone: 'red', message: result.refusal.message },
    );
    if (result.ok) onDeleted?.();
  }

  return {
    canSell: (item: Item) =>
      isInStock(item) && open.some(({ id, mallId }) => id === item.boothId && mallId === null),
    sell: ({ id, boothId }: Item) => navigation.navigate('SaleForm', { itemId: id, boothId }),
    edit: ({ id }: Item) => navigation.navigate('ItemForm', { itemId: id }),
    duplicate: ({ id }: Item) => navigation.navigate('ItemForm', { copyOf: id }),
    deleteForGood,
  };
}
