/** A vendor's books as rows for a spreadsheet. The importer reads the item and sale files back. */
import type { Day } from '../calendar';
import { statusLabels } from '../inventory/words';
import { photoIdOf, photoUrlsOf } from '../photos';
import type { Booth, Expense, Item, Sale } from '../records';
import { chargesIn } from '../reports/expenses';
import { saleCost } from '../reports/saleProfit';
import { unitsLeft } from '../stock';
import type { CsvCell } from './csv';

export interface ExportedBooks {
  booths: readonly Booth[];
  items: readonly Item[];
  sales: readonly Sale[];
  expenses: readonly Expense[];
}

export const exportKinds = ['items', 'sales', 'expenses'] as const;
export type ExportKind = (typeof exportKinds)[number];

export const photoFileOf = (photoUrl: string): string => `photos/${photoIdOf(photoUrl)}.jpg`;

type Columns<Row> = Record<string, (row: Row) => CsvCell>;

function* tableOf<Row>(rows: readonly Row[], columns: Columns<Row>): Generator<CsvCell[]> {
  const cells = Object.values(columns);
  yield Object.keys(columns);
  for (const row of rows) yield cells.map((cell) => cell(row));
}

const oldestFirst = <Row>(rows: readonly Row[], dayOf: (row: Row) => string): Row[] =>
  [...rows].sort((a, b) => Number(dayOf(a) > dayOf(b)) - Number(dayOf(a) < dayOf(b)));

function boothNamer(booths: readonly Booth[]) {
  const names = new Map(booths.map((booth) => [booth.id, booth.name]));
  return ({ boothId }: { boothId: string }) => names.get(boothId) ?? null;
}

function itemTable({ booths, items }: ExportedBooks) {
  return tableOf(
    oldestFirst(items, (item) => item.acquiredOn),
    {
      Title: (item) => item.title,
      SKU: (item) => item.sku,
      Status: (item) => statusLabels[item.status],
      Price: (item) => ({ cents: item.priceCents }),
      Cost: (item) => ({ cents: item.costCents }),
      Quantity: (item) => Math.max(0, unitsLeft(item)),
      Tags: (item) => ({ list: item.tags }),
      Description: (item) => item.description,
      'Date acquired': (item) => item.acquiredOn,
      Source: (item) => item.source,
      'Price before markdown': (item) => ({ cents: item.originalPriceCents }),
      Booth: boothNamer(booths),
      'Removed because': (item) => item.removedReason,
      Photos: (item) => photoUrlsOf(item).map(photoFileOf).join(' '),
      'App ID': (item) => item.id,
    },
  );
}

function saleTable({ booths, items, sales }: ExportedBooks) {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const itemOf = (sale: Sale) => (sale.itemId ? itemsById.get(sale.itemId) : undefined);
  return tableOf(
    oldestFirst(sales, (sale) => sale.soldOn + sale.soldAt),
    {
      'Date sold': (sale) => sale.soldOn,
      Title: (sale) => itemOf(sale)?.title ?? sale.freeTitle,
      SKU: (sale) => itemOf(sale)?.sku ?? null,
      Quantity: (sale) => sale.quantity,
      'Line total': (sale) => ({ cents: sale.priceCents }),
      Fee: (sale) => ({ cents: sale.feeCents }),
      'Total cost': (sale) => ({ cents: saleCost(sale, itemsById) }),
      'Paid by': (sale) => (sale.paidByCard ? 'Card' : null),
      'Date returned': (sale) => sale.returnedOn,
      'Fee refunded': (sale) => (sale.feeRefunded ? 'Yes' : null),
      Booth: boothNamer(booths),
      'Recorded by': (sale) => (sale.source === 'mall' ? 'Mall' : 'Self'),
      'App ID': (sale) => sale.id,
    },
  );
}

/** One row for each charge so far, so that the column adds up. */
function expenseTable({ booths, expenses }: ExportedBooks, today: Day) {
  const boothName = boothNamer(booths);
  return tableOf(chargesIn(expenses, { from: '1900-01-01', to: today }).reverse(), {
    Date: ({ day }) => day,
    Kind: ({ expense }) => expense.kind,
    Amount: ({ amountCents }) => ({ cents: amountCents }),
    Note: ({ expense }) => expense.note,
    Monthly: ({ expense }) => (expense.monthly ? 'Yes' : null),
    Booth: ({ expense }) => boothName(expense),
  });
}

/** The header and then each row, made when it is asked for. */
export function exportRows(kind: ExportKind, books: ExportedBooks, today: Day): Iterable<CsvCell[]> {
  return { items: itemTable, sales: saleTable, expenses: expenseTable }[kind](books, today);
}

export const exportTable = (kind: ExportKind, books: ExportedBooks, today: Day): CsvCell[][] =>
  Array.from(exportRows(kind, books, today));
