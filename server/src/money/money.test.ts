import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { describeOnEachEngine, type TestUser } from '../testing/server';

async function add(vendor: TestUser, path: string, fields: object): Promise<string> {
  const id = randomUUID();
  const reply = await vendor.post(path, { id, ...fields });
  expect(reply.json()).toHaveProperty('version');
  return id;
}

describeOnEachEngine('GET /money', (start) => {
  it('totals any range, by month and by booth', async () => {
    const vendor = await (await start()).signIn('vendor@example.com');
    const barn = await add(vendor, '/booths', { name: 'Barn' });
    const loft = await add(vendor, '/booths', { name: 'Loft' });
    const itemId = await add(vendor, '/items', {
      boothId: barn,
      title: 'Lamp',
      priceCents: 2500,
      costCents: 1000,
    });
    await add(vendor, '/sales', {
      boothId: barn,
      itemId,
      priceCents: 2500,
      feeCents: 250,
      soldAt: '2026-02-28T23:30:00-08:00',
    });
    const postcard = {
      boothId: loft,
      freeTitle: 'Postcard',
      priceCents: 200,
      soldAt: '2026-03-01T10:00:00Z',
    };
    await add(vendor, '/sales', postcard);
    await vendor.delete(`/sales/${await add(vendor, '/sales', postcard)}`);
    await add(vendor, '/expenses', {
      boothId: barn,
      kind: 'rent',
      amountCents: 400,
      spentOn: '2026-01-31',
      monthly: true,
    });
    const money = async (query: string) => (await vendor.get(`/money?${query}`)).json();

    expect(await money('from=1900-01-01&to=9999-12-31')).toMatchObject({
      salesCents: 2700,
      feeCents: 250,
      costCents: 1000,
      netCents: 1450,
      costUnknownCount: 1,
      afterExpensesCents: 650,
      months: [
        { month: '2026-02', netCents: 1250 },
        { month: '2026-03', netCents: 200 },
      ],
      booths: [
        { boothId: barn, netCents: 1250, expensesCents: 800 },
        { boothId: loft, netCents: 200, expensesCents: 0 },
      ],
    });
    expect(await money(`from=2026-03-01&to=2026-03-31&boothId=${barn}&today=2026-03-31`)).toMatchObject({
      salesCents: 0,
      afterExpensesCents: -400,
      months: [],
    });
  });

  it('refuses a bad range, a stranger and another account’s booth', async () => {
    const server = await start();
    const boothId = await add(await server.signIn('vendor@example.com'), '/booths', { name: 'Barn' });
    const other = await server.signIn('other@example.com');
    const march = '/money?from=2026-03-01&to=2026-03-31';

    expect((await server.signedOut.get(march)).statusCode).toBe(401);
    expect((await other.get(`${march}&boothId=${boothId}`)).statusCode).toBe(404);
    expect((await other.get(march)).json()).toMatchObject({ netCents: 0, months: [], booths: [] });
    expect((await other.get('/money?from=2026-02-30&to=2026-03-31')).json()).toMatchObject({
      code: 'invalid',
      field: 'from',
    });
    expect((await other.get('/money?from=2026-03-02&to=2026-03-01')).json()).toMatchObject({
      code: 'invalid',
      field: 'to',
    });
  });
});
