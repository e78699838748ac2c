import { groupThousands } from '../money';
import type { Item } from '../records';
import { isInStock, unitsLeft } from '../stock';

export const tagLimits = { tagsAtOnce: 2_000, offsetMm: 5 } as const;

export const tooManyTags = `Up to ${groupThousands(tagLimits.tagsAtOnce)} tags can be made at once. Print them in parts.`;

export interface TagPlan {
  tagged: { item: Item; copies: number }[];
  tagCount: number;
  /** A tag that read 0.00 would give the item away. */
  unpriced: Item[];
  outOfStock: Item[];
}

/** Which of the chosen items get tags, and how many each. */
export function planTags(items: readonly Item[], onePerUnit: boolean): TagPlan {
  const inStock = items.filter(isInStock);
  const tagged = inStock
    .filter((item) => item.priceCents > 0)
    .map((item) => ({ item, copies: onePerUnit ? unitsLeft(item) : 1 }));
  return {
    tagged,
    tagCount: tagged.reduce((sum, { copies }) => sum + copies, 0),
    unpriced: inStock.filter((item) => item.priceCents === 0),
    outOfStock: items.filter((item) => !isInStock(item)),
  };
}
