import type { Shelf, StatusChoice } from '@booth/core/inventory/filter';
import { groupThousands } from '@booth/core/money';
import { createContext, use } from 'react';

/** The counts change at every key of a search. Through this they do so without drawing their chips again. */
export const StatusCounts = createContext<Partial<Shelf['counts']>>({});

export function StatusCount({ status }: { status: StatusChoice }) {
  return groupThousands(use(StatusCounts)[status] ?? 0);
}
