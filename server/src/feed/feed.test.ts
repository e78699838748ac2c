import { randomUUID } from 'node:crypto';
import type { SyncPage } from '@booth/core/wire';
import { expect, it } from 'vitest';
import { newEpoch } from '../db/epoch';
import { runCommands } from '../ledger/run';
import { accepted, addBooth, addItem, pull } from '../testing/books';
import { describeOnEachEngine } from '../testing/server';

describeOnEachEngine('the feed', (start) => {
  it('cuts pages by size, and loses no row that changes between them', async () => {
    const { signIn, context } = await start();
    const vendor = await signIn('vendor@example.com');
    const boothId = await addBooth(vendor);
    const long = {
      type: 'item.create' as const,
      boothId,
      title: 'Lamp',
      priceCents: 1,
      description: '古'.repeat(5_000),
    };
    const finds = Array.from({ length: 320 }, () => ({ ...long, id: randomUUID() }));
    await context.write((tx) => runCommands(tx, { userId: vendor.id, now: context.now() }, finds));

    const reply = await vendor.get('/sync');
    const first = reply.json<SyncPage>();
    expect(reply.rawPayload.length).toBeLessThan(4 * 1024 * 1024);
    expect(first).toMatchObject({ more: true, latestVersion: 322 });
    for (const find of [finds[0], finds[319]])
      await accepted(vendor.patch(`/items/${find?.id}`, { priceCents: 2 }));

    const rest = await pull(vendor, first.cursor);
    expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(320);
    expect(rest.items.filter(({ priceCents }) => priceCents === 2)).toHaveLength(2);
    expect(await pull(vendor, rest.cursor)).toMatchObject({ cursor: rest.cursor, items: [], more: false });
  });

  it('gives each of two accounts its own pages when both pull from the same cursor', async () => {
    const { signIn, context } = await start();
    async function halfPulled(email: string, title: string) {
      const vendor = await signIn(email);
      const find = { type: 'item.create' as const, boothId: await addBooth(vendor), title, priceCents: 1 };
      const finds = Array.from({ length: 2_501 }, () => ({ ...find, id: randomUUID() }));
      await context.write((tx) => runCommands(tx, { userId: vendor.id, now: context.now() }, finds));
      return { vendor, title, cursor: (await vendor.get('/sync')).json<SyncPage>().cursor };
    }
    const first = await halfPulled('first@example.com', 'Child’s "étagère" \\ {NULL}');
    const second = await halfPulled('second@example.com', '古 🪑 \\u00e9');
    expect(second.cursor).toBe(first.cursor);

    for (const { vendor, title, cursor } of [first, second]) {
      expect((await pull(vendor, cursor)).items.map((item) => item.title)).toEqual([title, title, title]);
    }
  });

  it('skips nothing for a phone that pulls while others write', async () => {
    const { signIn } = await start();
    const vendor = await signIn('vendor@example.com');
    const boothId = await addBooth(vendor);
    const written: string[] = [];
    const writers = Array.from({ length: 6 }, async () => {
      for (let count = 0; count < 8; count++) {
        written.push(await addItem(vendor, boothId));
        await accepted(vendor.patch('/me', { currency: 'CAD' }));
      }
    });

    const seen = new Set<string>();
    let cursor = '';
    let isWriting = true;
    const done = Promise.all(writers).finally(() => (isWriting = false));
    for (let isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await pull(vendor, cursor);
      for (const { id } of page.items) seen.add(id);
      cursor = page.cursor;
    }
    await done;
    expect(seen).toEqual(new Set(written));
  });

  it('starts again, and holds back a batch, when the cursor is from before a restore', async () => {
    const { signIn, context } = await start();
    const vendor = await signIn('vendor@example.com');
    const id = await addBooth(vendor);
    const { cursor } = await pull(vendor);
    expect(await pull(vendor, `${cursor}0`)).toMatchObject({ reset: true });
    await context.write((tx) => tx.updateTable('meta').set({ value: newEpoch() }).execute());

    const commands = [{ key: 'rename', command: { type: 'booth.update', id, name: 'Renamed' } }];
    const refusal = await vendor.post('/batch', { cursor, commands });
    expect([refusal.statusCode, refusal.json().code]).toEqual([409, 'restored']);
    expect(await pull(vendor, cursor)).toMatchObject({ reset: true, booths: [{ name: 'Booth 14' }] });
    expect((await vendor.get('/sync?since=nonsense')).statusCode).toBe(400);
  });
});
