import type { Expense, Item, Sale } from '../records';

export type ItemsById = Pick<ReadonlyMap<string, Item>, 'get'>;

/** What the reports read: live rows only, in any order. */
export interface ReportRows {
  items: readonly Item[];
  sales: readonly Sale[];
  expenses: readonly Expense[];
  /** The whole account's items, because a sale stays with its booth when its item moves. */
  itemsById: ItemsById;
}

export function rowsOfBooths(rows: ReportRows, booths: readonly { id: string }[]): ReportRows {
  const ids = new Set(booths.map(({ id }) => id));
  const inBooths = (row: { boothId: string }) => ids.has(row.boothId);
  return {
    items: rows.items.filter(inBooths),
    sales: rows.sales.filter(inBooths),
    expenses: rows.expenses.filter(inBooths),
    itemsById: rows.itemsById,
  };
}

/** The group at this key, started if it is the first of its kind. */
export function groupAt<Group>(groups: Map<string, Group>, key: string, start: () => Group): Group {
  let group = groups.get(key);
  if (group === undefined) groups.set(key, (group = start()));
  return group;
}
