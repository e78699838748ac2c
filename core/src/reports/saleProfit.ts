import type { Sale } from '../records';
import type { ItemCosts } from './rows';

type CostedSale = Pick<Sale, 'itemId' | 'quantity' | 'costCents'>;

/** The whole line's cost, or null when unknown. It reads the item's cost as it is now. */
export function saleCost(sale: CostedSale, itemsById: ItemCosts): number | null {
  if (sale.itemId === null) return sale.costCents;
  const unitCents = itemsById.get(sale.itemId)?.costCents ?? null;
  return unitCents === null ? null : unitCents * sale.quantity;
}

/** Price less fee less cost, or null when the cost is unknown. */
export function saleProfit(
  sale: CostedSale & Pick<Sale, 'priceCents' | 'feeCents'>,
  itemsById: ItemCosts,
): number | null {
  const costCents = saleCost(sale, itemsById);
  return costCents === null ? null : sale.priceCents - sale.feeCents - costCents;
}
