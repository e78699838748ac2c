import { addDays, type Day } from '../calendar';
import type { Item } from '../records';
import { isInStock, unitsLeft } from '../stock';

/** Units valued at cost. Those with no known cost are counted apart, never as zero. */
export interface CostValue {
  cents: number;
  unknownUnits: number;
}

export interface Stock {
  items: Item[];
  units: number;
  askingCents: number;
  cost: CostValue;
}

const ageBands = [
  { label: 'Up to 30 days', maxDays: 30 },
  { label: '31 to 90 days', maxDays: 90 },
  { label: '91 to 180 days', maxDays: 180 },
  { label: 'Over 180 days', maxDays: null },
] as const;

export interface StockOnHand {
  all: Stock;
  /** Youngest first. */
  byAge: (Stock & { label: string })[];
}

export const noCost = (): CostValue => ({ cents: 0, unknownUnits: 0 });

export function addAtCost(value: CostValue, units: number, unitCents: number | null): void {
  if (unitCents === null) value.unknownUnits += units;
  else value.cents += units * unitCents;
}

/** When the item was found or, if that is later, last restocked, as it stood on a day. */
export function stockedOn({ acquiredOn, restocks }: Item, day: Day): Day {
  let latest = acquiredOn;
  for (const { addedOn } of restocks) if (addedOn > latest && addedOn <= day) latest = addedOn;
  return latest;
}

const noStock = (): Stock => ({ items: [], units: 0, askingCents: 0, cost: noCost() });

function addToStock(stock: Stock, item: Item, units: number): void {
  stock.items.push(item);
  stock.units += units;
  stock.askingCents += units * item.priceCents;
  addAtCost(stock.cost, units, item.costCents);
}

/** What is unsold now, in the booth or off it. */
export function stockOnHand(items: readonly Item[], today: Day): StockOnHand {
  const all = noStock();
  // Comparing days as text spares a date calculation for every item.
  const bands = ageBands.map(({ label, maxDays }) => ({
    earliestDay: maxDays === null ? '' : addDays(today, -maxDays),
    stock: { label, ...noStock() },
  }));
  for (const item of items) {
    if (!isInStock(item)) continue;
    const units = unitsLeft(item);
    const since = stockedOn(item, today);
    addToStock(all, item, units);
    for (const { earliestDay, stock } of bands) {
      if (since < earliestDay) continue;
      addToStock(stock, item, units);
      break;
    }
  }
  return { all, byAge: bands.map(({ stock }) => stock) };
}
