import { addMonths, lastDayOf, monthOf, monthRange, type Day, type DayRange, type Month } from '../calendar';
import { chargesIn } from './expenses';
import { monthNumber, upToToday } from './periods';
import type { ReportRows } from './rows';
import { noTotals, totalsByMonth, type Totals } from './totals';

export interface MonthFigures extends Totals {
  month: Month;
  afterExpensesCents: number;
}

const monthsShown = 12;

/**
 * The last month of the chart that goes with a period. The chart ends today for as long as that shows
 * the whole period, and otherwise at the end of the period's year, so tapping a bar never moves it.
 */
export function lastChartMonth({ from, to }: DayRange, today: Day): Month {
  if (monthNumber(today) - monthNumber(from) < monthsShown) return monthOf(today);
  const yearEnd = `${to.slice(0, 4)}-12`;
  return yearEnd < monthOf(today) ? yearEnd : monthOf(today);
}

/** Twelve months in order, the empty ones included. */
export function twelveMonths(rows: Omit<ReportRows, 'items'>, lastMonth: Month, today: Day): MonthFigures[] {
  const firstMonth = addMonths(lastMonth, 1 - monthsShown);
  const range = { from: monthRange(firstMonth).from, to: lastDayOf(lastMonth) };
  const totals = totalsByMonth(rows, range);
  const spent = new Map<Month, number>();
  for (const { day, amountCents } of chargesIn(rows.expenses, upToToday(range, today))) {
    spent.set(monthOf(day), (spent.get(monthOf(day)) ?? 0) + amountCents);
  }
  return Array.from({ length: monthsShown }, (_, index) => {
    const month = addMonths(firstMonth, index);
    const ofMonth = totals.get(month) ?? noTotals();
    return { ...ofMonth, month, afterExpensesCents: ofMonth.netCents - (spent.get(month) ?? 0) };
  });
}
