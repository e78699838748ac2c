import { photoUrlOf } from '@booth/core/photos';
import type { Command } from '@booth/core/schemas/commands';
import { randomUUID as newId } from 'node:crypto';
import { expect, it } from 'vitest';
import { plainPicture } from '../../../server/src/photos/testing/pictures';
import { lost, states, twoPhones } from './testing/twoPhones';

it('stores each sale once when a reply is lost', async () => {
  const { phone, sale, dropReplies, mend, stored } = await twoPhones();
  await phone.save(sale(null));
  dropReplies();
  await phone.sync();
  await phone.save(sale(null));
  mend();
  await phone.sync();
  expect([(await stored()).sales.length, phone.books.list('sales').length, states(phone)]).toEqual([
    2,
    2,
    [],
  ]);
});

it("does not let a late retry undo another phone's price", async () => {
  const { phone, other, item, dropReplies, mend } = await twoPhones();
  const { id } = (await phone.save(item()))[0]!.command;
  await phone.sync();
  await phone.save({ type: 'item.update', id, priceCents: 1000 });
  dropReplies();
  await phone.sync();
  await other.sync();
  await other.save({ type: 'item.update', id, priceCents: 1200 });
  await other.sync();
  mend();
  await phone.sync();
  expect(phone.books.row('items', id)?.priceCents).toBe(1200);
});

it('does not bring a deleted sale back', async () => {
  const { phone, item, sale } = await twoPhones();
  const lamp = item();
  const sold = sale(lamp.id);
  await phone.save(lamp, sold);
  await phone.sync();
  await phone.save({ type: 'sale.delete', id: sold.id });
  await phone.sync();
  expect([phone.books.list('sales'), phone.books.row('items', lamp.id)?.status]).toEqual([[], 'available']);
});

it('saves at once and stays pending behind a login page or a hung request', async () => {
  const { phone, line, item } = await twoPhones();
  line.interfere = async () =>
    new Response('<html>', { status: 403, headers: { 'content-type': 'text/html' } });
  await phone.save(item());
  for (let attempt = 0; attempt < 5; attempt++) expect(await phone.sync()).toBe('offline');
  line.interfere = () => new Promise(() => {});
  void phone.sync();
  await phone.save(item());
  expect(states(phone)).toEqual(['pending', 'pending']);
});

it('parks an entry that the server keeps failing on, sends the rest, and delivers it later', async () => {
  const { phone, line, item, mend, stored } = await twoPhones();
  const cursed = item({ title: 'Cursed' });
  await phone.save(item(), cursed, item(), { type: 'item.update', id: cursed.id, priceCents: 1 });
  line.interfere = async (request, send) =>
    (await request.clone().text()).includes('Cursed')
      ? Response.json({ code: 'internal', message: 'Failed' }, { status: 500 })
      : send(request);
  for (let attempt = 0; attempt < 3; attempt++) await phone.sync();
  expect([(await stored()).items.length, states(phone)]).toEqual([2, ['pending', 'pending']]);
  mend();
  await phone.sync();
  expect((await stored()).items.find(({ id }) => id === cursed.id)?.priceCents).toBe(1);
});

it('uploads a photo once, after two failures, and keeps the file until then', async () => {
  const photoId = newId();
  const files = new Map([[photoId, new Blob([new Uint8Array(await plainPicture().jpeg().toBuffer())])]]);
  const { world, phone, line, item, stored } = await twoPhones({
    waitingIds: async () => [...files.keys()],
    uploadPart: async (id) => files.get(id as typeof photoId) ?? null,
    release: async (id) => void files.delete(id as typeof photoId),
  });
  const failures = [lost, (request: Request) => world.deliver(request).then(lost)];
  line.interfere = (request, send) =>
    ((request.url.endsWith('/photos') && failures.shift()) || send)(request);
  await phone.save(item({ photoUrl: photoUrlOf(photoId) }));
  await phone.sync();

  const waitingAfterEachTry = [];
  for (let attempt = 0; attempt < 3; attempt++) {
    await phone.engine.uploadPhotos();
    waitingAfterEachTry.push(phone.engine.snapshot.photos.length);
  }
  expect([waitingAfterEachTry, files.size, (await stored()).items.length]).toEqual([[1, 1, 0], 0, 1]);
  expect(await world.context.db.selectFrom('photos').select('id').execute()).toEqual([{ id: photoId }]);
});

it('opens 10,000 items after a restart, and pulls again when one key is unreadable', async () => {
  const { phone, item, dropReplies, mend } = await twoPhones();
  await phone.save(...Array.from({ length: 10_000 }, () => item()));
  await phone.sync();
  const before = new Map(phone.disk.values);
  await phone.save(item());
  await phone.sync();
  const rewritten = [...phone.disk.values].filter(([key, value]) => before.get(key) !== value);
  expect(rewritten.map(([key]) => key.replace(/\d+/, 'N')).sort()).toEqual([
    'cache/bookmark',
    'cache/rows/N',
  ]);
  expect((await phone.restart()).books.list('items')).toHaveLength(10_001);

  dropReplies();
  await phone.save(item({ title: 'Waiting' }));
  phone.disk.values.set('cache/rows/7', '');
  await phone.restart();
  expect([states(phone), phone.books.list('items').at(-1)?.title]).toEqual([['pending'], 'Waiting']);
  mend();
  await phone.sync();
  expect([phone.books.list('items').length, states(phone)]).toEqual([10_002, []]);
});

it('stores a bulk action whole or not at all', async () => {
  const { phone, item } = await twoPhones();
  for (const writes of [0, 1, 2]) {
    phone.disk.writesUntilFull = writes;
    const result = await phone.engine.save(Array.from({ length: 120 }, () => item()));
    expect(result).toMatchObject({
      ok: false,
      refusal: { message: expect.stringContaining('Free some space') },
    });
    expect([phone.outbox.length, (await phone.restart()).outbox.length]).toEqual([0, 0]);
  }
});

it('lists after each save what a restart would list', async () => {
  const { phone, item, sale } = await twoPhones();
  const [first, second, third] = [item(), item(), item()];
  await phone.save(first, second);
  await phone.sync();
  const lists = () => [phone.books.list('items'), phone.books.list('sales')];

  const commands: Command[] = [
    third,
    { type: 'item.update', id: first.id, title: 'Vase' },
    sale(third.id),
    { type: 'item.delete', id: second.id },
  ];
  for (const command of commands) {
    const before = lists();
    await phone.save(command);
    const after = lists();
    expect(after).not.toEqual(before);
    await phone.restart();
    expect(lists()).toEqual(after);
  }
});

it('shows the same stored rows after a restart, whether they are asked for singly or listed', async () => {
  const { phone, other, item } = await twoPhones();
  // The last of them is alone in its chunk.
  const finds = Array.from({ length: 129 }, (_, index) => item({ title: `Find ${index}` }));
  await other.save(...finds);
  await other.sync();
  await phone.sync();

  await phone.restart();
  const found = (index: number) => phone.books.row('items', finds[index].id);
  const [first, last] = [found(0), found(128)];
  expect([first?.title, found(70)?.title, last?.title]).toEqual(['Find 0', 'Find 70', 'Find 128']);
  expect(phone.books.row('items', newId())).toBeUndefined();

  await other.save({ type: 'item.update', id: finds[70].id, title: 'Renamed' });
  await other.sync();
  await phone.sync();
  expect(found(70)?.title).toBe('Renamed');
  expect(phone.books.list('items')[0]).toBe(first);

  await phone.restart();
  expect(finds.map((_, index) => found(index))).toEqual(other.books.list('items'));
});
