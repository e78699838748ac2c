import { randomUUID as newId } from 'node:crypto';
import { expect, it } from 'vitest';
import { states, twoPhones } from './testing/twoPhones';

it('keeps the later sale of a last unit, uncounted, until it is kept without the item', async () => {
  const { phone, other, item, sale, stored } = await twoPhones();
  const lamp = item({ costCents: 1000 });
  await phone.save(lamp);
  for (const each of [phone, other]) await each.sync();
  for (const each of [other, phone]) await each.save(sale(lamp.id));
  for (const each of [other, phone]) await each.sync();

  const { books, countedBooks, outbox } = phone.engine.snapshot;
  expect(outbox[0]?.delivery).toMatchObject({
    state: 'failed',
    problem: { message: '“Lamp” is already sold.' },
  });
  expect([books.list('sales').length, countedBooks.list('sales').length]).toEqual([2, 1]);
  await phone.engine.keepSaleWithoutItem(outbox[0]!.key);
  await phone.sync();
  expect((await stored()).sales.at(-1)).toMatchObject({ itemId: null, freeTitle: 'Lamp', costCents: 1000 });
});

it('holds back what names a failed create, and sends it once the create is fixed', async () => {
  const { phone, other, boothId, item, sale, stored } = await twoPhones();
  const annex = newId();
  await other.save({ type: 'booth.update', id: boothId, archived: true });
  await other.sync();
  const lamp = item();
  await phone.save(
    { type: 'booth.create', id: annex, name: 'Annex' },
    lamp,
    sale(lamp.id, { boothId: annex }),
  );
  await phone.sync();
  expect(states(phone)).toEqual(['failed', 'pending']);

  await phone.save({ type: 'item.update', id: lamp.id, boothId: annex });
  await phone.sync();
  expect([(await stored()).items, states(phone)]).toMatchObject([[{ boothId: annex, status: 'sold' }], []]);
});

/** The first phone has not heard that the other sold two of its three jars. */
async function afterTwoJarsSoldElsewhere({ soldOneFirst = false } = {}) {
  const scene = await twoPhones();
  const { phone, other, item, sale, stored } = scene;
  const jar = item({ title: 'Jar', quantity: 3 });
  const own = sale(jar.id, { priceCents: 700 });
  await phone.save(jar, ...(soldOneFirst ? [own] : []));
  for (const each of [phone, other]) await each.sync();
  await other.save(sale(jar.id, { quantity: 2 }));
  await other.sync();
  const storedOwn = async () => (await stored()).sales.find(({ id }) => id === own.id);
  const edit = (fields: object) => phone.save({ type: 'sale.update', id: own.id, ...fields });
  return { ...scene, jar, own, edit, storedOwn };
}

it('does not bring back, as refused, a sale that was deleted before it was sent', async () => {
  const { phone, own, storedOwn } = await afterTwoJarsSoldElsewhere();
  await phone.save({ ...own, quantity: 2 });
  await phone.save({ type: 'sale.delete', id: own.id });
  await phone.sync();
  expect([phone.books.row('sales', own.id), await storedOwn(), states(phone)]).toEqual([
    undefined,
    undefined,
    [],
  ]);
});

it('tries a refused sale again as it was last edited', async () => {
  const { phone, own, edit, storedOwn } = await afterTwoJarsSoldElsewhere();
  await phone.save({ ...own, quantity: 3 });
  await edit({ quantity: 2, priceCents: 1400 });
  await edit({ quantity: 1 });
  await phone.sync();
  expect(states(phone)).toEqual(['failed', 'pending', 'pending']);

  await phone.engine.retry(phone.outbox[0].key);
  await phone.sync();
  expect([await storedOwn(), states(phone)]).toMatchObject([{ quantity: 1, priceCents: 1400 }, []]);
});

it.each([
  ['discarded', { quantity: 1, priceCents: 700 }],
  ['tried again after a restock', { quantity: 3, priceCents: 2000 }],
  ['followed by a delete', { deletedAt: expect.any(String) }],
])('holds an edit behind the refused edit that it builds on, until that is %s', async (choice, expected) => {
  const { phone, jar, own, edit, storedOwn } = await afterTwoJarsSoldElsewhere({ soldOneFirst: true });
  await edit({ quantity: 3, priceCents: 2100 });
  await edit({ priceCents: 2000 });
  await phone.sync();
  expect(await storedOwn()).toMatchObject({ quantity: 1, priceCents: 700 });
  expect(phone.engine.snapshot.countedBooks.row('sales', own.id)).toEqual(await storedOwn());
  const [{ key, delivery }] = phone.outbox;
  expect(delivery).toMatchObject({ problem: { message: 'No more of “Jar” left.' } });

  if (choice === 'discarded') await phone.engine.discard(key, 'drop');
  else if (choice === 'followed by a delete') await phone.save({ type: 'sale.delete', id: own.id });
  else {
    await phone.save({ type: 'item.restock', id: jar.id, restockId: newId(), units: 2 });
    await phone.sync();
    await phone.engine.retry(key);
  }
  await phone.sync();
  expect([await storedOwn(), states(phone)]).toMatchObject([expected, []]);
});
