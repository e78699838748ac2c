/** The year summary as labelled lines, so that the screen and the shared file say the same thing. */
import { expenseKinds } from '../records';
import { expenseKindNames } from './expenses';
import type { CostValue } from './stockOnHand';
import type { YearSummary } from './yearSummary';

export interface YearLine {
  label: string;
  cents: number;
  /** A `total` is the lines above it, less those marked `less`. */
  role: 'plus' | 'less' | 'total';
  /** What the amount leaves out for want of a cost. */
  unknown?: { count: number; noun: 'sale' | 'piece' };
}

export interface YearSection {
  title: string;
  lines: YearLine[];
}

function stockLine(label: string, role: YearLine['role'], { cents, unknownUnits }: CostValue): YearLine {
  return { label, cents, role, unknown: { count: unknownUnits, noun: 'piece' } };
}

export function yearSections(summary: YearSummary): YearSection[] {
  const { stock, mallRentCents } = summary;
  const costOfGoods: YearLine = {
    label: 'Cost of goods',
    cents: summary.costCents,
    role: 'less',
    unknown: { count: summary.costUnknownCount, noun: 'sale' },
  };
  const expenses = expenseKinds.map((kind): YearLine => ({
    label: expenseKindNames[kind],
    cents: summary.expenses[kind],
    role: 'less',
  }));
  if (mallRentCents > 0)
    expenses.push({ label: 'Mall rent, after credits', cents: mallRentCents, role: 'less' });

  return [
    {
      title: 'Sales and net',
      lines: [
        { label: 'Sales before returns', cents: summary.salesCents + summary.returnsCents, role: 'plus' },
        { label: 'Returns', cents: summary.returnsCents, role: 'less' },
        { label: 'Fees', cents: summary.feeCents, role: 'less' },
        costOfGoods,
        { label: 'Net', cents: summary.netCents, role: 'total' },
      ],
    },
    {
      title: 'Rent and expenses',
      lines: [
        ...expenses,
        { label: 'After rent and expenses', cents: summary.afterExpensesCents, role: 'total' },
      ],
    },
    {
      title: 'Stock at cost',
      lines: [
        stockLine('Opening stock', 'plus', stock.opening),
        stockLine('Purchases', 'plus', stock.purchases),
        costOfGoods,
        stockLine('Removed', 'less', stock.removed),
        stockLine('Closing stock', 'total', stock.closing),
      ],
    },
  ];
}
