import { plainAmount } from '@booth/core/money';
import type { Item, Sale } from '@booth/core/records';
import { unitsAcquired } from '@booth/core/stock';
import type { Line } from '../rows/line';

/**
 * A sold row of a stock sheet, cut down to what is not yet among the item's `sales`. Undefined if it adds
 * nothing, or if its figures do not show for certain what it adds.
 */
export function newlySold(line: Line, item: Item, sales: readonly Sale[]): Line | undefined {
  const { sale } = line;
  if (!sale || item.unitsSold === 0) return line;

  const quantity = sale.quantity - item.unitsSold;
  const shareOf = (cents: number) => Math.round((cents * quantity) / sale.quantity);
  const priceCents = shareOf(sale.priceCents);
  const recordedCents = sales.reduce(
    (sum, earlier) => sum + (earlier.returnedOn ? 0 : earlier.priceCents),
    0,
  );
  const isRunningTotal =
    line.item?.quantity === unitsAcquired(item) && recordedCents + priceCents === sale.priceCents;
  if (!isRunningTotal || quantity <= 0) return undefined;

  const change = `${item.unitsSold} of the ${sale.quantity} sold were already recorded, so this adds ${quantity} for ${plainAmount(priceCents)}.`;
  return {
    ...line,
    sale: { ...sale, quantity, priceCents, feeCents: sale.feeCents && shareOf(sale.feeCents) },
    changes: [...line.changes, change],
  };
}
