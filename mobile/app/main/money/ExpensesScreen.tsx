import { FloatingAction } from '@/components/FloatingAction';
import { Screen } from '@/components/Screen';
import { ExpenseList } from '@/features/expenses/ExpenseList';
import { useReportedBooths } from '@/features/money/useReportRows';
import type { ScreenProps } from '../../navigation/routes';

export default function ExpensesScreen({ navigation, route }: ScreenProps<'Expenses'>) {
  const { independent, name } = useReportedBooths();
  return (
    <Screen
      title="Rent and expenses"
      subtitle={name}
      layout="fill"
      floating={
        <FloatingAction label="Add expense" icon="add" onPress={() => navigation.navigate('ExpenseForm')} />
      }
    >
      <ExpenseList
        booths={independent}
        period={route.params.period}
        onChangePeriod={(period) => navigation.setParams({ period })}
      />
    </Screen>
  );
}
