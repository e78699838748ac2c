import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { describeOnEachEngine, type TestServer } from '../testing/server';
import { markRestored } from './marks';

/** A lamp from before the restore, and a way to offer later copies of it. */
async function restoredLamp(server: TestServer) {
  const vendor = await server.signIn('vendor@example.com');
  const [boothId, id] = [randomUUID(), randomUUID()];
  await vendor.post('/booths', { id: boothId, name: 'Booth 14' });
  await vendor.post('/items', { id, boothId, title: 'Lamp', priceCents: 100, sku: 'A-1' });
  const { cursor, items, booths } = (await vendor.get('/sync')).json();
  await server.context.write(markRestored);

  const rows = (fields: object) => [{ kind: 'items', row: { ...items[0], ...fields } }];
  return {
    vendor,
    id,
    cursor,
    rows,
    booth: booths[0],
    offer: async (fields: object) =>
      (await vendor.post('/recoveries', { cursor, rows: rows(fields) })).json(),
    items: async () => (await vendor.get('/sync')).json().items,
  };
}

describeOnEachEngine('recovery', (start) => {
  it('keeps the highest old version, in whatever order the phones come', async () => {
    const { vendor, cursor, offer, items } = await restoredLamp(await start());
    expect((await vendor.get(`/recoveries?cursor=${cursor}`)).json()).toEqual({ afterVersion: 3 });
    const replies = [];
    for (const version of [7, 9, 8, 9])
      replies.push((await offer({ version, priceCents: version })).recovered);
    expect([replies, await items()]).toMatchObject([[1, 1, 0, 0], [{ priceCents: 9 }]]);
  });

  it('yields to an edit made since the restore, and gives a clashing SKU a fresh one', async () => {
    const { vendor, id, offer, items } = await restoredLamp(await start());
    await vendor.patch(`/items/${id}`, { priceCents: 500 });
    await offer({ version: 9, priceCents: 9 });
    await offer({ id: randomUUID(), version: 10 });
    expect(await items()).toMatchObject([{ priceCents: 500, sku: 'A-1' }, { replacedSku: 'A-1' }]);
  });

  it("takes nothing that is another account's or a mall's", async () => {
    const server = await start();
    const { cursor, rows, booth, items } = await restoredLamp(server);
    const stranger = await server.signIn('stranger@example.com');
    const boothId = randomUUID();
    await stranger.post('/booths', { id: boothId, name: 'Mine' });
    const offered = [
      { kind: 'booths', row: booth },
      ...rows({ version: 9 }),
      ...rows({ version: 9, boothId }),
    ];
    expect((await stranger.post('/recoveries', { cursor, rows: offered })).json()).toEqual({ recovered: 0 });
    expect(await items()).toMatchObject([{ boothId: booth.id, version: 3 }]);

    const mallBooth = { kind: 'booths', row: { ...booth, id: randomUUID(), mallId: randomUUID() } };
    expect((await stranger.post('/recoveries', { cursor, rows: [mallBooth] })).statusCode).toBe(400);
  });
});
