import { dayOf } from '../calendar';
import { boothFee, percentOf } from '../money';
import type { Booth, Sale } from '../records';
import type { CommandOf } from '../schemas/commands';
import { openBooth, ownBooth, requireIndependent } from './booths';
import { patched, type Run } from './run';
import { recountStock } from './saleStock';

const mallRecordsSales = 'The mall records the sales of this booth. Ask the mall to correct one.';

/** An item may have moved between independent booths since it was sold; a mall sells only from its own. */
function checkItemBooth(run: Run, booth: Booth, itemId: string): void {
  const item = run.existing('items', itemId, 'itemId');
  if (item.boothId === booth.id) return;
  if (booth.mallId || run.existing('booths', item.boothId).mallId) {
    run.refuse('not_allowed', `“${item.title}” belongs to another booth.`, 'itemId');
  }
}

function checkFigures(run: Run, sale: Sale): void {
  if (!sale.itemId && !sale.freeTitle)
    run.refuse('invalid', 'Choose an item, or type what was sold.', 'freeTitle');
  if (sale.feeCents > sale.priceCents)
    run.refuse('not_allowed', 'The fee cannot be more than the price.', 'feeCents');
  if (sale.returnedOn && sale.returnedOn < sale.soldOn) {
    run.refuse('not_allowed', 'A return cannot be earlier than its sale.', 'returnedOn');
  }
}

export function createSale(run: Run, command: CommandOf<'sale.create'>): void {
  const { mall, userId } = run.context;
  const { priceCents, soldAt, itemId = null, paidByCard = false } = command;
  const { id, version, createdAt, updatedAt, deletedAt } = run.fresh('sales', command.id);
  const booth = openBooth(run, command.boothId);
  if (!mall) requireIndependent(run, booth, mallRecordsSales);
  if (itemId) checkItemBooth(run, booth, itemId);

  const usualFee = mall ? percentOf(priceCents, mall.feePct) : boothFee(priceCents, booth, paidByCard);
  const returnedOn = mall ? null : (command.returnedOn ?? null);
  // Spelt out, because spreading into so large an object was the slowest step of a big import.
  const sale: Sale = {
    id,
    version,
    createdAt,
    updatedAt,
    deletedAt,
    boothId: booth.id,
    itemId,
    freeTitle: command.freeTitle ?? null,
    priceCents,
    feeCents: command.feeCents ?? usualFee,
    costCents: mall ? null : (command.costCents ?? null),
    quantity: command.quantity ?? 1,
    paidByCard,
    soldAt,
    soldOn: mall ? mall.dayOf(soldAt) : dayOf(soldAt),
    source: mall ? 'mall' : 'self',
    recordedBy: userId,
    returnedOn,
    feeRefunded: returnedOn !== null && command.feeRefunded === true,
  };
  run.refuseFuture(sale.soldOn, 'soldAt');
  run.refuseFuture(returnedOn, 'returnedOn');
  checkFigures(run, sale);
  run.put('sales', sale);
  if (itemId) recountStock(run, itemId, sale);
}

export function updateSale(run: Run, command: CommandOf<'sale.update'>): void {
  const before = run.existing('sales', command.id);
  requireIndependent(run, ownBooth(run, before.boothId), mallRecordsSales);

  const soldOn = command.soldAt && dayOf(command.soldAt);
  const sale = patched(before, { ...command, soldOn });
  sale.feeRefunded &&= sale.returnedOn !== null;
  const booth = sale.boothId === before.boothId ? ownBooth(run, sale.boothId) : openBooth(run, sale.boothId);
  requireIndependent(run, booth, mallRecordsSales);
  if (command.itemId) checkItemBooth(run, booth, command.itemId);
  run.refuseFuture(soldOn, 'soldAt');
  run.refuseFuture(command.returnedOn, 'returnedOn');
  checkFigures(run, sale);

  run.put('sales', sale);
  for (const itemId of new Set([before.itemId, sale.itemId])) if (itemId) recountStock(run, itemId, sale);
}

export function deleteSale(run: Run, { id }: CommandOf<'sale.delete'>): void {
  const sale = run.existing('sales', id);
  const booth = ownBooth(run, sale.boothId);
  if (run.context.mall?.role !== 'manager') {
    requireIndependent(run, booth, 'Only a mall manager can delete a sale that the mall recorded.');
  }
  run.delete('sales', sale);
  if (sale.itemId) recountStock(run, sale.itemId, { ...sale, deletedAt: run.now });
}
