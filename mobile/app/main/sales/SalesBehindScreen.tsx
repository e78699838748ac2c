import { formatRange } from '@booth/core/reports/periods';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { SaleList } from '@/features/sales/list/SaleList';
import { SalesHero } from '@/features/sales/list/SalesHero';
import { useSalesList } from '@/features/sales/list/useSalesList';
import type { ScreenProps } from '../../navigation/routes';

export default function SalesBehindScreen({ route }: ScreenProps<'SalesBehind'>) {
  const { title, range, boothIds } = route.params;
  const list = useSalesList(
    boothIds.map((id) => ({ id })),
    range,
  );
  const header = (
    <View style={styles.header}>
      <SalesHero label="Sales" totals={list.totals} showsNet />
    </View>
  );
  return (
    <Screen title={title} subtitle={formatRange(range)} layout="fill">
      <SaleList
        list={list}
        namesBooths={boothIds.length > 1}
        header={list.lines.length > 0 ? header : null}
        empty={
          <EmptyState
            icon="receipt-outline"
            title="No sales on these days"
            hint="Go back to choose another period."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.gutter } });
