/** What an item still needs from its vendor. */
import type { Item } from '../records';
import { isInStock } from '../stock';

export const needsPrice = (item: Item): boolean => item.priceCents === 0 && isInStock(item);

export const needsTag = (item: Item): boolean => item.taggedPriceCents !== item.priceCents && isInStock(item);

export const flags = {
  needsPrice: { label: 'Needs price', appliesTo: needsPrice },
  needsTag: { label: 'Needs tag', appliesTo: needsTag },
  costUnknown: { label: 'Cost unknown', appliesTo: (item: Item) => item.costCents === null },
} as const;

export type Flag = keyof typeof flags;
export const flagNames = Object.keys(flags) as Flag[];
