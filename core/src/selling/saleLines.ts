/** The Sales list: days newest first, each followed by that day's returns and sales. */
import { isWithin, type Day, type DayRange } from '../calendar';
import { plainAmount } from '../money';
import type { Sale } from '../records';
import { groupAt, type ItemsById } from '../reports/rows';
import { foldText, hasEveryWord, searchTextOf, searchWords } from '../search';

export interface SaleEvent {
  kind: 'sale' | 'return';
  key: string;
  sale: Sale;
  /** When it was sold, as a number, because `soldAt` is written in many offsets. */
  soldMs: number;
}

export type SaleLine = SaleEvent | { kind: 'day'; key: string; day: Day };

// Sales entered for an earlier day all fall at noon, so the order of entry settles a tie.
function latestFirst(a: SaleEvent, b: SaleEvent): number {
  if (a.kind !== b.kind) return a.kind === 'return' ? -1 : 1;
  if (a.soldMs !== b.soldMs) return b.soldMs - a.soldMs;
  return Number(a.sale.createdAt < b.sale.createdAt) - Number(a.sale.createdAt > b.sale.createdAt);
}

export function saleLines(sales: readonly Sale[], range: DayRange): SaleLine[] {
  const days = new Map<Day, SaleEvent[]>();
  function add(kind: SaleEvent['kind'], day: Day | null, sale: Sale) {
    if (day === null || !isWithin(day, range)) return;
    groupAt(days, day, () => []).push({ kind, key: kind + sale.id, sale, soldMs: Date.parse(sale.soldAt) });
  }
  for (const sale of sales) {
    add('sale', sale.soldOn, sale);
    add('return', sale.returnedOn, sale);
  }
  return [...days]
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .flatMap(([day, events]) => [{ kind: 'day', key: day, day }, ...events.reverse().sort(latestFirst)]);
}

/** By the item's title, SKU and tags, the words typed for the sale, and its price. */
export function searchSales(sales: readonly Sale[], itemsById: ItemsById, query: string): readonly Sale[] {
  const words = searchWords(query);
  if (words.length === 0) return sales;
  return sales.filter(({ itemId, freeTitle, priceCents }) => {
    const item = itemId === null ? undefined : itemsById.get(itemId);
    const text = `${item ? searchTextOf(item) : ''} ${foldText(freeTitle ?? '')} ${plainAmount(priceCents)}`;
    return hasEveryWord(text, words);
  });
}

/** The days from the first of these sales to the last sale or return, or null when there are none. */
export function spanOf(sales: readonly Sale[]): DayRange | null {
  let span: DayRange | null = null;
  for (const { soldOn, returnedOn } of sales) {
    const lastDay = returnedOn ?? soldOn;
    span ??= { from: soldOn, to: lastDay };
    if (soldOn < span.from) span.from = soldOn;
    if (lastDay > span.to) span.to = lastDay;
  }
  return span;
}
