import { monthOf, type Day } from '@booth/core/calendar';
import { formatDay } from '@booth/core/localTime';
import type { Expense } from '@booth/core/records';
import { expenseKindNames } from '@booth/core/reports/expenses';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { SyncMark } from '@/components/SyncMark';
import { space } from '@/constants/layout';
import { useSyncState } from '@/hooks/useSync';
import { Amount } from '../money/Amount';
import { expenseLooks } from './expenseLooks';

interface ExpenseCardProps {
  expense: Expense;
  amountCents: number;
  day: Day;
  /** Given when several booths are listed together. */
  boothName: string | undefined;
}

export function ExpenseCard({ expense, amountCents, day, boothName }: ExpenseCardProps) {
  const navigation = useNavigation();
  const syncState = useSyncState(expense.id);
  const when = formatDay(day) + (expense.monthly ? ' · Monthly' : '');
  return (
    <Card
      onPress={() => navigation.navigate('ExpenseForm', { expenseId: expense.id, month: monthOf(day) })}
      style={styles.card}
    >
      <Row
        {...expenseLooks[expense.kind]}
        title={expenseKindNames[expense.kind]}
        hint={[when, expense.note, boothName].filter(Boolean).join('\n')}
        trailing={
          <Stack gap="xs" style={styles.end}>
            <Amount cents={amountCents} />
            <SyncMark state={syncState} />
          </Stack>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.sm, padding: space.md },
  end: { alignItems: 'flex-end' },
});
