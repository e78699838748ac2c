/** What an item still needs from its vendor. */
import type { Item } from '../records';
import { isInStock, unitsLeft } from '../stock';

export const needsPrice = (item: Item): boolean => item.priceCents === 0 && isInStock(item);

export const needsTag = (item: Item): boolean => item.taggedPriceCents !== item.priceCents && isInStock(item);

/** No command allows it, but a restored server takes back every sale that a phone holds. */
export const isOversold = (item: Item): boolean => !isInStock(item) && unitsLeft(item) < 0;

/** Syncing did something to the item that its vendor should look at. */
export const needsChecking = (item: Item): boolean => item.replacedSku !== null || isOversold(item);

export const flags = {
  needsPrice: { label: 'Needs price', appliesTo: needsPrice },
  needsTag: { label: 'Needs tag', appliesTo: needsTag },
  costUnknown: { label: 'Cost unknown', appliesTo: (item: Item) => item.costCents === null },
} as const;

export type Flag = keyof typeof flags;
export const flagNames = Object.keys(flags) as Flag[];
