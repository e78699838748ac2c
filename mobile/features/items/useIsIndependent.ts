import type { Item } from '@booth/core/records';
import { useRows } from '@/hooks/useBooks';

/** Returns the test for an item in an independent booth, where removals can be taken back. */
export function useIsIndependent(): (item: Item) => boolean {
  const ids = new Set(useRows('booths').flatMap(({ id, mallId }) => (mallId === null ? id : [])));
  return (item) => ids.has(item.boothId);
}
