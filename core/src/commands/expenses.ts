import { monthOf } from '../calendar';
import type { Expense } from '../records';
import type { CommandOf } from '../schemas/commands';
import { ownBooth, requireIndependent } from './booths';
import { patched, type Run } from './run';

/** A day still to come is allowed, because rent is often set up ahead; reports count it once it arrives. */
function putExpense(run: Run, expense: Expense): void {
  requireIndependent(run, ownBooth(run, expense.boothId), 'The mall keeps the rent of this booth.');
  if (!expense.monthly) return run.put('expenses', { ...expense, endMonth: null, amountChanges: [] });

  if (expense.endMonth && expense.endMonth < monthOf(expense.spentOn)) {
    run.refuse('not_allowed', 'The last month cannot be before the first.', 'endMonth');
  }
  run.put('expenses', expense);
}

export function createExpense(run: Run, command: CommandOf<'expense.create'>): void {
  putExpense(run, {
    ...run.fresh('expenses', command.id),
    boothId: command.boothId,
    kind: command.kind,
    amountCents: command.amountCents,
    spentOn: command.spentOn,
    note: command.note ?? null,
    monthly: command.monthly ?? false,
    endMonth: command.endMonth ?? null,
    amountChanges: [],
  });
}

export function updateExpense(run: Run, command: CommandOf<'expense.update'>): void {
  putExpense(run, patched(run.existing('expenses', command.id), command));
}

export function changeExpenseAmount(run: Run, command: CommandOf<'expense.changeAmount'>): void {
  const { fromMonth, amountCents } = command;
  const expense = run.existing('expenses', command.id);
  if (!expense.monthly) run.refuse('not_allowed', 'This expense does not repeat. Edit its amount instead.');

  if (fromMonth <= monthOf(expense.spentOn))
    return putExpense(run, { ...expense, amountCents, amountChanges: [] });
  const earlier = expense.amountChanges.filter((change) => change.fromMonth < fromMonth);
  putExpense(run, { ...expense, amountChanges: [...earlier, { fromMonth, amountCents }] });
}

export function deleteExpense(run: Run, { id }: CommandOf<'expense.delete'>): void {
  run.delete('expenses', run.existing('expenses', id));
}
