import type { Item } from '../records';
import { foldText } from '../search';

export const sortOrders = ['newest', 'oldest', 'cheapest', 'dearest', 'title'] as const;
export type SortOrder = (typeof sortOrders)[number];

// Not localeCompare, which takes seconds over a large list on a phone.
const byText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

// Ending on the id keeps a row in its place when a sync brings the same rows in another order.
const byNewest = (a: Item, b: Item) =>
  byText(b.createdAt, a.createdAt) || byText(b.acquiredOn, a.acquiredOn) || byText(b.id, a.id);

const comparisons = {
  newest: byNewest,
  oldest: (a: Item, b: Item) => byText(a.acquiredOn, b.acquiredOn) || byNewest(b, a),
  cheapest: (a: Item, b: Item) => a.priceCents - b.priceCents || byNewest(a, b),
  dearest: (a: Item, b: Item) => b.priceCents - a.priceCents || byNewest(a, b),
  title: (a: Item, b: Item) => byText(foldText(a.title), foldText(b.title)) || byNewest(a, b),
};

/** `newest` is the last added, so a find just saved is on top. `oldest` is the one found longest ago. */
export function sortItems(items: readonly Item[], order: SortOrder): Item[] {
  if (order !== 'title') return [...items].sort(comparisons[order]);
  // Folded once each, rather than at every comparison.
  return items
    .map((item) => ({ item, title: foldText(item.title) }))
    .sort((a, b) => byText(a.title, b.title) || byNewest(a.item, b.item))
    .map(({ item }) => item);
}

/** Takes some items out of a list that is in `order`, and puts others in their places. */
export const replacingIn =
  (order: SortOrder) =>
  (sorted: readonly Item[], gone: readonly Item[], added: readonly Item[]): Item[] => {
    const items = [...sorted];
    for (const item of gone) items.splice(placeAfter(item, items, order) - 1, 1);
    for (const item of added) items.splice(placeAfter(item, items, order), 0, item);
    return items;
  };

function placeAfter(item: Item, sorted: readonly Item[], order: SortOrder): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (comparisons[order](item, sorted[middle] ?? item) < 0) high = middle;
    else low = middle + 1;
  }
  return low;
}
