import type { Day, DayRange } from '../calendar';
import type { Booth, Expense } from '../records';
import { allKinds, expensesByKind, type ExpenseTotals } from './expenses';
import { rangeBefore, upToToday } from './periods';
import { groupAt, type CountedRows, type ReportRows } from './rows';
import { noTotals, periodTotals, totalsBy, type Totals } from './totals';

/** A period's sales figures, with rent and expenses beneath them. */
export interface PeriodReport extends Totals {
  expenses: ExpenseTotals;
  expensesCents: number;
  afterExpensesCents: number;
}

export type BoothReport = PeriodReport & { booth: Booth };

type MoneyRows = CountedRows & Pick<ReportRows, 'expenses'>;

function withExpenses(totals: Totals, rows: readonly Expense[], daysSoFar: DayRange): PeriodReport {
  const expenses = expensesByKind(rows, daysSoFar);
  const expensesCents = allKinds(expenses);
  return { ...totals, expenses, expensesCents, afterExpensesCents: totals.netCents - expensesCents };
}

export function periodReport(rows: MoneyRows, range: DayRange, today: Day): PeriodReport {
  return withExpenses(periodTotals(rows, range), rows.expenses, upToToday(range, today));
}

/** How far the net is above that of the period before, like for like. Null when nothing sold then. */
export function netChange(rows: MoneyRows, range: DayRange, today: Day) {
  const before = rangeBefore(range, today);
  const earlier = periodTotals(rows, before);
  if (earlier.saleCount === 0 && earlier.returnCount === 0) return null;
  return { before, cents: periodTotals(rows, range).netCents - earlier.netCents };
}

export const hasActivity = (report: PeriodReport): boolean =>
  report.saleCount > 0 || report.returnCount > 0 || report.expensesCents > 0;

/** One report for each of the booths, in their order. */
export function boothReports(
  rows: MoneyRows,
  booths: readonly Booth[],
  range: DayRange,
  today: Day,
): BoothReport[] {
  const totals = totalsBy(rows, range, (sale) => sale.boothId);
  const expenses = new Map<string, Expense[]>();
  for (const expense of rows.expenses) groupAt(expenses, expense.boothId, () => []).push(expense);
  return booths.map((booth) => ({
    ...withExpenses(
      totals.get(booth.id) ?? noTotals(),
      expenses.get(booth.id) ?? [],
      upToToday(range, today),
    ),
    booth,
  }));
}
