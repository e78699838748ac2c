import { monthOf, type Month } from '../calendar';
import type { Payout, Rent } from '../mall/records';
import { groupAt, inBooths, type CountedSale } from './rows';

export interface MallSummary {
  month: Month;
  saleCount: number;
  salesCents: number;
  feeCents: number;
  payoutCents: number;
  rentCents: number;
  creditsAppliedCents: number;
}

export interface MallRows {
  sales: readonly CountedSale[];
  payouts: readonly Payout[];
  rents: readonly Rent[];
}

/**
 * Each month in which these mall booths have a sale, payout or rent, newest first. A mall's sale carries
 * the mall's own day, and a payout or rent counts in the month that it is for.
 */
export function mallSummaries(rows: MallRows, booths: readonly { id: string }[]): MallSummary[] {
  const summaries = new Map<Month, MallSummary>();
  const summaryOf = (month: Month) =>
    groupAt(summaries, month, () => ({
      month,
      saleCount: 0,
      salesCents: 0,
      feeCents: 0,
      payoutCents: 0,
      rentCents: 0,
      creditsAppliedCents: 0,
    }));
  const isHere = inBooths(booths);

  for (const sale of rows.sales.filter(isHere)) {
    const summary = summaryOf(monthOf(sale.soldOn));
    summary.saleCount += 1;
    summary.salesCents += sale.priceCents;
    summary.feeCents += sale.feeCents;
  }
  for (const payout of rows.payouts.filter(isHere)) {
    summaryOf(payout.periodMonth).payoutCents += payout.amountCents;
  }
  for (const rent of rows.rents.filter(isHere)) {
    const summary = summaryOf(rent.periodMonth);
    summary.rentCents += rent.amountCents;
    summary.creditsAppliedCents += rent.creditsAppliedCents;
  }
  return [...summaries.values()].sort((a, b) => (a.month < b.month ? 1 : -1));
}
