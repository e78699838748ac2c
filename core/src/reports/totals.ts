/**
 * A sale counts on its own day, and a return takes it back on the return's day. Every figure is a
 * plain sum, so months add up to the year and booths add up to the account.
 */
import { monthOf, type Day, type DayRange, type Month } from '../calendar';
import { groupAt, type CountedRows, type CountedSale, type ItemCosts } from './rows';
import { saleCost } from './saleProfit';

export interface Totals {
  /** After returns. */
  salesCents: number;
  feeCents: number;
  /** Known costs only. */
  costCents: number;
  /** Sales less fees less known costs. */
  netCents: number;
  saleCount: number;
  /** Sales made in the period whose cost is unknown. */
  costUnknownCount: number;
  returnsCents: number;
  returnCount: number;
}

export const noTotals = (): Totals => ({
  salesCents: 0,
  feeCents: 0,
  costCents: 0,
  netCents: 0,
  saleCount: 0,
  costUnknownCount: 0,
  returnsCents: 0,
  returnCount: 0,
});

function addSale(totals: Totals, { priceCents, feeCents }: CountedSale, costCents: number | null): void {
  totals.saleCount += 1;
  totals.salesCents += priceCents;
  totals.feeCents += feeCents;
  totals.netCents += priceCents - feeCents - (costCents ?? 0);
  if (costCents === null) totals.costUnknownCount += 1;
  else totals.costCents += costCents;
}

function addReturn(totals: Totals, sale: CountedSale, costCents: number | null): void {
  const refundedFeeCents = sale.feeRefunded ? sale.feeCents : 0;
  totals.returnCount += 1;
  totals.returnsCents += sale.priceCents;
  totals.salesCents -= sale.priceCents;
  totals.feeCents -= refundedFeeCents;
  totals.costCents -= costCents ?? 0;
  totals.netCents -= sale.priceCents - refundedFeeCents - (costCents ?? 0);
}

/** What one sale, or its return, adds to its day. */
export function lineTotals(kind: 'sale' | 'return', sale: CountedSale, itemsById: ItemCosts): Totals {
  const totals = noTotals();
  (kind === 'sale' ? addSale : addReturn)(totals, sale, saleCost(sale, itemsById));
  return totals;
}

/** Adds each sale and each return in the range to the totals that `totalsFor` picks. */
function tally(
  rows: CountedRows,
  { from, to }: DayRange,
  totalsFor: (sale: CountedSale, day: Day) => Totals,
): void {
  for (const sale of rows.sales) {
    const { soldOn, returnedOn } = sale;
    if (soldOn >= from && soldOn <= to) {
      addSale(totalsFor(sale, soldOn), sale, saleCost(sale, rows.itemsById));
    }
    if (returnedOn !== null && returnedOn >= from && returnedOn <= to) {
      addReturn(totalsFor(sale, returnedOn), sale, saleCost(sale, rows.itemsById));
    }
  }
}

export function periodTotals(rows: CountedRows, range: DayRange): Totals {
  const totals = noTotals();
  tally(rows, range, () => totals);
  return totals;
}

/** Totals for each key that has a sale or a return in the range. */
export function totalsBy(
  rows: CountedRows,
  range: DayRange,
  keyOf: (sale: CountedSale, day: Day) => string,
): Map<string, Totals> {
  const groups = new Map<string, Totals>();
  tally(rows, range, (sale, day) => groupAt(groups, keyOf(sale, day), noTotals));
  return groups;
}

export const totalsByMonth = (rows: CountedRows, range: DayRange): Map<Month, Totals> =>
  totalsBy(rows, range, (_sale, day) => monthOf(day));
