/**
 * How the whole account's stock changed over a range, at cost. To the cent,
 * opening + purchases − cost of goods − removed = closing.
 */
import { addDays, isWithin, type Day, type DayRange } from '../calendar';
import type { Item, Sale } from '../records';
import { groupAt, type ReportRows } from './rows';
import { addAtCost, noCost, type CostValue } from './stockOnHand';

export type StockFlow = Record<'opening' | 'purchases' | 'removed' | 'closing', CostValue>;

/** What an item's sales say about it: when it first sold, and its units out at each end of the range. */
interface Selling {
  firstSoldOn: Day;
  soldAtOpening: number;
  soldAtClosing: number;
}

const neverSold = (): Selling => ({ firstSoldOn: '9999-12-31', soldAtOpening: 0, soldAtClosing: 0 });

const unitsOutOn = (day: Day, { soldOn, returnedOn, quantity }: Sale): number =>
  soldOn <= day && (returnedOn === null || returnedOn > day) ? quantity : 0;

// These run twice for every item, and without a JIT even a loop over nothing is slow.
function unitsRemovedBy(day: Day, { removals }: Item): number {
  if (removals.length === 0) return 0;
  return removals.reduce((sum, { removedOn, units }) => sum + (removedOn <= day ? units : 0), 0);
}

function unitsBoughtBy(day: Day, item: Item, firstSoldOn: Day, unitsGone: number): number {
  let bought = item.acquiredOn <= day || firstSoldOn <= day ? item.quantity : 0;
  if (item.restocks.length > 0) {
    for (const { addedOn, units } of item.restocks) if (addedOn <= day) bought += units;
  }
  // Units that have gone were bought by then, even if their restock was written down later or never.
  return bought >= unitsGone ? bought : unitsGone;
}

/** What a free-text sale sold was never in the inventory, so it is bought as it sells and un-bought as it returns. */
function addFreeTextSale(purchases: CostValue, sale: Sale, range: DayRange): void {
  if (isWithin(sale.soldOn, range)) {
    if (sale.costCents === null) purchases.unknownUnits += sale.quantity;
    else purchases.cents += sale.costCents;
  }
  if (sale.returnedOn !== null && isWithin(sale.returnedOn, range)) purchases.cents -= sale.costCents ?? 0;
}

export function stockFlow({ items, sales }: Pick<ReportRows, 'items' | 'sales'>, range: DayRange): StockFlow {
  const flow = { opening: noCost(), purchases: noCost(), removed: noCost(), closing: noCost() };
  const opening = addDays(range.from, -1);
  const closing = range.to;

  const sellingByItem = new Map<string, Selling>();
  for (const sale of sales) {
    if (sale.itemId === null) {
      addFreeTextSale(flow.purchases, sale, range);
      continue;
    }
    const selling = groupAt(sellingByItem, sale.itemId, neverSold);
    if (sale.soldOn < selling.firstSoldOn) selling.firstSoldOn = sale.soldOn;
    selling.soldAtOpening += unitsOutOn(opening, sale);
    selling.soldAtClosing += unitsOutOn(closing, sale);
  }

  const unsold = neverSold();
  for (const item of items) {
    const { firstSoldOn, soldAtOpening, soldAtClosing } = sellingByItem.get(item.id) ?? unsold;
    const removedAtOpening = unitsRemovedBy(opening, item);
    const removedAtClosing = unitsRemovedBy(closing, item);
    const goneAtOpening = soldAtOpening + removedAtOpening;
    const goneAtClosing = soldAtClosing + removedAtClosing;
    const boughtAtOpening = unitsBoughtBy(opening, item, firstSoldOn, goneAtOpening);
    const boughtAtClosing = unitsBoughtBy(closing, item, firstSoldOn, goneAtClosing);
    addAtCost(flow.opening, boughtAtOpening - goneAtOpening, item.costCents);
    addAtCost(flow.purchases, boughtAtClosing - boughtAtOpening, item.costCents);
    addAtCost(flow.removed, removedAtClosing - removedAtOpening, item.costCents);
    addAtCost(flow.closing, boughtAtClosing - goneAtClosing, item.costCents);
  }
  return flow;
}
