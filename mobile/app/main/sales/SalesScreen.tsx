import { formatRange, rangeOf, type Period } from '@booth/core/reports/periods';
import { withoutCosts } from '@booth/core/reports/rows';
import { periodTotals } from '@booth/core/reports/totals';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FloatingAction } from '@/components/FloatingAction';
import { Page } from '@/components/Page';
import { SearchRow } from '@/components/SearchField';
import { Stack } from '@/components/Stack';
import { space } from '@/constants/layout';
import { PeriodChips } from '@/features/money/PeriodChips';
import { UnlessAccessEnded } from '@/features/pairing/UnlessAccessEnded';
import { MallSyncNote } from '@/features/sales/list/MallSyncNote';
import { NoSales } from '@/features/sales/list/NoSales';
import { SaleList } from '@/features/sales/list/SaleList';
import { SalesHero } from '@/features/sales/list/SalesHero';
import { useSalesList } from '@/features/sales/list/useSalesList';
import { useAskBooth } from '@/hooks/useAskBooth';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useToday } from '@/hooks/useToday';

export default function SalesScreen() {
  const navigation = useNavigation();
  const askBooth = useAskBooth();
  const today = useToday();
  const { listed } = useBoothScope();
  const [period, setPeriod] = useState<Period>('thisMonth');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const range = rangeOf(period, today);
  const list = useSalesList(listed, range, 'salesCents', query);
  const canRecord = listed.some(({ mallId, archived }) => mallId === null && !archived);

  async function open(screen: 'SaleForm' | 'Statement', question: string) {
    const boothId = await askBooth(question, 'independent');
    if (boothId) navigation.navigate(screen, { boothId });
  }

  const header = (
    <Stack gap="sm">
      {list.lines.length > 0 && (
        <SalesHero
          label={`${query ? 'Matching sales' : 'Sales'}, ${formatRange(range)}`}
          totals={periodTotals(withoutCosts(list.counted.sales), range)}
          figure="salesCents"
          others={['feeCents']}
        />
      )}
      {listed.some(({ mallId }) => mallId !== null) && <MallSyncNote />}
    </Stack>
  );
  const empty = (
    <UnlessAccessEnded>
      <NoSales
        range={range}
        isSearching={query !== ''}
        elsewhere={list.matches}
        canRecord={canRecord}
        onWiden={setPeriod}
      />
    </UnlessAccessEnded>
  );
  const recordSale = canRecord && (
    <FloatingAction
      label="Record sale"
      icon="add"
      onPress={() => open('SaleForm', 'Which booth made the sale?')}
    />
  );

  return (
    <Page layout="fill" floating={recordSale}>
      <View style={styles.filters}>
        <SearchRow label="Search sales" value={typed} onChangeText={setTyped}>
          {canRecord && (
            <Button
              label="Statement"
              spokenLabel="Enter a statement"
              icon="document-text-outline"
              variant="outline"
              size="small"
              onPress={() => open('Statement', 'Which booth is the statement for?')}
            />
          )}
        </SearchRow>
        <PeriodChips period={period} today={today} onChange={setPeriod} />
      </View>
      <SaleList list={list} namesBooths={listed.length > 1} header={header} empty={empty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
