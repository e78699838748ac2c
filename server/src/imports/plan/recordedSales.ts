/**
 * Finds the lines that look already recorded. Each sale in the books answers for one line at most, so
 * identical lines all count the first time and none the second. Surer likenesses are paired first.
 */
import { daysBetween } from '@booth/core/calendar';
import type { Item, Sale } from '@booth/core/records';
import { unitsAcquired } from '@booth/core/stock';
import type { Line, SaleFields } from '../rows/line';
import { groupedBy } from './groups';
import { titleKey, type StockMatch } from './stockIndex';

export interface SaleLine {
  line: Line;
  sale: SaleFields;
  match: StockMatch | undefined;
}

/** A vendor notes a sale when they hear of it, which can be weeks from the statement's date. */
const daysApart = 31;
/** Keeps the looser comparisons from growing with the square of a file of look-alikes. */
const mostCompared = 50;

const figures = ({ soldOn, priceCents }: Sale | SaleFields) => `${soldOn}/${priceCents}`;
const wordsOf = (title: string): string[] => titleKey(title).match(/\p{L}{3,}|\d+/gu) ?? [];

/** "chair" and "OAK CHAIR", but not "Pine chair" and "Oak chair". */
function isShorterWording(title: string, other: string): boolean {
  const [words, otherWords] = [wordsOf(title), wordsOf(other)];
  return words.length > 0 && words.every((word) => otherWords.includes(word));
}

export const areWordedAlike = (title: string, other: string): boolean =>
  isShorterWording(title, other) || isShorterWording(other, title);

export function recordedSales(
  saleLines: readonly SaleLine[],
  boothId: string,
  books: { items: readonly Item[]; sales: readonly Sale[] },
): Map<Line, Sale> {
  const itemsById = new Map(books.items.map((item) => [item.id, item]));
  const titleOf = (sale: Sale) => itemsById.get(sale.itemId ?? '')?.title ?? sale.freeTitle ?? '';
  const recorded = new Map<Line, Sale>();
  const unpaired = new Set(books.sales);

  function pair(
    keyOfSale: (sale: Sale) => string | null,
    keyOfLine: (saleLine: SaleLine) => string | null | undefined,
    fits: (sale: Sale, saleLine: SaleLine) => boolean = () => true,
  ) {
    if (unpaired.size === 0 || recorded.size === saleLines.length) return;
    const candidates = groupedBy(unpaired, (sale) => keyOfSale(sale) ?? '');
    for (const saleLine of saleLines) {
      const key = recorded.has(saleLine.line) ? null : keyOfLine(saleLine);
      const group = (key && candidates.get(key)) || [];
      const sale = group.slice(-mostCompared).findLast((candidate) => fits(candidate, saleLine));
      if (!sale) continue;
      group.splice(group.lastIndexOf(sale), 1);
      unpaired.delete(sale);
      recorded.set(saleLine.line, sale);
    }
  }

  const inBooth = (sale: Sale, key: string) => (sale.boothId === boothId ? key : null);
  // Two mugs with their own SKUs may sell on one day for one price.
  const mayBeSameItem = (sale: Sale, { match }: SaleLine) => !sale.itemId || match?.by !== 'sku';

  pair(
    (sale) => sale.id,
    ({ line }) => line.appId,
  );
  pair(
    (sale) => sale.itemId && `${figures(sale)}/${sale.itemId}`,
    ({ sale, match }) => match && `${figures(sale)}/${match.item.id}`,
  );
  // A sale that was linked to an item later still has the words it came with.
  for (const nameOf of [(sale: Sale) => sale.freeTitle ?? '', titleOf]) {
    pair(
      (sale) => inBooth(sale, `${figures(sale)}/${titleKey(nameOf(sale))}`),
      ({ sale, line }) => `${figures(sale)}/${titleKey(line.title)}`,
      mayBeSameItem,
    );
  }
  // A one-off sells once, even if the form gave another day or price.
  pair(
    (sale) => (sale.returnedOn ? null : sale.itemId),
    ({ match }) => (match && unitsAcquired(match.item) === 1 ? match.item.id : null),
    (earlier, { sale, match }) =>
      Math.abs(daysBetween(earlier.soldOn, sale.soldOn)) <= daysApart &&
      (match?.by === 'sku' || earlier.priceCents === sale.priceCents),
  );
  // The till's wording is rarely the vendor's.
  pair(
    (sale) => inBooth(sale, figures(sale)),
    ({ sale }) => figures(sale),
    (sale, saleLine) => mayBeSameItem(sale, saleLine) && areWordedAlike(titleOf(sale), saleLine.line.title),
  );
  return recorded;
}
