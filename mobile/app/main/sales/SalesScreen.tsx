import { formatRange, rangeOf, type Period } from '@booth/core/reports/periods';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FloatingAction } from '@/components/FloatingAction';
import { Page } from '@/components/Page';
import { SearchField } from '@/components/SearchField';
import { Stack } from '@/components/Stack';
import { space } from '@/constants/layout';
import { PeriodChips } from '@/features/money/PeriodChips';
import { MallSyncNote } from '@/features/sales/list/MallSyncNote';
import { NoSales } from '@/features/sales/list/NoSales';
import { SaleList } from '@/features/sales/list/SaleList';
import { SalesHero } from '@/features/sales/list/SalesHero';
import { useSalesList } from '@/features/sales/list/useSalesList';
import { useWhileShown } from '@/hooks/useWhileShown';
import { useAskBooth } from '@/hooks/useAskBooth';
import { useToday } from '@/hooks/useToday';
import { selectBoothScope } from '@/lib/store/boothScope';

export default function SalesScreen() {
  const navigation = useNavigation();
  const askBooth = useAskBooth();
  const today = useToday();
  const { listed } = useWhileShown(selectBoothScope);
  const [period, setPeriod] = useState<Period>('thisMonth');
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const range = rangeOf(period, today);
  const list = useSalesList(listed, range, query);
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
          totals={list.totals}
        />
      )}
      {listed.some(({ mallId }) => mallId !== null) && <MallSyncNote />}
    </Stack>
  );
  const empty = (
    <NoSales
      range={range}
      isSearching={query !== ''}
      elsewhere={list.matches}
      canRecord={canRecord}
      onWiden={setPeriod}
    />
  );

  return (
    <Page layout="fill">
      <View style={styles.filters}>
        <View style={styles.searchRow}>
          <SearchField
            label="Search sales"
            placeholder="Search"
            value={typed}
            onChangeText={setTyped}
            boxStyle={styles.search}
          />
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
        </View>
        <PeriodChips period={period} today={today} onChange={setPeriod} />
      </View>
      <SaleList list={list} namesBooths={listed.length > 1} header={header} empty={empty} />
      {canRecord && (
        <FloatingAction
          label="Record sale"
          icon="add"
          onPress={() => open('SaleForm', 'Which booth made the sale?')}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  searchRow: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  search: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
