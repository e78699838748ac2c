import type { Booth, Item } from '../records';
import { inBooths } from '../reports/rows';
import { foldText, searchItems } from '../search';
import { foldSku } from '../sku';

export interface Shelf {
  /** Where the sale happened. */
  boothId: string;
  /** The vendor's independent booths: a sale entered late may name an item that has since moved. */
  booths: readonly Pick<Booth, 'id'>[];
  unitsFree: (item: Item) => number;
}

/** What could be sold, likeliest first: the exact SKU, then this booth's items, then the newest. */
export function itemsToSell(items: readonly Item[], shelf: Shelf, query: string): Item[] {
  const isOwn = inBooths(shelf.booths);
  const sku = foldSku(query);
  const ranks: [Item[], Item[], Item[], Item[]] = [[], [], [], []];
  for (const item of searchItems(items, query)) {
    if (!isOwn(item) || shelf.unitsFree(item) <= 0) continue;
    const here = item.boothId === shelf.boothId;
    if (item.sku.length === sku.length && foldSku(item.sku) === sku) ranks[here ? 0 : 1].push(item);
    else ranks[here ? 2 : 3].push(item);
  }
  return ranks.flatMap((rank) => rank.reverse());
}

/** The one item with exactly this title. Among several, the vendor has to choose. */
export function onlyItemTitled(items: readonly Item[], typed: string): Item | undefined {
  const title = foldText(typed.trim());
  const [first, second] = items.filter((item) => foldText(item.title) === title);
  return second ? undefined : first;
}
