import type { Item } from '@booth/core/records';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useStore';
import type { AppState } from '@/lib/store/store';

/** Less any that were deleted. */
export const itemsWithIds = ({ sync }: AppState, ids: Iterable<string>): Item[] =>
  [...ids].flatMap((id) => sync.books.row('items', id) ?? []);

export const useItemsById = (ids: Iterable<string>): Item[] =>
  useAppSelector((state) => itemsWithIds(state, ids), shallowEqual);
