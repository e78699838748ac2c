import { withTags } from '../inventory/tags';
import { limits } from '../limits';
import { groupThousands } from '../money';
import { photoUrlsOf } from '../photos';
import type { Item } from '../records';
import type { CommandOf } from '../schemas/commands';
import { unitsLeft, withStockStatus } from '../stock';
import { openBooth, ownBooth, requireIndependent } from './booths';
import { withCover, withPhotos } from './itemPhotos';
import { withUniqueSku } from './itemSku';
import { requireRestorable, withStatus } from './itemStatus';
import { patched, type Run } from './run';

function withStockChecked(run: Run, item: Item, field: string): Item {
  const left = unitsLeft(item);
  if (left < 0) {
    run.refuse(
      'not_allowed',
      `The quantity must be at least ${item.quantity - left}, to cover what has gone.`,
      field,
    );
  }
  if (left > limits.quantity) {
    run.refuse('over_limit', `An item can have up to ${groupThousands(limits.quantity)} in stock.`, field);
  }
  if (item.status === 'removed' && left > 0) requireRestorable(run, ownBooth(run, item.boothId));
  return withStockStatus(item);
}

export function createItem(run: Run, command: CommandOf<'item.create'>): void {
  const { id, version, createdAt, updatedAt, deletedAt } = run.fresh('items', command.id);
  openBooth(run, command.boothId);
  run.refuseFuture(command.acquiredOn, 'acquiredOn');

  const item: Item = {
    id,
    version,
    createdAt,
    updatedAt,
    deletedAt,
    boothId: command.boothId,
    sku: command.sku ?? '',
    replacedSku: null,
    title: command.title,
    description: command.description ?? null,
    priceCents: command.priceCents,
    costCents: command.costCents ?? null,
    originalPriceCents: command.originalPriceCents ?? null,
    taggedPriceCents: command.taggedPriceCents ?? null,
    tags: withTags([], command.tags ?? []),
    photoUrl: command.photoUrl ?? null,
    morePhotoUrls: command.morePhotoUrls ?? [],
    status: command.status ?? 'available',
    quantity: command.quantity ?? 1,
    restocks: [],
    unitsSold: 0,
    removals: [],
    removedAt: null,
    removedReason: null,
    acquiredOn: command.acquiredOn ?? run.today,
    source: command.source ?? null,
  };
  const pictured = item.morePhotoUrls.length > 0 ? withPhotos(run, item, photoUrlsOf(item)) : item;
  run.put('items', withUniqueSku(run, pictured));
}

export function updateItem(run: Run, command: CommandOf<'item.update'>): void {
  const { status, removedReason, photoUrl, sku, tags, ...plainFields } = command;
  const before = run.existing('items', command.id);
  const booth = ownBooth(run, before.boothId);
  run.refuseFuture(command.acquiredOn, 'acquiredOn');

  let item = patched(before, { ...plainFields, tags: tags && withTags([], tags) });
  if (sku !== undefined && sku !== before.sku) item = { ...item, sku: sku ?? '', taggedPriceCents: null };
  if (item.boothId !== before.boothId) {
    for (const end of [booth, openBooth(run, item.boothId)]) {
      requireIndependent(run, end, 'Items move only between your independent booths.');
    }
  }
  if (item.boothId !== before.boothId || item.sku !== before.sku) item = withUniqueSku(run, item);
  if (item.quantity !== before.quantity) item = withStockChecked(run, item, 'quantity');
  if (photoUrl !== undefined) item = withCover(run, item, photoUrl);
  if (status) item = withStatus(run, item, booth, status);
  if (item.status === 'removed') item = patched(item, { removedReason });
  run.put('items', item);
}

export function restockItem(run: Run, { id, restockId, units, addedOn }: CommandOf<'item.restock'>): void {
  const item = run.existing('items', id);
  if (item.restocks.some((restock) => restock.id === restockId)) return;
  openBooth(run, item.boothId);
  run.refuseFuture(addedOn, 'addedOn');
  if (item.restocks.length >= limits.restocksPerItem) {
    run.refuse(
      'over_limit',
      `Stock can be added to an item ${limits.restocksPerItem} times. Duplicate it instead.`,
    );
  }
  const restocks = [...item.restocks, { id: restockId, addedOn: addedOn ?? run.today, units }];
  run.put('items', withStockChecked(run, { ...item, restocks }, 'units'));
}

export function deleteItem(run: Run, { id }: CommandOf<'item.delete'>): void {
  const item = run.existing('items', id);
  requireIndependent(
    run,
    ownBooth(run, item.boothId),
    'Items in a mall booth can be removed, but not deleted.',
  );
  if (run.ledger.rowsAt('sales', id).length > 0) {
    run.refuse('not_allowed', `“${item.title}” has sales, so it stays in your books.`);
  }
  run.delete('items', { ...item, photoUrl: null, morePhotoUrls: [] });
}
