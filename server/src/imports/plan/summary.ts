import type { ImportTotals, SampleRow } from '@booth/core/imports/wire';
import type { Ledger } from '@booth/core/ledger/ledger';
import type { Item, Sale } from '@booth/core/records';
import type { Line } from '../rows/line';

/** A line with the ids of the rows that it became. */
export interface SavedLine {
  line: Line;
  itemId?: string;
  saleId?: string;
}

export function totalsOf(items: readonly Item[], sales: readonly Sale[]): ImportTotals {
  return {
    items: items.length,
    itemPriceCents: items.reduce((sum, item) => sum + item.priceCents, 0),
    sales: sales.length,
    salePriceCents: sales.reduce((sum, sale) => sum + sale.priceCents, 0),
    feeCents: sales.reduce((sum, sale) => sum + sale.feeCents, 0),
    salesFromStock: sales.filter((sale) => sale.itemId).length,
  };
}

export function sampleOf({ line, itemId = '', saleId = '' }: SavedLine, ledger: Ledger): SampleRow {
  const [item, sale] = [ledger.row('items', itemId), ledger.row('sales', saleId)];
  return {
    row: line.row,
    title: ledger.row('items', sale?.itemId ?? '')?.title ?? line.title,
    item: item && {
      // A generated SKU differs between the preview and the commit.
      sku: item.sku === line.sku ? item.sku : null,
      priceCents: item.priceCents,
      costCents: item.costCents,
      quantity: item.quantity,
    },
    sale: sale && {
      soldOn: sale.soldOn,
      priceCents: sale.priceCents,
      feeCents: sale.feeCents,
      quantity: sale.quantity,
      fromStock: sale.itemId !== null,
    },
  };
}
