import { isWithin, yearRange, type Day } from '../calendar';
import type { Rent } from '../mall/records';
import { periodReport, type PeriodReport } from './periodReport';
import { upToToday, yearOf } from './periods';
import type { ReportRows } from './rows';
import { stockFlow, type StockFlow } from './stockFlow';

export interface YearSummary extends PeriodReport {
  year: number;
  /** Rent that fell due at connected malls, less work credits. It is part of `expensesCents`. */
  mallRentCents: number;
  stock: StockFlow;
}

export type AccountRows = ReportRows & { rents: readonly Rent[] };

/** For the whole account, mall booths included, because stock moves between booths. */
export function yearSummary(rows: AccountRows, year: number, today: Day): YearSummary {
  const range = yearRange(year);
  const report = periodReport(rows, range, today);
  const daysSoFar = upToToday(range, today);
  const mallRentCents = rows.rents
    .filter((rent) => isWithin(rent.dueDate, daysSoFar))
    .reduce((sum, rent) => sum + rent.amountCents - rent.creditsAppliedCents, 0);
  return {
    ...report,
    year,
    mallRentCents,
    expensesCents: report.expensesCents + mallRentCents,
    afterExpensesCents: report.afterExpensesCents - mallRentCents,
    stock: stockFlow(rows, range),
  };
}

/** The year of the account's oldest record, or this year when it has none. */
export function firstYear({ items, sales, expenses, rents }: AccountRows, today: Day): number {
  let first = today;
  for (const { acquiredOn } of items) if (acquiredOn < first) first = acquiredOn;
  for (const { soldOn } of sales) if (soldOn < first) first = soldOn;
  for (const { spentOn } of expenses) if (spentOn < first) first = spentOn;
  for (const { dueDate } of rents) if (dueDate < first) first = dueDate;
  return yearOf(first);
}
