import { monthOf, type Day, type Month } from '@booth/core/calendar';
import { parseAmount, plainAmount } from '@booth/core/money';
import type { Expense, ExpenseKind } from '@booth/core/records';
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
  /** When a series' new amount starts. */
  fromMonth: Month;
}

const latestAmount = ({ amountCents, amountChanges }: Expense) =>
  amountChanges.at(-1)?.amountCents ?? amountCents;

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
    fromMonth: monthOf(today),
  };
}

export function draftOf(expense: Expense, today: Day): ExpenseDraft {
  const { boothId, kind, spentOn, monthly, endMonth } = expense;
  const thisMonth = monthOf(spentOn > today ? spentOn : today);
  return {
    boothId,
    kind,
    amount: plainAmount(latestAmount(expense)),
    spentOn,
    note: expense.note ?? '',
    monthly,
    endMonth,
    fromMonth: endMonth !== null && endMonth < thisMonth ? endMonth : thisMonth,
  };
}

export function changesSeriesAmount(expense: Expense, draft: ExpenseDraft): boolean {
  const typed = parseAmount(draft.amount);
  return expense.monthly && !(typed.ok && typed.cents === latestAmount(expense));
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
    commands.push({ type: 'expense.changeAmount', id: expense.id, fromMonth, amountCents });
  }
  return commands;
}
