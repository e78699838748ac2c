/**
 * A monthly series is charged once in each of its months, on its first charge's day of the month or
 * on the last day of a shorter one. Charges are counted by subtraction, never month by month, so a
 * range of any length takes the same work.
 */
import { addMonths, monthOf, sameDayIn, type Day, type DayRange, type Month } from '../calendar';
import type { Expense, ExpenseKind } from '../records';
import { monthNumber } from './periods';

export interface Charge {
  expense: Expense;
  day: Day;
  amountCents: number;
}

export type ExpenseTotals = Record<ExpenseKind, number>;

export const expenseKindNames: Record<ExpenseKind, string> = {
  rent: 'Rent',
  supplies: 'Supplies',
  travel: 'Travel',
  other: 'Other',
};

const newestFirst = (a: Charge, b: Charge) => Number(a.day < b.day) - Number(a.day > b.day);

/** What a series charges in a month, whether or not it is running then. */
export function amountIn(expense: Expense, month: Month): number {
  let { amountCents } = expense;
  for (const change of expense.amountChanges) if (change.fromMonth <= month) amountCents = change.amountCents;
  return amountCents;
}

/** The numbers of the first and last month whose charge falls in the range; last < first when none does. */
function chargedMonths({ spentOn, endMonth }: Expense, { from, to }: DayRange) {
  const firstInRange = monthNumber(from) + Number(sameDayIn(monthOf(from), spentOn) < from);
  const lastInRange = monthNumber(to) - Number(sameDayIn(monthOf(to), spentOn) > to);
  return {
    first: Math.max(firstInRange, monthNumber(spentOn)),
    last: endMonth === null ? lastInRange : Math.min(lastInRange, monthNumber(endMonth)),
  };
}

/** All that one expense charges in the range, days still to come included. */
function chargedIn(expense: Expense, range: DayRange): number {
  if (!expense.monthly) {
    return expense.spentOn >= range.from && expense.spentOn <= range.to ? expense.amountCents : 0;
  }
  const { first, last } = chargedMonths(expense, range);
  const chargesFrom = (month: number) => Math.max(0, last - Math.max(first, month) + 1);

  let { amountCents } = expense;
  let cents = amountCents * chargesFrom(first);
  for (const change of expense.amountChanges) {
    cents += (change.amountCents - amountCents) * chargesFrom(monthNumber(change.fromMonth));
    amountCents = change.amountCents;
  }
  return cents;
}

/** Pass the range through `upToToday` for a report: a charge counts only once its day has come. */
export function expensesByKind(expenses: readonly Expense[], range: DayRange): ExpenseTotals {
  const totals = { rent: 0, supplies: 0, travel: 0, other: 0 };
  for (const expense of expenses) totals[expense.kind] += chargedIn(expense, range);
  return totals;
}

export const allKinds = ({ rent, supplies, travel, other }: ExpenseTotals): number =>
  rent + supplies + travel + other;

/** Every charge in the range, newest first. */
export function chargesIn(expenses: readonly Expense[], range: DayRange): Charge[] {
  const charges: Charge[] = [];
  for (const expense of expenses) {
    const { spentOn, amountCents } = expense;
    if (expense.monthly) {
      const { first, last } = chargedMonths(expense, range);
      for (let number = first; number <= last; number++) {
        const month = addMonths(monthOf(spentOn), number - monthNumber(spentOn));
        charges.push({ expense, day: sameDayIn(month, spentOn), amountCents: amountIn(expense, month) });
      }
    } else if (spentOn >= range.from && spentOn <= range.to) {
      charges.push({ expense, day: spentOn, amountCents });
    }
  }
  return charges.sort(newestFirst);
}

/** The first charge after today, or null when there is none. */
function nextCharge(expense: Expense, today: Day): Charge | null {
  const { spentOn, endMonth } = expense;
  if (spentOn > today) return { expense, day: spentOn, amountCents: amountIn(expense, monthOf(spentOn)) };
  if (!expense.monthly) return null;
  const month = addMonths(monthOf(today), Number(sameDayIn(monthOf(today), spentOn) <= today));
  if (endMonth !== null && month > endMonth) return null;
  return { expense, day: sameDayIn(month, spentOn), amountCents: amountIn(expense, month) };
}

/** Each expense's next charge, soonest first. */
export const nextCharges = (expenses: readonly Expense[], today: Day): Charge[] =>
  expenses.flatMap((expense) => nextCharge(expense, today) ?? []).sort((a, b) => newestFirst(b, a));

/** Whether it is a series with a charge still to come. */
export const runsOn = (expense: Expense, today: Day): boolean =>
  expense.monthly && nextCharge(expense, today) !== null;
