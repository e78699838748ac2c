import type { Expense, Item, Sale } from '../records';

export type ItemsById = Pick<ReadonlyMap<string, Item>, 'get'>;

export type ItemCosts = Pick<ReadonlyMap<string, Pick<Item, 'costCents'>>, 'get'>;

/** All that totals read of a sale. */
export type CountedSale = Pick<
  Sale,
  | 'boothId'
  | 'itemId'
  | 'quantity'
  | 'soldOn'
  | 'returnedOn'
  | 'priceCents'
  | 'feeCents'
  | 'costCents'
  | 'feeRefunded'
>;

export interface CountedRows {
  sales: readonly CountedSale[];
  itemsById: ItemCosts;
}

/** For totals of which only sales and fees are read: looking up each sale's item would be most of their work. */
export const withoutCosts = (sales: readonly CountedSale[]): CountedRows => ({
  sales,
  itemsById: { get: () => undefined },
});

/** What the reports read: live rows only, in any order. */
export interface ReportRows {
  items: readonly Item[];
  sales: readonly Sale[];
  expenses: readonly Expense[];
  /** The whole account's items, because a sale stays with its booth when its item moves. */
  itemsById: ItemsById;
}

export type SalesRows = Pick<ReportRows, 'sales' | 'itemsById'>;

export function inBooths(booths: readonly { id: string }[]): (row: { boothId: string }) => boolean {
  const ids = new Set(booths.map(({ id }) => id));
  return (row) => ids.has(row.boothId);
}

export function rowsOfBooths(rows: ReportRows, booths: readonly { id: string }[]): ReportRows {
  const isHere = inBooths(booths);
  return {
    items: rows.items.filter(isHere),
    sales: rows.sales.filter(isHere),
    expenses: rows.expenses.filter(isHere),
    itemsById: rows.itemsById,
  };
}

/** An item can be missing for a moment, while a sync's pages are still arriving. */
export const saleTitle = ({ itemId, freeTitle }: Sale, itemsById: ItemsById): string =>
  (itemId && itemsById.get(itemId)?.title) || freeTitle || 'Item';

export const withQuantity = (title: string, quantity: number): string =>
  quantity > 1 ? `${quantity} × ${title}` : title;

/** The group at this key, started if it is the first of its kind. */
export function groupAt<Group>(groups: Map<string, Group>, key: string, start: () => Group): Group {
  let group = groups.get(key);
  if (group === undefined) groups.set(key, (group = start()));
  return group;
}
