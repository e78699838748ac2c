import { refineItems, type Refinements, type StatusChoice } from '@booth/core/inventory/filter';
import { filterFollower, shelfFollower, sortFollower } from '@booth/core/inventory/followers';
import type { SortOrder } from '@booth/core/inventory/sort';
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
  useEffect(() => {
    const warmTurn = (_: unknown, turn: number) => () =>
      items.slice(turn * itemsWarmedAtOnce, (turn + 1) * itemsWarmedAtOnce).forEach(searchTextOf);
    return inIdleTurns(Array.from({ length: Math.ceil(items.length / itemsWarmedAtOnce) }, warmTurn));
  }, [items]);
}

/**
 * Each step is remembered on its own, so that a keystroke repeats only the search and the count, and a save
 * looks only at the items that it changed.
 */
export function useShelf(order: SortOrder, refinements: Refinements, query: string, status: StatusChoice) {
  const everything = useRows('items');
  const { listed } = useBoothScope();
  const today = useToday();
  const [searchItems] = useState(itemSearcher);

  const sort = useMemo(() => sortFollower(order, listed), [order, listed]);
  const refine = useMemo(
    () => filterFollower(order, (items) => refineItems(items, refinements, today)),
    [order, refinements, today],
  );
  const search = useMemo(
    () => filterFollower(order, (items) => searchItems(items, query)),
    [order, searchItems, query],
  );
  const shelve = useMemo(() => shelfFollower(order, status), [order, status]);

  const sorted = sort(everything);
  useWarmSearch(sorted);
  return { shelf: shelve(search(refine(sorted))), sorted };
}
