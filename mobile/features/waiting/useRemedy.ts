import { use } from 'react';
import { AskBoothContext } from '@/hooks/useAskBooth';
import { useBooks } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import { keepSaleWithoutItem, restoreSoldItem, sendFindToBooth } from '@/lib/store/writes';
import type { OutboxEntry } from '@/lib/sync/entry';
import { useRepair } from './useRepair';

interface Remedy {
  label: string;
  onPress: () => void;
  /** When not to take it. */
  caution?: string;
}

/** The likeliest way to keep a refused record, where that is neither editing it nor sending it again. */
export function useRemedy({ key, command, delivery }: OutboxEntry): Remedy | undefined {
  const books = useBooks();
  const { open } = useBoothScope();
  const askBooth = use(AskBoothContext);
  const repair = useRepair();

  async function chooseBooth() {
    const boothId = await askBooth({ title: 'Which booth does it go to?', booths: open });
    if (boothId) await repair(sendFindToBooth(key, boothId));
  }

  if (command.type === 'item.create' && !open.some(({ id }) => id === command.boothId))
    return { label: 'Put it in another booth', onPress: chooseBooth };

  const code = delivery.state === 'failed' && delivery.problem.code;
  const isItemGone = code === 'already_sold' || code === 'not_found';
  if (command.type !== 'sale.create' || !command.itemId || !isItemGone) return undefined;
  // Kept without its item, the sale would count that item's cost a second time, beside its removal.
  if (books.row('items', command.itemId)?.status === 'removed')
    return { label: 'Restore the item and sell it', onPress: () => repair(restoreSoldItem(key)) };
  return {
    label: 'Keep as a sale without the item',
    onPress: () => repair(keepSaleWithoutItem(key)),
    caution: code === 'already_sold' ? 'Keep it only if no other device recorded this same sale.' : undefined,
  };
}
