import { daysBetween, type DayRange } from '../calendar';
import type { Item, Sale } from '../records';
import { saleTitle, type SalesRows } from './rows';
import { saleProfit } from './saleProfit';
import { stockedOn } from './stockOnHand';

export interface BestSale {
  sale: Sale;
  title: string;
  profitCents: number;
}

export interface BestTag {
  tag: string;
  saleCount: number;
  profitCents: number;
}

export interface BestSellers {
  sales: BestSale[];
  tags: BestTag[];
  /** Sales that could not be ranked. */
  costUnknownCount: number;
  /** Per unit, from when the item was found or last restocked. Null when no item sold. */
  averageDaysToSell: number | null;
}

const places = 5;

/** Keeps the best few in order, which takes one pass where sorting everything would not. */
function rank<Entry extends { profitCents: number }>(best: Entry[], entry: Entry): void {
  if (entry.profitCents <= (best[places - 1]?.profitCents ?? -Infinity)) return;
  best.push(entry);
  best.sort((a, b) => b.profitCents - a.profitCents).splice(places);
}

function addToTags(tags: Map<string, BestTag>, item: Item, profitCents: number): void {
  for (const tag of item.tags) {
    const folded = tag.toLowerCase();
    const total = tags.get(folded);
    if (total) {
      total.saleCount += 1;
      total.profitCents += profitCents;
    } else {
      tags.set(folded, { tag, saleCount: 1, profitCents });
    }
  }
}

/** Over the sales made in the range that were not returned. */
export function bestSellers({ sales, itemsById }: SalesRows, { from, to }: DayRange): BestSellers {
  const best: BestSellers = { sales: [], tags: [], costUnknownCount: 0, averageDaysToSell: null };
  const tags = new Map<string, BestTag>();
  let unitDays = 0;
  let units = 0;

  for (const sale of sales) {
    if (sale.soldOn < from || sale.soldOn > to || sale.returnedOn !== null) continue;
    const item = (sale.itemId && itemsById.get(sale.itemId)) || null;
    if (item) {
      // A sale entered late can be older than its item.
      unitDays += Math.max(0, daysBetween(stockedOn(item, sale.soldOn), sale.soldOn)) * sale.quantity;
      units += sale.quantity;
    }
    const profitCents = saleProfit(sale, itemsById);
    if (profitCents === null) {
      best.costUnknownCount += 1;
    } else {
      rank(best.sales, { sale, title: saleTitle(sale, itemsById), profitCents });
      if (item) addToTags(tags, item, profitCents);
    }
  }

  tags.forEach((tag) => rank(best.tags, tag));
  if (units > 0) best.averageDaysToSell = Math.round(unitDays / units);
  return best;
}
