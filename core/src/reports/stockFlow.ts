/**
 * How the whole account's stock changed over a range, at cost. To the cent,
 * opening + purchases − cost of goods − removed = closing.
 */
import { addDays, isWithin, type Day, type DayRange } from '../calendar';
import type { Item, Sale } from '../records';
import { unitsAcquired } from '../stock';
import { groupAt, type ReportRows } from './rows';
import { addAtCost, noCost, type CostValue } from './stockOnHand';

export type StockFlow = Record<'opening' | 'purchases' | 'removed' | 'closing', CostValue>;

const noSales: readonly Sale[] = [];

/** An item's units bought, removed and on hand when a day ends. */
function unitsBy(day: Day, item: Item, sales: readonly Sale[]) {
  let isCounted = item.acquiredOn <= day;
  let sold = 0;
  for (const { soldOn, returnedOn, quantity } of sales) {
    if (soldOn > day) continue;
    isCounted = true;
    if (returnedOn === null || returnedOn > day) sold += quantity;
  }
  let removed = 0;
  for (const removal of item.removals) if (removal.removedOn <= day) removed += removal.units;
  let bought = isCounted ? item.quantity : 0;
  for (const restock of item.restocks) if (restock.addedOn <= day) bought += restock.units;

  // A restock written down after its units had gone still bought them no later than they went.
  if (bought < sold + removed) bought = Math.min(sold + removed, unitsAcquired(item));
  return { bought, removed, onHand: bought - sold - removed };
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
  const salesByItem = new Map<string, Sale[]>();
  const noneYet = (): Sale[] => [];
  for (const sale of sales) {
    if (sale.itemId === null) addFreeTextSale(flow.purchases, sale, range);
    else groupAt(salesByItem, sale.itemId, noneYet).push(sale);
  }

  const dayBefore = addDays(range.from, -1);
  for (const item of items) {
    const itsSales = salesByItem.get(item.id) ?? noSales;
    const start = unitsBy(dayBefore, item, itsSales);
    const end = unitsBy(range.to, item, itsSales);
    addAtCost(flow.opening, start.onHand, item.costCents);
    addAtCost(flow.purchases, end.bought - start.bought, item.costCents);
    addAtCost(flow.removed, end.removed - start.removed, item.costCents);
    addAtCost(flow.closing, end.onHand, item.costCents);
  }
  return flow;
}
