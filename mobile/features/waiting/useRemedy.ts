import { unitsLeft } from '@booth/core/stock';
import { use } from 'react';
import { AskBoothContext } from '@/hooks/useAskBooth';
import { useBooks } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import { keepSaleWithoutItem, restoreSoldItem, retryFailed, sendToBooth } from '@/lib/store/writes';
import type { OutboxEntry } from '@/lib/sync/entry';
import { useRepair } from './useRepair';

interface Remedy {
  label: string;
  onPress: () => void;
  advice?: string;
}

/** The likeliest way to keep a refused find or sale, short of editing it. */
export function useRemedy({ key, command, delivery }: OutboxEntry): Remedy | undefined {
  const books = useBooks();
  const { open } = useBoothScope();
  const askBooth = use(AskBoothContext);
  const repair = useRepair();

  async function chooseBooth() {
    const booths = open.filter(({ mallId }) => mallId === null || command.type === 'item.create');
    const boothId = await askBooth({ title: 'Which booth does it go to?', booths });
    if (boothId) await repair(sendToBooth(key, boothId));
  }

  if (command.type !== 'item.create' && command.type !== 'sale.create') return undefined;
  if (!open.some(({ id }) => id === command.boothId))
    return { label: 'Put it in another booth', onPress: chooseBooth };

  const code = delivery.state === 'failed' && delivery.problem.code;
  const sale = books.row('sales', command.id) ?? (command.type === 'sale.create' ? command : undefined);
  if (!sale?.itemId || (code !== 'already_sold' && code !== 'not_found')) return undefined;
  // In these two cases, keeping the sale without its item would count that item's cost twice.
  const item = books.row('items', sale.itemId);
  if (item?.status === 'removed')
    return { label: 'Restore the item and sell it', onPress: () => repair(restoreSoldItem(key)) };
  if (item && unitsLeft(item) >= (sale.quantity ?? 1))
    return {
      label: 'Sell it from stock',
      onPress: () => repair(retryFailed(key)),
      advice: 'There is enough in stock now.',
    };
  return {
    label: 'Keep as a sale without the item',
    onPress: () => repair(keepSaleWithoutItem(key)),
    advice: code === 'already_sold' ? 'Keep it only if no other device recorded this same sale.' : undefined,
  };
}
