/** Undo is an ordinary change back to the earlier values, so it works offline and after a sync alike. */
import { photoUrlsOf } from '../photos';
import type { Item } from '../records';
import { unitsLeft } from '../stock';
import { planFor, type ItemChange, type Plan } from './plan';

/** An item on either side of a removal or a markdown. */
export interface Undoable {
  id: string;
  before: Item;
  after: Item;
}

/** Leaves out what a sync restamps, and the removal's reason, which is asked for afterwards. */
const contentOf = (item: Item) =>
  JSON.stringify([
    [item.boothId, item.sku, item.title, item.description, item.tags, item.source, item.acquiredOn],
    [item.priceCents, item.originalPriceCents, item.costCents, item.taggedPriceCents],
    [item.status, item.unitsSold, unitsLeft(item), photoUrlsOf(item)],
  ]);

function changesBack({ before, after }: Undoable): ItemChange[] {
  if (after.status !== 'removed') {
    return [{ priceCents: before.priceCents, originalPriceCents: before.originalPriceCents }];
  }
  // Restoring always makes an item available.
  return before.status === 'offBooth'
    ? [{ status: 'available' }, { status: 'offBooth' }]
    : [{ status: 'available' }];
}

export const planUndo = (undoables: readonly Undoable[], itemNow: (id: string) => Item | undefined): Plan =>
  planFor(undoables, (undoable) => {
    const now = itemNow(undoable.id);
    const isUntouched = now && contentOf(now) === contentOf(undoable.after);
    return isUntouched ? changesBack(undoable) : 'It has changed since.';
  });
