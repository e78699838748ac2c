/** What is left of an item is always derived: acquired, less sold, less removed. */
import type { Item, Sale } from './records';

const totalUnits = (lots: readonly { units: number }[]) => lots.reduce((sum, lot) => sum + lot.units, 0);

export const unitsAcquired = (item: Item): number => item.quantity + totalUnits(item.restocks);

export const unitsLeft = (item: Item): number =>
  unitsAcquired(item) - item.unitsSold - totalUnits(item.removals);

export const isInStock = (item: Item): boolean => item.status === 'available' || item.status === 'offBooth';

/** Brings the status in line with the units left. */
export function withStockStatus(item: Item): Item {
  const anyLeft = unitsLeft(item) > 0;
  if (anyLeft === isInStock(item)) return item;
  return anyLeft
    ? { ...item, status: 'available', removedAt: null, removedReason: null }
    : { ...item, status: 'sold' };
}

/** Recounts the item against all of its live sales. */
export function withSalesCounted(item: Item, sales: readonly Sale[]): Item {
  const unitsSold = sales.reduce((sum, sale) => sum + (sale.returnedOn ? 0 : sale.quantity), 0);
  return unitsSold === item.unitsSold ? item : withStockStatus({ ...item, unitsSold });
}
