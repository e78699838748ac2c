import type { Booth } from '@booth/core/records';
import { allKinds, chargesIn, expensesByKind, nextCharges, type Charge } from '@booth/core/reports/expenses';
import { formatRange, rangeOf, upToToday, type Period } from '@booth/core/reports/periods';
import { inBooths } from '@booth/core/reports/rows';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { Heading } from '@/components/Heading';
import { HeroCard } from '@/components/HeroCard';
import { Stack } from '@/components/Stack';
import { floatingClearance, space } from '@/constants/layout';
import { useRows } from '@/hooks/useBooks';
import { useMoneyFormat } from '@/hooks/useCurrency';
import { useToday } from '@/hooks/useToday';
import { PeriodChips } from '../money/PeriodChips';
import { useReportRows } from '../money/useReportRows';
import { ArchivedRentNotices } from './ArchivedRentNotices';
import { ExpenseCard } from './ExpenseCard';

interface ExpenseListProps {
  booths: readonly Booth[];
  period: Period;
  onChangePeriod: (period: Period) => void;
}

export function ExpenseList({ booths, period, onChangePeriod }: ExpenseListProps) {
  const today = useToday();
  const money = useMoneyFormat();
  const range = rangeOf(period, today);
  const daysSoFar = upToToday(range, today);
  // A refused expense is listed, so that it can be mended, but is not in the total.
  const listed = useRows('expenses').filter(inBooths(booths));
  const totalCents = allKinds(expensesByKind(useReportRows(booths).expenses, daysSoFar));
  const coming = nextCharges(listed, today);

  const cardOf = ({ expense, day, amountCents }: Charge) => (
    <ExpenseCard
      expense={expense}
      amountCents={amountCents}
      day={day}
      boothName={booths.length > 1 ? booths.find(({ id }) => id === expense.boothId)?.name : undefined}
    />
  );

  return (
    <List
      data={chargesIn(listed, daysSoFar)}
      keyExtractor={({ expense, day }) => expense.id + day}
      renderItem={({ item }) => cardOf(item)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <PeriodChips period={period} today={today} onChange={onChangePeriod} />
          <HeroCard label={`Spent · ${formatRange(range)}`} figure={money(totalCents)} />
          <ArchivedRentNotices booths={booths} expenses={listed} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState
          icon="receipt-outline"
          title="Nothing spent in this period"
          hint={
            listed.length > 0
              ? 'Choose another period, or add an expense.'
              : 'Add your rent once and it repeats every month. Supplies and travel go here too.'
          }
        />
      }
      ListFooterComponent={
        <>
          {coming.length > 0 && <Heading style={styles.heading}>Coming up</Heading>}
          {coming.map((charge) => (
            <View key={charge.expense.id}>{cardOf(charge)}</View>
          ))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingBottom: floatingClearance },
  header: { marginBottom: space.xs },
  heading: { marginTop: space.lg },
});
