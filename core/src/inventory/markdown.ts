import { percentOf } from '../money';
import type { Item } from '../records';
import { planFor, whyNotInStock, type Plan } from './plan';

export interface Markdown {
  percent: number;
  /** Rounds each new price down to a whole amount, as tags are often written. */
  wholeAmounts: boolean;
}

/** The price before the first markdown, for as long as the item is still below it. */
export const priceBeforeMarkdown = ({ originalPriceCents, priceCents }: Item): number | null =>
  originalPriceCents !== null && originalPriceCents > priceCents ? originalPriceCents : null;

export const percentOff = (wasCents: number, nowCents: number): number =>
  Math.round((100 * (wasCents - nowCents)) / wasCents);

/** The new price, or the reason that the item keeps its own. */
export function markedDownPrice(item: Item, { percent, wholeAmounts }: Markdown): number | string {
  const problem = whyNotInStock(item) ?? (item.priceCents === 0 ? 'It has no price yet.' : undefined);
  if (problem) return problem;
  const exact = item.priceCents - percentOf(item.priceCents, percent);
  const cents = wholeAmounts && exact >= 100 ? exact - (exact % 100) : exact;
  // A price of zero would read as "Needs price".
  return cents > 0 && cents < item.priceCents ? cents : 'Its price is too small to mark down.';
}

export const planMarkdown = (items: readonly Item[], markdown: Markdown): Plan =>
  planFor(items, (item) => {
    const priceCents = markedDownPrice(item, markdown);
    if (typeof priceCents === 'string') return priceCents;
    return [priceBeforeMarkdown(item) ? { priceCents } : { priceCents, originalPriceCents: item.priceCents }];
  });

export const planMarkdownEnd = (items: readonly Item[]): Plan =>
  planFor(items, (item) => {
    const priceCents = priceBeforeMarkdown(item);
    return priceCents ? (whyNotInStock(item) ?? [{ priceCents, originalPriceCents: null }]) : [];
  });
