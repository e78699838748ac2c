import type { Item } from '@booth/core/records';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/hooks/useStore';

/** Less any that were deleted. */
export const useItemsById = (ids: Iterable<string>): Item[] =>
  useAppSelector(({ sync }) => [...ids].flatMap((id) => sync.books.row('items', id) ?? []), shallowEqual);
