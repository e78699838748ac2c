import { groupsOf } from '@booth/core/groups';
import {
  itemsOfBooths,
  refineItems,
  shelfOf,
  type Refinements,
  type StatusChoice,
} from '@booth/core/inventory/filter';
import { itemSorter, type SortOrder } from '@booth/core/inventory/sort';
import type { Item } from '@booth/core/records';
import { itemSearcher, searchTextOf } from '@booth/core/search';
import { useEffect, useMemo, useState } from 'react';
import { useRows } from '@/hooks/useBooks';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useToday } from '@/hooks/useToday';
import { inIdleTurns } from '@/lib/idleTurns';

const itemsWarmedAtOnce = 10_000;

/** Folds the items' text ahead of the first keystroke. */
function useWarmSearch(items: readonly Item[]) {
  useEffect(
    () => inIdleTurns(groupsOf(items, itemsWarmedAtOnce).map((group) => () => group.forEach(searchTextOf))),
    [items],
  );
}

/** Each step is remembered on its own, so that a keystroke repeats only the search and the count. */
export function useShelf(order: SortOrder, refinements: Refinements, query: string, status: StatusChoice) {
  const everything = useRows('items');
  const { listed } = useBoothScope();
  const today = useToday();
  const [sortItems] = useState(itemSorter);
  const [searchItems] = useState(itemSearcher);

  const sorted = useMemo(
    () => sortItems(itemsOfBooths(everything, listed), order),
    [sortItems, everything, listed, order],
  );
  const refined = useMemo(() => refineItems(sorted, refinements, today), [sorted, refinements, today]);
  const found = useMemo(() => searchItems(refined, query), [searchItems, refined, query]);
  const shelf = useMemo(() => shelfOf(found, status), [found, status]);
  useWarmSearch(sorted);
  return { shelf, sorted };
}
