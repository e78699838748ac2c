import type { Item } from '@booth/core/records';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { List } from '@/components/List';
import { floatingClearance, maxWidth, space } from '@/constants/layout';
import { useBoothScope } from '@/hooks/useBoothScope';
import { usePullToRefresh } from '@/hooks/useSync';
import { ItemCard, type ItemHandlers } from './ItemCard';
import type { Layout } from './useListView';

const narrowestColumn = { list: 480, grid: 240 };
const fewestColumns = { list: 1, grid: 2 };

interface ItemListProps extends ItemHandlers {
  items: readonly Item[];
  layout: Layout;
  tickedIds: ReadonlySet<string> | null;
  /** The list goes back to its top whenever this changes. */
  question: string;
  isSearched: boolean;
  header: ReactElement;
  empty: ReactElement;
}

export function ItemList(props: ItemListProps) {
  const { items, layout, tickedIds, question, isSearched, header, empty, onOpen, onMenu, onToggle } = props;
  const pullToRefresh = usePullToRefresh();
  const { listed } = useBoothScope();
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor(Math.min(width, maxWidth.list) / (narrowestColumn[layout] * fontScale));
  const columns = Math.max(fewestColumns[layout], fitting);
  const boothNames = new Map(listed.length > 1 ? listed.map(({ id, name }) => [id, name]) : []);

  return (
    <List
      key={`${layout}${columns}`}
      question={[question, ...listed.map(idOf)].join()}
      isSearched={isSearched}
      data={items}
      numColumns={columns}
      renderItem={({ item }) => (
        <ItemCard
          item={item}
          layout={layout}
          boothName={boothNames.get(item.boothId)}
          ticked={tickedIds?.has(item.id)}
          onOpen={onOpen}
          onMenu={onMenu}
          onToggle={onToggle}
        />
      )}
      keyExtractor={idOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      {...pullToRefresh}
    />
  );
}

const idOf = ({ id }: { id: string }) => id;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter - space.xs, paddingBottom: floatingClearance },
});
