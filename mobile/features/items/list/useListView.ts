import { noRefinements, type ItemFilter, type StatusChoice } from '@booth/core/inventory/filter';
import type { SortOrder } from '@booth/core/inventory/sort';
import { useState } from 'react';
import { useBoothScope } from '@/hooks/useBoothScope';
import { useKept } from '@/hooks/useKept';

export type Layout = 'list' | 'grid';
export type ListView = ReturnType<typeof useListView>;

/** How the vendor has asked to see their items. Order and layout are remembered; the filter and search are not. */
export function useListView(asked: Partial<ItemFilter> | undefined) {
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusChoice>('all');
  const [refinements, setRefinements] = useState(noRefinements);
  const [order, setOrder] = useKept<SortOrder>('itemOrder');
  const [layout, setLayout] = useKept<Layout>('itemLayout');
  const offersRemoved = useBoothScope().listed.some(({ mallId }) => mallId === null);

  function show({ status = 'all', ...refined }: Partial<ItemFilter>) {
    setQuery('');
    setStatus(status);
    setRefinements({ ...noRefinements, ...refined });
  }

  const [lastAsked, setLastAsked] = useState<typeof asked>();
  if (asked && asked !== lastAsked) {
    setLastAsked(asked);
    show(asked);
  }

  return {
    query,
    setQuery,
    status: status === 'removed' && !offersRemoved ? 'all' : status,
    setStatus,
    offersRemoved,
    refinements,
    setRefinements,
    order: order ?? 'newest',
    setOrder,
    layout: layout ?? 'list',
    setLayout,
    show,
  };
}
