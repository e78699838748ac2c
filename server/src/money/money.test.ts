import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { accepted, addBooth, addItem, addSale, create, saleOf, sendBatch } from '../testing/books';
import { openMall } from '../testing/mall';
import { describeOnEachEngine } from '../testing/server';

describeOnEachEngine('GET /money', (start) => {
  it('totals any range, by month and by booth', async () => {
    const vendor = await (await start()).signIn('vendor@example.com');
    const barn = await create(vendor, '/booths', { name: 'Barn' });
    const loft = await create(vendor, '/booths', { name: 'Loft' });
    const itemId = await create(vendor, '/items', {
      boothId: barn,
      title: 'Lamp',
      priceCents: 2500,
      costCents: 1000,
    });
    await create(vendor, '/sales', {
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
    await create(vendor, '/sales', postcard);
    await vendor.delete(`/sales/${await create(vendor, '/sales', postcard)}`);
    await create(vendor, '/expenses', {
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

  it('counts a return of an earlier month’s sale, in an account of several pages', async () => {
    const vendor = await (await start()).signIn('vendor@example.com');
    const boothId = await addBooth(vendor);
    const itemId = await addItem(vendor, boothId);
    await addSale(vendor, boothId, itemId, { soldAt: '2026-01-05T12:00:00Z', returnedOn: '2026-03-02' });
    await sendBatch(
      vendor,
      Array.from({ length: 500 }, () => ({
        type: 'sale.create',
        id: randomUUID(),
        ...saleOf(boothId, null),
      })),
    );
    await accepted(vendor.patch(`/items/${itemId}`, { costCents: 700 }));

    expect(await accepted(vendor.get('/money?from=2026-03-01&to=2026-03-31'))).toMatchObject({
      saleCount: 500,
      returnCount: 1,
      salesCents: 499 * 2500,
      costCents: -700,
    });
  });

  it('gives a mall booth’s payouts, rent and summaries for the months that the range touches', async () => {
    const { vendor, manager, staff, url, boothId } = await openMall(await start());
    await create(staff, '/sales', {
      boothId,
      freeTitle: 'Quilt',
      priceCents: 8000,
      soldAt: '2026-03-01T05:30:00Z',
    });
    for (const periodMonth of ['2026-01', '2026-02']) {
      await create(manager, `${url}/payouts`, {
        boothId,
        periodMonth,
        amountCents: 7200,
        paidAt: '2026-03-05',
      });
      await create(manager, `${url}/rents`, {
        boothId,
        periodMonth,
        amountCents: 900,
        dueDate: '2026-03-20',
      });
    }
    const reply = await vendor.get(`/money?from=2026-02-15&to=2026-02-28&boothId=${boothId}`);
    expect(reply.json().booths).toMatchObject([
      {
        salesCents: 8000,
        payouts: [{ periodMonth: '2026-02' }],
        rents: [{ periodMonth: '2026-02', status: 'due' }],
        summaries: [{ month: '2026-02', saleCount: 1, feeCents: 800, payoutCents: 7200, rentCents: 900 }],
      },
    ]);
  });

  it('refuses a bad range, a stranger and another account’s booth', async () => {
    const server = await start();
    const boothId = await create(await server.signIn('vendor@example.com'), '/booths', { name: 'Barn' });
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
