import { isWithin, monthOf, type Day, type DayRange, type Month } from '@booth/core/calendar';
import type { Item, RowsByKind, Sale } from '@booth/core/records';
import { groupAt, type CountedSale } from '@booth/core/reports/rows';
import type { Db } from '../db/tables';
import { visitRows } from '../ledger/inOrder';

export interface MoneyBooks extends Pick<RowsByKind, 'booths' | 'expenses' | 'payouts' | 'rents'> {
  sales: CountedSale[];
  itemsById: Map<string, Pick<Item, 'costCents'>>;
}

export const touches = ({ from, to }: DayRange, month: Month): boolean =>
  isWithin(month, { from: monthOf(from), to: monthOf(to) });

/**
 * A full account's rows fill hundreds of megabytes. This keeps only the sales made or returned in the months
 * that the range touches, and of them and the items only what totals read.
 */
export async function readMoneyBooks(db: Db, userId: string, range: DayRange): Promise<MoneyBooks> {
  const books: MoneyBooks = {
    booths: [],
    expenses: [],
    payouts: [],
    rents: [],
    sales: [],
    itemsById: new Map(),
  };
  const isNear = (day: Day | null) => day !== null && touches(range, monthOf(day));
  // Each parsed row has its own copy of its booth's id.
  const boothIds = new Map<string, string>();
  const counted = (sale: Sale): CountedSale => ({
    boothId: groupAt(boothIds, sale.boothId, () => sale.boothId),
    itemId: sale.itemId,
    quantity: sale.quantity,
    soldOn: sale.soldOn,
    returnedOn: sale.returnedOn,
    priceCents: sale.priceCents,
    feeCents: sale.feeCents,
    costCents: sale.costCents,
    feeRefunded: sale.feeRefunded,
  });

  await visitRows(db, userId, ({ kind, row }) => {
    if (kind === 'sales' && (isNear(row.soldOn) || isNear(row.returnedOn))) books.sales.push(counted(row));
    if (kind === 'items') books.itemsById.set(row.id, { costCents: row.costCents });
    if (kind === 'booths') books.booths.push(row);
    if (kind === 'expenses') books.expenses.push(row);
    if (kind === 'payouts') books.payouts.push(row);
    if (kind === 'rents') books.rents.push(row);
  });
  return books;
}
