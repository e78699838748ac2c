import type { Month } from '@booth/core/calendar';
import type { Expense } from '@booth/core/records';
import { runsOn } from '@booth/core/reports/expenses';
import { useNavigation } from '@react-navigation/native';
import { showToast } from '@/components/Toast';
import { useRows } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useConfirm } from '@/hooks/useConfirm';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSave } from '@/hooks/useSave';
import { useToday } from '@/hooks/useToday';
import { draftOf, expenseCommands, newDraft } from './expenseDraft';

export function useExpenseForm(expense: Expense | undefined, month: Month | undefined) {
  const navigation = useNavigation();
  const today = useToday();
  const confirm = useConfirm();
  const saveCommands = useSave();
  const { selected } = useBoothScope();
  // Archived booths are offered too, because their last bills come after they close.
  const booths = useRows('booths').filter(({ mallId }) => mallId === null);
  const rents = useRows('expenses').filter((other) => other.kind === 'rent' && runsOn(other, today));

  const usualBoothId =
    (booths.length === 1 ? booths[0] : booths.find(({ id }) => id === selected?.id))?.id ?? null;
  const hasRent = rents.some(({ boothId }) => boothId === (usualBoothId ?? boothId));
  const form = useDraftForm(
    `expense/${expense?.id ?? 'new'}`,
    expense ? draftOf(expense, today, month) : newDraft(usualBoothId, hasRent, today),
  );
  const allowLeaving = useLeaveGuard(form.isDirty, form.discard);

  function leave(message: string) {
    allowLeaving();
    navigation.goBack();
    showToast({ message });
  }

  async function save() {
    if (await form.submit((read) => expenseCommands(read, form.id, form.values, expense)))
      leave('Expense saved');
  }

  async function remove({ id, monthly }: Expense) {
    const confirmed = await confirm({
      title: 'Delete this expense?',
      message: monthly
        ? 'Every month’s charge leaves your reports, past ones too. To stop it from now on, set its last month instead.'
        : 'It will leave your reports.',
      confirmLabel: 'Delete',
      tone: 'red',
    });
    if (!confirmed) return;
    const result = await saveCommands({ type: 'expense.delete', id });
    if (!result.ok) return showToast({ tone: 'red', message: result.refusal.message });
    form.discard();
    leave('Expense deleted');
  }

  const { kind, monthly, boothId } = form.values;
  const isSecondRent =
    !expense && kind === 'rent' && monthly && rents.some((rent) => rent.boothId === boothId);
  return { form, booths, isSecondRent, save, remove };
}
