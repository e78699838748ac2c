import { formatRange } from '@booth/core/reports/periods';
import { periodTotals } from '@booth/core/reports/totals';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { space } from '@/constants/layout';
import { SaleList } from '@/features/sales/list/SaleList';
import type { SalesFigure } from '@/features/sales/list/salesFigure';
import { SalesHero } from '@/features/sales/list/SalesHero';
import { useSalesList } from '@/features/sales/list/useSalesList';
import type { ScreenProps } from '../../navigation/routes';

const figureNames = { salesCents: 'Sales', feeCents: 'Fees', costCents: 'Cost of goods', netCents: 'Net' };
const figures = Object.keys(figureNames) as SalesFigure[];

export default function SalesBehindScreen({ route }: ScreenProps<'SalesBehind'>) {
  const { title, figure, range, boothIds } = route.params;
  const list = useSalesList(
    boothIds.map((id) => ({ id })),
    range,
    figure,
  );
  const header = (
    <View style={styles.header}>
      <SalesHero
        label={figureNames[figure]}
        totals={periodTotals(list.counted, range)}
        figure={figure}
        others={figures.filter((other) => other !== figure)}
      />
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
