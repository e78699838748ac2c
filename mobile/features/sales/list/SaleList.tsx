import type { SaleLine } from '@booth/core/selling/saleLines';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '@/components/List';
import { floatingClearance, space } from '@/constants/layout';
import { usePullToRefresh } from '@/hooks/useSync';
import { DayHeading } from './DayHeading';
import { SaleRow } from './SaleRow';
import type { SalesList } from './useSalesList';

interface SaleListProps {
  list: SalesList;
  namesBooths: boolean;
  header: ReactElement | null;
  empty: ReactElement;
}

const keyOf = (line: SaleLine) => line.key;
const typeOf = (line: SaleLine) => (line.kind === 'day' ? 'day' : 'sale');

export function SaleList({
  list: { question, isSearched, lines, figure, dayTotals },
  namesBooths,
  header,
  empty,
}: SaleListProps) {
  const refresh = usePullToRefresh();
  return (
    <List
      question={question}
      isSearched={isSearched}
      {...refresh}
      data={lines}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({ item: line }) =>
        line.kind === 'day' ? (
          <DayHeading day={line.day} amountCents={dayTotals.get(line.day)?.[figure] ?? 0} />
        ) : (
          <SaleRow sale={line.sale} kind={line.kind} figure={figure} namesBooth={namesBooths} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: floatingClearance },
});
