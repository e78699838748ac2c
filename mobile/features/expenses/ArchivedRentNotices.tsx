import type { Booth, Expense } from '@booth/core/records';
import { expenseKindNames, runsOn } from '@booth/core/reports/expenses';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/Notice';
import { useToday } from '@/hooks/useToday';

interface ArchivedRentNoticesProps {
  booths: readonly Booth[];
  expenses: readonly Expense[];
}

/** Archiving a booth does not end its lease, so a charge that runs on is pointed out rather than stopped. */
export function ArchivedRentNotices({ booths, expenses }: ArchivedRentNoticesProps) {
  const navigation = useNavigation();
  const today = useToday();
  return booths
    .filter(({ archived }) => archived)
    .flatMap((booth) =>
      expenses
        .filter(({ boothId, endMonth }) => boothId === booth.id && endMonth === null)
        .filter((expense) => runsOn(expense, today))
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
