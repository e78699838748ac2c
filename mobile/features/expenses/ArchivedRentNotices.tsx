import type { Booth, Expense } from '@booth/core/records';
import { expenseKindNames } from '@booth/core/reports/expenses';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/Notice';

interface ArchivedRentNoticesProps {
  booths: readonly Booth[];
  expenses: readonly Expense[];
}

/** Archiving a booth does not end its lease, so a charge that runs on is pointed out rather than stopped. */
export function ArchivedRentNotices({ booths, expenses }: ArchivedRentNoticesProps) {
  const navigation = useNavigation();
  return booths
    .filter(({ archived }) => archived)
    .flatMap((booth) =>
      expenses
        .filter(({ boothId, monthly, endMonth }) => boothId === booth.id && monthly && endMonth === null)
        .map(({ id, kind }) => (
          <Notice
            key={id}
            tone="amber"
            message={`${booth.name} is archived, but “${expenseKindNames[kind]}” is still charged every month.`}
            action={{
              label: 'Set its last month',
              onPress: () => navigation.navigate('ExpenseForm', { expenseId: id }),
            }}
          />
        )),
    );
}
