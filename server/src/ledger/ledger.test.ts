import { randomUUID } from 'node:crypto';
import type { Command } from '@booth/core/schemas/commands';
import { unitsLeft } from '@booth/core/stock';
import type { BatchReply } from '@booth/core/wire';
import { expect, it } from 'vitest';
import { accepted, addBooth, addItem, addSale, create, pull, saleOf, sendBatch } from '../testing/books';
import { describeOnEachEngine } from '../testing/server';
import { runCommands } from './run';

const keyed = (key: string) => ({ 'idempotency-key': key });

describeOnEachEngine('writing', (start) => {
  async function withBooth() {
    const server = await start();
    const vendor = await server.signIn('vendor@example.com');
    return { ...server, vendor, boothId: await addBooth(vendor) };
  }

  it('takes a find through a sale and back, and the deleted sale does not echo', async () => {
    const { vendor, boothId } = await withBooth();
    const itemId = await addItem(vendor, boothId, { sku: '007' });
    const saleId = await addSale(vendor, boothId, itemId, {
      feeCents: 250,
      soldAt: '2026-02-28T23:30:00-08:00',
    });
    const sold = await pull(vendor);
    expect(sold.items).toMatchObject([{ sku: '007', status: 'sold', costCents: null }]);
    expect(sold.sales).toMatchObject([{ feeCents: 250, soldOn: '2026-02-28', source: 'self' }]);
    expect((await vendor.patch(`/items/${itemId}`, { status: 'removed' })).statusCode).toBe(422);

    const { version } = await accepted<{ version: number }>(
      vendor.delete(`/sales/${saleId}`, '', { 'content-type': 'application/json' }),
    );
    expect(await pull(vendor, sold.cursor)).toMatchObject({
      version,
      booths: [],
      items: [{ status: 'available' }],
      sales: [{ deletedAt: '2026-03-15T18:00:00.000Z' }],
    });
  });

  it('answers a retry as it did the first time, and changes nothing', async () => {
    const { vendor, boothId } = await withBooth();
    const itemId = await addItem(vendor, boothId);
    const url = `/items/${itemId}`;
    const first = await accepted(vendor.patch(url, { priceCents: 1000 }, keyed('a')));
    await accepted(vendor.patch(url, { priceCents: 1200 }, keyed('b')));

    expect(await accepted(vendor.patch(url, { priceCents: 1000 }, keyed('a')))).toEqual(first);
    const command = { priceCents: 1000, id: itemId, type: 'item.update' };
    const batch = await accepted<BatchReply>(vendor.post('/batch', { commands: [{ key: 'a', command }] }));
    expect(batch.outcomes).toMatchObject([first]);
    expect((await vendor.patch(url, { priceCents: 1 }, keyed('a'))).json()).toMatchObject({
      code: 'key_reused',
    });
    expect((await pull(vendor)).items).toMatchObject([{ priceCents: 1200 }]);
  });

  it('stores a sale once when its retries race, and sells the last unit once', async () => {
    const { vendor, boothId } = await withBooth();
    const sale = { id: randomUUID(), ...saleOf(boothId, null) };
    await Promise.all([1, 2, 3].map(() => accepted(vendor.post('/sales', sale, keyed('lost-reply')))));

    const itemId = await addItem(vendor, boothId);
    const rivals = await Promise.all(
      [1, 2].map(() => vendor.post('/sales', { id: randomUUID(), ...saleOf(boothId, itemId) })),
    );
    expect(rivals.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
    expect((await pull(vendor)).sales).toHaveLength(2);
  });

  it('keeps both of two edits to different fields, and both of two restocks', async () => {
    const { vendor, boothId } = await withBooth();
    const url = `/items/${await addItem(vendor, boothId)}`;
    await Promise.all([
      accepted(vendor.patch(url, { title: 'Étagère' })),
      accepted(vendor.patch(url, { costCents: 900 })),
      ...[2, 2].map((units) => accepted(vendor.post(`${url}/restocks`, { restockId: randomUUID(), units }))),
    ]);
    expect((await pull(vendor)).items).toMatchObject([
      { title: 'Étagère', costCents: 900, restocks: [{ units: 2 }, { units: 2 }] },
    ]);
  });

  it('lets a large batch that waited for the feed see what was stored meanwhile', async () => {
    const { vendor, boothId } = await withBooth();
    const id = await addItem(vendor, boothId);
    const edits = Array(60).fill({ type: 'item.update', id, priceCents: 100 });
    const restock = () => ({ type: 'item.restock', id, restockId: randomUUID(), units: 1 });

    await Promise.all([1, 2, 3, 4].map(() => sendBatch(vendor, [restock(), ...edits])));
    expect((await pull(vendor)).items.map(unitsLeft)).toEqual([5]);
  });

  it('runs a batch in order, and refuses only the commands at fault', async () => {
    const { vendor, boothId } = await withBooth();
    const id = randomUUID();
    const outcomes = await sendBatch(vendor, [
      { type: 'item.create', id, boothId, title: 'Bowl', priceCents: 900 },
      { type: 'item.create', id: randomUUID(), boothId, title: '', priceCents: 900 },
      { type: 'sale.create', id, ...saleOf(boothId, null) },
      { type: 'sale.create', id: randomUUID(), ...saleOf(boothId, id, { feeCents: 2501 }) },
      { type: 'sale.create', id: randomUUID(), ...saleOf(boothId, id) },
    ]);
    const page = await pull(vendor);
    expect(outcomes).toMatchObject([
      { status: 200 },
      { status: 400, field: 'title', message: 'Enter a title.' },
      { status: 404, field: 'id' },
      { status: 422, field: 'feeCents' },
      { status: 200, version: page.version },
    ]);
    expect(page.items).toMatchObject([{ id, status: 'sold' }]);
  });

  it('gives a find a fresh SKU when its own clashes, and refuses an edit that would clash', async () => {
    const { vendor, boothId } = await withBooth();
    await addItem(vendor, boothId, { sku: 'AB-1' });
    const id = randomUUID();
    const reply = await accepted(
      vendor.post('/items', { id, boothId, title: 'Jar', priceCents: 0, sku: 'ab-1' }),
    );
    expect(reply).toMatchObject({ notice: expect.stringContaining('SKU ab-1 is taken') });
    expect((await vendor.patch(`/items/${id}`, { sku: 'ab-1' })).json()).toMatchObject({
      code: 'duplicate_sku',
      field: 'sku',
    });
  });

  it('lets a second account read or change nothing of the first', async () => {
    const { vendor, boothId, signIn } = await withBooth();
    const photoUrl = `/photos/${randomUUID()}`;
    const itemId = await addItem(vendor, boothId, { photoUrl, quantity: 2 });
    const saleId = await addSale(vendor, boothId, itemId);
    const expenseId = await create(vendor, '/expenses', {
      boothId,
      kind: 'rent',
      amountCents: 100,
      spentOn: '2026-03-01',
    });
    const before = await pull(vendor);

    const other = await signIn('other@example.com');
    const ownBoothId = await addBooth(other);
    const ownItemId = await addItem(other, ownBoothId);
    const outcomes = await sendBatch(other, [
      { type: 'profile.update', id: vendor.id, currency: 'EUR' },
      { type: 'booth.create', id: boothId, name: 'Mine now' },
      { type: 'item.create', id: itemId, boothId: ownBoothId, title: 'Mine now', priceCents: 1 },
      { type: 'item.update', id: ownItemId, boothId },
      { type: 'item.addPhoto', id: ownItemId, photoUrl },
      { type: 'sale.create', id: saleId, ...saleOf(ownBoothId, null) },
      { type: 'sale.create', id: randomUUID(), ...saleOf(ownBoothId, itemId) },
      { type: 'expense.delete', id: expenseId },
    ]);
    expect(new Set(outcomes.map(({ status }) => status))).toEqual(new Set([404]));
    expect(await pull(vendor)).toEqual(before);
    expect(JSON.stringify(await pull(other))).not.toMatch(
      new RegExp([boothId, itemId, saleId, photoUrl].join('|')),
    );
  });

  it('gives an id that two accounts ask for at once to one of them', async () => {
    const { vendor, signIn } = await withBooth();
    const booth = { id: randomUUID(), name: 'Corner' };
    const users = [vendor, await signIn('other@example.com')];
    const replies = await Promise.all(users.map((user) => user.post('/booths', booth)));
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 404]);
  });

  it('names the limit or the field when it refuses', async () => {
    const { vendor, boothId } = await withBooth();
    const booths = Array.from({ length: 49 }, () => ({
      type: 'booth.create',
      id: randomUUID(),
      name: 'More',
    }));
    await sendBatch(vendor, booths);
    const refusals = await Promise.all([
      vendor.post('/booths', { id: randomUUID(), name: 'One too many' }),
      vendor.post('/items', { id: randomUUID(), boothId, title: 'Lamp', priceCents: 1.5 }),
      vendor.post('/batch', { commands: Array(501).fill({ key: 'k', command: {} }) }),
      vendor.post('/batch', { commands: [{ key: 'k', command: 'x'.repeat(600_000) }] }),
      vendor.post('/items', '{', { 'content-type': 'application/json' }),
    ]);
    expect(refusals.map((reply) => [reply.statusCode, reply.json()])).toMatchObject([
      [422, { message: 'An account can hold up to 50 booths.' }],
      [400, { field: 'priceCents', message: 'An amount must be whole cents.' }],
      [400, { message: 'A batch can hold up to 500 commands.' }],
      [413, { message: expect.stringContaining('512 KB') }],
      [400, { code: 'invalid' }],
    ]);
  });

  it('can restore removed units after a return is recorded and taken back', async () => {
    const { vendor, boothId } = await withBooth();
    const itemId = await addItem(vendor, boothId, { quantity: 3 });
    const sale = `/sales/${await addSale(vendor, boothId, itemId)}`;
    await accepted(vendor.patch(`/items/${itemId}`, { status: 'removed' }));
    for (const returnedOn of ['2026-03-15', null]) await accepted(vendor.patch(sale, { returnedOn }));
    expect((await pull(vendor)).items).toMatchObject([{ status: 'removed' }]);

    await accepted(vendor.patch(`/items/${itemId}`, { status: 'available' }));
    expect((await pull(vendor)).items.map(unitsLeft)).toEqual([2]);
  });

  it('stores none of a long run of commands when one is refused', async () => {
    const { vendor, boothId, context } = await withBooth();
    const commands = Array.from({ length: 1_200 }, (_, index): Command => {
      return {
        type: 'item.create',
        id: randomUUID(),
        boothId,
        title: 'Spoon',
        priceCents: 1,
        sku: `S${index % 1_100}`,
      };
    });
    const run = context.write((tx) => runCommands(tx, { userId: vendor.id, now: context.now() }, commands));
    await expect(run).rejects.toMatchObject({ code: 'duplicate_sku' });
    expect((await pull(vendor)).items).toEqual([]);
  });
});
