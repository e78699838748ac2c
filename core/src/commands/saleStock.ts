import type { Item, Sale } from '../records';
import { unitsLeft, withSalesCounted } from '../stock';
import type { Run } from './run';

function refuseShortage(run: Run, item: Item, sale: Sale): void {
  const left = unitsLeft(item);
  const isRaised = run.ledger
    .rowsAt('sales', item.id)
    .some(({ id, returnedOn }) => id === sale.id && !returnedOn);
  if (item.status === 'removed') {
    run.refuse('already_sold', `“${item.title}” was removed, so none are left to sell.`, 'itemId');
  } else if (isRaised) {
    run.refuse(
      'already_sold',
      `${left > 0 ? `Only ${left}` : 'No'} more of “${item.title}” left.`,
      'quantity',
    );
  } else if (left <= 0) {
    run.refuse('already_sold', `“${item.title}” is already sold.`, 'itemId');
  } else {
    run.refuse('already_sold', `Only ${left} of “${item.title}” left.`, 'quantity');
  }
}

/** Whether its last units went by being removed, so that Restore should bring them back. */
function wasRemovedLast({ removals, restocks }: Item, sales: readonly Sale[]): boolean {
  const removal = removals[removals.length - 1];
  const days = [...sales.map(({ soldOn }) => soldOn), ...restocks.map(({ addedOn }) => addedOn)];
  return removal !== undefined && days.every((day) => day <= removal.removedOn);
}

/** Recounts an item as it stands once this sale is stored. No sale may take it below zero. */
export function recountStock(run: Run, itemId: string, sale: Sale): void {
  const item = run.ledger.row('items', itemId);
  // A sale can be without its item while a phone is still pulling, or after a restore from backup.
  if (!item || item.deletedAt) return;
  const sales = run.ledger.rowsAt('sales', itemId).filter(({ id }) => id !== sale.id);
  if (sale.itemId === itemId && !sale.deletedAt) sales.push(sale);

  const recounted = withSalesCounted(item, sales);
  if (recounted.unitsSold > item.unitsSold && unitsLeft(recounted) < 0) refuseShortage(run, item, sale);
  if (recounted === item) return;
  const isReturnTakenBack = !sale.returnedOn && run.ledger.row('sales', sale.id)?.returnedOn;
  const isRemovedAgain = isReturnTakenBack && recounted.status === 'sold' && wasRemovedLast(item, sales);
  run.put('items', isRemovedAgain ? { ...recounted, status: 'removed', removedAt: run.now } : recounted);
}
