import { localInstant, localDay } from '@booth/core/localTime';
import type { Command } from '@booth/core/schemas/commands';
import { dependantsOf, hasFailed, type OutboxEntry } from '../entry';
import type { Dice } from './dice';
import type { Phone } from './phone';

/** One action of a vendor's, on what their phone shows. Some are refused, as real ones are. */
export function someChange(phone: Phone, dice: Dice): Command[] {
  const anyId = (kind: 'booths' | 'items' | 'sales' | 'expenses') =>
    dice.pick(phone.books.list(kind))?.id ?? dice.id();
  const [boothId, id, saleId] = [anyId('booths'), anyId('items'), anyId('sales')];
  const cents = () => 1 + dice.below(9_999_999);
  const newItem = (): Command => ({
    type: 'item.create',
    id: dice.id(),
    boothId,
    title: 'Find',
    priceCents: cents(),
    quantity: 1 + dice.below(2),
    sku: dice.chance(30) ? `A-${dice.below(4)}` : undefined,
  });
  const newSale = (): Command => ({
    type: 'sale.create',
    id: dice.id(),
    boothId,
    itemId: id,
    priceCents: cents(),
    soldAt: localInstant(phone.now()),
  });
  const reprice = (itemId: string): Command => ({ type: 'item.update', id: itemId, priceCents: cents() });

  const changes: (() => Command | Command[])[] = [
    ...Array(4).fill(newItem),
    ...Array(4).fill(newSale),
    ...Array(3).fill(() => reprice(id)),
    () =>
      dice.chance(15)
        ? Array.from({ length: 70 }, newItem)
        : phone.books.list('items').map((item) => reprice(item.id)),
    () => ({ type: 'item.update', id, costCents: cents() }),
    () => ({ type: 'item.update', id, boothId }),
    () => ({ type: 'item.update', id, status: dice.pick(['available', 'offBooth', 'removed'] as const) }),
    () => ({ type: 'item.restock', id, restockId: dice.id(), units: 1 }),
    () => ({ type: 'sale.update', id: saleId, priceCents: cents() }),
    () => ({ type: 'sale.update', id: saleId, returnedOn: dice.chance(70) ? localDay(phone.now()) : null }),
    () => ({ type: 'sale.delete', id: saleId }),
    () => ({ type: 'booth.create', id: dice.id(), name: 'Annex' }),
    () => ({ type: 'booth.update', id: boothId, archived: dice.chance(50) }),
    () => ({
      type: 'expense.create',
      id: dice.id(),
      boothId,
      kind: 'rent',
      amountCents: cents(),
      spentOn: '2026-01-31',
    }),
    () => ({ type: 'expense.update', id: anyId('expenses'), amountCents: cents() }),
  ];
  return [dice.pick(changes)!()].flat();
}

/** Deals with one failed entry as a vendor might, and returns the entries that they chose to give up. */
export async function repairSomething(phone: Phone, dice: Dice): Promise<OutboxEntry[]> {
  const failed = dice.pick(phone.outbox.filter(hasFailed));
  if (!failed) return [];
  const givenUp = [failed, ...dependantsOf(phone.outbox, failed.key)];
  const choice = dice.pick(['retry', 'keepSale', 'keep', 'drop'] as const)!;
  const { engine } = phone;

  if (choice === 'retry' || choice === 'keepSale') {
    await (choice === 'retry' ? engine.retry(failed.key) : engine.keepSaleWithoutItem(failed.key)).catch(
      () => {},
    );
    return [];
  }
  await engine.discard(failed.key, choice).catch(() => {});
  const keepsSales = choice === 'keep' && failed.command.type === 'item.create';
  return givenUp.filter(({ command }) => !(keepsSales && command.type.startsWith('sale.')));
}
