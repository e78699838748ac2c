import type { Booth, Item } from '../records';
import { unitsLeft, withStockStatus } from '../stock';
import { requireIndependent } from './booths';
import type { Run } from './run';

export const requireRestorable = (run: Run, booth: Booth): void =>
  requireIndependent(run, booth, 'Items removed from a mall booth cannot be restored. Add the find again.');

/** The moves a vendor makes by hand. Only a sale moves an item to or from Sold. */
export function withStatus(
  run: Run,
  item: Item,
  booth: Booth,
  status: Exclude<Item['status'], 'sold'>,
): Item {
  if (status === item.status) return item;

  if (item.status === 'sold') {
    const what = status === 'removed' ? 'so it cannot be removed' : 'so none are left';
    run.refuse('not_allowed', `“${item.title}” is sold, ${what}. Delete or return its sale first.`, 'status');
    return item;
  }

  if (item.status === 'removed') {
    requireRestorable(run, booth);
    if (status !== 'available') {
      run.refuse('not_allowed', `“${item.title}” is removed. Restore it first.`, 'status');
      return item;
    }
    return withStockStatus({ ...item, removals: item.removals.slice(0, -1) });
  }

  if (status !== 'removed') return { ...item, status };
  const removal = { removedOn: run.today, units: unitsLeft(item) };
  return { ...item, status, removedAt: run.now, removals: [...item.removals, removal] };
}
