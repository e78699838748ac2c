import { monthRange, type Month } from '../calendar';
import { expensesByKind } from './expenses';
import type { ReportRows } from './rows';
import { periodTotals } from './totals';

export interface RentCover {
  rentCents: number;
  /** How much of the rent the month's net pays for: from 0 to all of it. */
  coveredCents: number;
  /** The net still needed, which is more than the rent after a loss. 0 once covered. */
  toGoCents: number;
}

/**
 * The month's net set against its rent, or null when it has no rent. Rent due later in the month is
 * included, because it is what the vendor is selling towards.
 */
export function rentCovered(rows: Omit<ReportRows, 'items'>, month: Month): RentCover | null {
  const range = monthRange(month);
  const rentCents = expensesByKind(rows.expenses, range).rent;
  if (rentCents === 0) return null;
  const { netCents } = periodTotals(rows, range);
  return {
    rentCents,
    coveredCents: Math.max(0, Math.min(netCents, rentCents)),
    toGoCents: Math.max(0, rentCents - netCents),
  };
}
