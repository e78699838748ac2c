import { isWithin, type DayRange } from '../calendar';
import type { Item, Sale } from '../records';
import { groupAt } from './rows';
import { saleCost } from './saleProfit';
import type { SalesRows } from './totals';

/** One cost to fill in: an item's, which serves all of its sales, or a free-text sale's own. */
export interface MissingCost {
  item: Item | null;
  latestSale: Sale;
  saleCount: number;
}

/** What `costUnknownCount` counts, newest first. */
export function missingCosts({ sales, itemsById }: SalesRows, range: DayRange): MissingCost[] {
  const uncosted = sales
    .filter((sale) => isWithin(sale.soldOn, range) && saleCost(sale, itemsById) === null)
    .sort((a, b) => Number(a.soldOn < b.soldOn) - Number(a.soldOn > b.soldOn));
  const missing = new Map<string, MissingCost>();
  for (const sale of uncosted) {
    const item = (sale.itemId && itemsById.get(sale.itemId)) || null;
    groupAt(missing, sale.itemId ?? sale.id, () => ({ item, latestSale: sale, saleCount: 0 })).saleCount += 1;
  }
  return [...missing.values()];
}
