/** The rules worked the slow, obvious way: write every dated line out, then add up those in the range. */
import type { DayRange } from '../../calendar';
import type { Expense } from '../../records';
import { today, type RandomBooks } from './randomBooks';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const between =
  ({ from, to }: DayRange) =>
  (line: { day: string }) =>
    from <= line.day && line.day <= to;

function chargesOf(expense: Expense) {
  const { spentOn, kind, endMonth } = expense;
  if (!expense.monthly) return [{ day: spentOn, kind, cents: expense.amountCents }];
  const [year = 0, month = 0, date = 0] = spentOn.split('-').map(Number);
  return Array.from({ length: 36 }, (_, later) => {
    const daysInMonth = new Date(Date.UTC(year, month + later, 0)).getUTCDate();
    const day = new Date(Date.UTC(year, month - 1 + later, Math.min(date, daysInMonth)))
      .toISOString()
      .slice(0, 10);
    const { amountCents } = expense.amountChanges.findLast(({ fromMonth }) => fromMonth <= day) ?? expense;
    return { day, kind, cents: amountCents };
  }).filter(({ day }) => endMonth === null || day.slice(0, 7) <= endMonth);
}

export function naiveReport({ sales, items, expenses }: RandomBooks, range: DayRange) {
  const lines = sales
    .flatMap((sale) => {
      const item = items.find(({ id }) => id === sale.itemId);
      const unitCost = item ? item.costCents : sale.costCents;
      const cost = (unitCost ?? 0) * (item ? sale.quantity : 1);
      const { priceCents: price, feeCents: fee, returnedOn } = sale;
      const sold = { day: sale.soldOn, price, fee, cost, unknown: unitCost === null };
      if (!returnedOn) return [sold];
      return [
        sold,
        { day: returnedOn, price: -price, fee: sale.feeRefunded ? -fee : 0, cost: -cost, unknown: false },
      ];
    })
    .filter(between(range));
  const charges = expenses
    .flatMap(chargesOf)
    .filter(between(range))
    .filter(({ day }) => day <= today);
  const netCents = sum(lines.map(({ price, fee, cost }) => price - fee - cost));
  return {
    salesCents: sum(lines.map(({ price }) => price)),
    feeCents: sum(lines.map(({ fee }) => fee)),
    costCents: sum(lines.map(({ cost }) => cost)),
    netCents,
    costUnknownCount: lines.filter(({ unknown }) => unknown).length,
    expenses: { rent: sum(charges.filter(({ kind }) => kind === 'rent').map(({ cents }) => cents)) },
    afterExpensesCents: netCents - sum(charges.map(({ cents }) => cents)),
  };
}

/** Stock at cost when a day ends, from each item's dated comings and goings. */
export function naiveStock({ items, sales }: RandomBooks, lastDay: string): number {
  const unitsBy = (lines: { day: string; units: number }[]) =>
    sum(lines.filter(({ day }) => day <= lastDay).map(({ units }) => units));
  return sum(
    items.map((item) => {
      const itsSales = sales.filter(({ itemId }) => itemId === item.id);
      const [firstDay = ''] = [item.acquiredOn, ...itsSales.map(({ soldOn }) => soldOn)].sort();
      const arrivals = [
        { day: firstDay, units: item.quantity },
        ...item.restocks.map(({ addedOn, units }) => ({ day: addedOn, units })),
      ];
      const onHand = unitsBy([
        ...arrivals,
        ...item.removals.map(({ removedOn, units }) => ({ day: removedOn, units: -units })),
        ...itsSales.map(({ soldOn, quantity }) => ({ day: soldOn, units: -quantity })),
        ...itsSales.flatMap(({ returnedOn: day, quantity }) => (day ? [{ day, units: quantity }] : [])),
      ]);
      return Math.max(0, onHand) * (item.costCents ?? 0);
    }),
  );
}
