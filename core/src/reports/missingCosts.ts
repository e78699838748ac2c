import { isWithin, type DayRange } from '../calendar';
import type { Sale } from '../records';
import { groupAt, saleTitle, type SalesRows } from './rows';
import { saleCost } from './saleProfit';

/** One cost to fill in: an item's, which serves all of its sales, or a free-text sale's own. */
export interface MissingCost {
  /** The item's id, or the free-text sale's. */
  id: string;
  title: string;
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
    const id = sale.itemId ?? sale.id;
    groupAt(missing, id, () => ({
      id,
      title: saleTitle(sale, itemsById),
      latestSale: sale,
      saleCount: 0,
    })).saleCount += 1;
  }
  return [...missing.values()];
}
