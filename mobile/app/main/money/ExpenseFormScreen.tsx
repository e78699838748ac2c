import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ExpenseForm } from '@/features/expenses/ExpenseForm';
import { useRow } from '@/hooks/useBooks';
import type { ScreenProps } from '../../navigation/routes';

export default function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>) {
  const { expenseId, month } = route.params ?? {};
  const expense = useRow('expenses', expenseId);
  if (expense || !expenseId) return <ExpenseForm expense={expense} month={month} />;
  return (
    <Screen title="Expense">
      <EmptyState icon="receipt-outline" title="This expense was deleted" />
    </Screen>
  );
}
