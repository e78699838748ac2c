import { monthOf, type Day, type Month } from '@booth/core/calendar';
import { parseAmount, plainAmount } from '@booth/core/money';
import type { Expense, ExpenseKind } from '@booth/core/records';
import { amountIn } from '@booth/core/reports/expenses';
import type { Command } from '@booth/core/schemas/commands';
import { changedFields } from '@/lib/forms/changedFields';
import type { FieldReader } from '@/lib/forms/fieldReader';

export interface ExpenseDraft {
  boothId: string | null;
  kind: ExpenseKind;
  amount: string;
  spentOn: Day;
  note: string;
  monthly: boolean;
  endMonth: Month | null;
  /** The month whose amount a series' form opened with. */
  shownMonth: Month;
  /** When a series' new amount starts. */
  fromMonth: Month;
}

/** The first month of the amount that the form shows. */
export const startOfAmount = (
  { amountChanges }: Expense,
  { shownMonth, spentOn }: Pick<ExpenseDraft, 'shownMonth' | 'spentOn'>,
): Month =>
  amountChanges.filter(({ fromMonth }) => fromMonth <= shownMonth && fromMonth > monthOf(spentOn)).at(-1)
    ?.fromMonth ?? monthOf(spentOn);

/** The later rises, which a correction to an earlier amount leaves as they are. */
export const changesKept = ({ amountChanges }: Expense, draft: ExpenseDraft) =>
  amountChanges.filter(({ fromMonth }) => fromMonth > draft.shownMonth && fromMonth > draft.fromMonth);

/** Rent comes first, and once it is set up the next expense is more likely a one-off. */
export function newDraft(boothId: string | null, hasRent: boolean, today: Day): ExpenseDraft {
  return {
    boothId,
    kind: hasRent ? 'supplies' : 'rent',
    amount: '',
    spentOn: today,
    note: '',
    monthly: !hasRent,
    endMonth: null,
    shownMonth: monthOf(today),
    fromMonth: monthOf(today),
  };
}

/** A new figure for the amount now charged is taken as a rise from now, and one for any other as a correction. */
export function draftOf(expense: Expense, today: Day, shownMonth = monthOf(today)): ExpenseDraft {
  const { boothId, kind, spentOn, monthly, endMonth } = expense;
  const thisMonth = monthOf(spentOn > today ? spentOn : today);
  const start = startOfAmount(expense, { shownMonth, spentOn });
  const riseMonth = endMonth !== null && endMonth < thisMonth ? endMonth : thisMonth;
  const isChargedNow = start === startOfAmount(expense, { shownMonth: riseMonth, spentOn });
  return {
    boothId,
    kind,
    amount: plainAmount(amountIn(expense, shownMonth)),
    spentOn,
    note: expense.note ?? '',
    monthly,
    endMonth,
    shownMonth,
    fromMonth: isChargedNow ? riseMonth : start,
  };
}

export function changesSeriesAmount(expense: Expense, draft: ExpenseDraft): boolean {
  const typed = parseAmount(draft.amount);
  return expense.monthly && !(typed.ok && typed.cents === amountIn(expense, draft.shownMonth));
}

export function expenseCommands(
  read: FieldReader,
  id: string,
  draft: ExpenseDraft,
  expense: Expense | undefined,
): Command[] {
  const { boothId, kind, spentOn, note, monthly, fromMonth } = draft;
  if (boothId === null) read.fail('boothId', 'Choose a booth.');
  const amountCents = read.amount('amountCents', draft.amount);
  const endMonth = monthly ? draft.endMonth : null;
  const fields = { boothId: boothId ?? '', kind, spentOn, note, monthly, endMonth };
  if (!expense) return [{ type: 'expense.create', id, ...fields, amountCents }];

  const changed = changedFields(expense, expense.monthly ? fields : { ...fields, amountCents });
  const commands: Command[] = [];
  if (Object.keys(changed).length > 0) commands.push({ type: 'expense.update', id: expense.id, ...changed });
  if (changesSeriesAmount(expense, draft)) {
    if (endMonth !== null && fromMonth > endMonth)
      read.fail('fromMonth', 'Choose a month before this expense ends.');
    for (const change of [{ fromMonth, amountCents }, ...changesKept(expense, draft)])
      commands.push({ type: 'expense.changeAmount', id: expense.id, ...change });
  }
  return commands;
}
