import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { TabProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/EmptyState';
import { FloatingAction } from '@/components/FloatingAction';
import { Page } from '@/components/Page';
import { FirstFind } from '@/features/items/list/FirstFind';
import { ItemList } from '@/features/items/list/ItemList';
import { ListTools } from '@/features/items/list/ListTools';
import { SearchAndStatus } from '@/features/items/list/SearchAndStatus';
import { SelectionBar } from '@/features/items/list/SelectionBar';
import { ShelfSummary } from '@/features/items/list/ShelfSummary';
import { ShownShelf } from '@/features/items/list/shownShelf';
import { UnfinishedFind } from '@/features/items/list/UnfinishedFind';
import { useAddItem } from '@/features/items/list/useAddItem';
import { useListView } from '@/features/items/list/useListView';
import { useSelection } from '@/features/items/list/useSelection';
import { useShelf } from '@/features/items/list/useShelf';
import { useItemsById } from '@/features/items/useItemsById';
import { FilterSheet, ItemActions, preloadSheets } from './sheets';

export default function ItemsScreen({ route }: TabProps<'Items'>) {
  const navigation = useNavigation();
  const view = useListView(route.params?.filter);
  const { shelf, sorted } = useShelf(view.order, view.refinements, view.query, view.status);
  const selection = useSelection();
  const addItem = useAddItem();
  const [isFiltering, setIsFiltering] = useState(false);
  const [actingOnIds, setActingOnIds] = useState<string[]>([]);
  const actingOn = useItemsById(actingOnIds);
  const { ids } = selection;
  const { show } = view;
  useEffect(() => preloadSheets(), []);

  if (sorted.length === 0) return <FirstFind />;

  const header = (
    <>
      <ListTools
        refinements={view.refinements}
        order={view.order}
        layout={view.layout}
        onRefine={view.setRefinements}
        onOrder={view.setOrder}
        onLayout={view.setLayout}
        onFilter={() => setIsFiltering(true)}
      />
      <ShelfSummary onSelect={ids ? undefined : () => selection.select([])} />
      <UnfinishedFind />
    </>
  );
  const selectionBar = ids && (
    <SelectionBar
      ids={ids}
      shown={shelf.items}
      onSelect={selection.select}
      onActions={() => setActingOnIds([...ids])}
      onStop={selection.stop}
    />
  );

  return (
    <Page
      layout="fill"
      footer={selectionBar}
      floating={!ids && <FloatingAction label="Add item" icon="add" onPress={addItem} />}
    >
      <ShownShelf value={shelf}>
        <SearchAndStatus view={view} />
        <ItemList
          items={shelf.items}
          layout={view.layout}
          tickedIds={ids}
          question={JSON.stringify([view.status, view.query, view.order, view.refinements])}
          isSearched={view.query !== ''}
          header={header}
          empty={
            <EmptyState
              icon="search-outline"
              title="No items match"
              hint={view.query ? 'Try fewer words, or another filter.' : 'Try another status or filter.'}
              action={{ label: 'Show all items', onPress: () => show({}) }}
            />
          }
          onOpen={(itemId) => navigation.navigate('ItemDetail', { itemId })}
          onMenu={(itemId) => setActingOnIds([itemId])}
          onToggle={selection.toggle}
        />
      </ShownShelf>
      {isFiltering && <FilterSheet items={sorted} view={view} onClose={() => setIsFiltering(false)} />}
      {actingOn.length > 0 && (
        <ItemActions items={actingOn} onClose={() => setActingOnIds([])} onDone={selection.stop} />
      )}
    </Page>
  );
}
