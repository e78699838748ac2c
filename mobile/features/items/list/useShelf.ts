import {
  itemsOfBooths,
  refineItems,
  shelfOf,
  type Refinements,
  type StatusChoice,
} from '@booth/core/inventory/filter';
import { sortItems, type SortOrder } from '@booth/core/inventory/sort';
import type { Item } from '@booth/core/records';
import { searchItems, searchTextOf } from '@booth/core/search';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { whenIdle } from '@/lib/device/idle';

const noItems: readonly Item[] = [];
const itemsWarmedAtOnce = 10_000;

/** While another screen is in front, the list stays as it was and a save costs it nothing. */
function useItemsWhileInView(): readonly Item[] {
  const isInView = useIsFocused();
  return useAppSelector(
    ({ sync }) => (isInView ? sync.books.list('items') : noItems),
    (shown, latest) => !isInView || shown === latest,
  );
}

/** Folds the items' text ahead of the first keystroke. */
function useWarmSearch(items: readonly Item[]) {
  useEffect(() => {
    let cancel = whenIdle(() => warmFrom(0));
    function warmFrom(start: number) {
      const end = start + itemsWarmedAtOnce;
      items.slice(start, end).forEach(searchTextOf);
      if (end < items.length) cancel = whenIdle(() => warmFrom(end));
    }
    return () => cancel();
  }, [items]);
}

/** Each step is remembered on its own, so that a keystroke repeats only the search and the count. */
export function useShelf(order: SortOrder, refinements: Refinements, query: string, status: StatusChoice) {
  const everything = useItemsWhileInView();
  const { listed } = useBoothScope();
  const today = useToday();

  const sorted = useMemo(
    () => sortItems(itemsOfBooths(everything, listed), order),
    [everything, listed, order],
  );
  const refined = useMemo(() => refineItems(sorted, refinements, today), [sorted, refinements, today]);
  const shelf = useMemo(() => shelfOf(searchItems(refined, query), status), [refined, query, status]);
  useWarmSearch(sorted);
  return { shelf, sorted };
}
