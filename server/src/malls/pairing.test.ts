import type { MallOverview, PairingReply } from '@booth/core/mall/wire';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { expect, it } from 'vitest';
import { accepted, addItem, addSale, pull } from '../testing/books';
import { openMall } from '../testing/mall';
import { describeOnEachEngine, type TestUser } from '../testing/server';

const redeem = (user: TestUser, code: string, headers = {}) =>
  user.post('/pairing/redeem', { code }, headers);

describeOnEachEngine('pairing', (start) => {
  it('forgives how the code is typed, and brings the rent and sales that the booth already had', async () => {
    const server = await start();
    const { url, manager, staff, newBooth, codeFor } = await openMall(server);
    const boothId = await newBooth('Case 22');
    await addSale(staff, boothId, null);
    await accepted(
      manager.post(`${url}/rents`, {
        boothId,
        periodMonth: '2026-03',
        amountCents: 9000,
        dueDate: '2026-03-31',
      }),
    );
    const newcomer = await server.signIn('newcomer@example.com');
    const { cursor } = await pull(newcomer);

    const code = await codeFor(boothId);
    const typed = ` ${code.slice(0, 4)} – ${code.slice(4)}`.toLowerCase();
    const key = { 'idempotency-key': 'pairing' };
    const reply = await accepted<PairingReply>(redeem(newcomer, typed, key));
    expect(reply).toMatchObject({ mall: { name: 'elm mall' }, booths: [{ name: 'Case 22' }] });
    expect(await accepted(redeem(newcomer, typed, key))).toEqual(reply);
    expect(await pull(newcomer, cursor)).toMatchObject({
      memberships: [{ role: 'vendor', status: 'active' }],
      booths: [{ id: boothId, vendorUserId: newcomer.id }],
      sales: [{ source: 'mall' }],
      rents: [{ amountCents: 9000 }],
    });
  });

  it('refuses an expired code and makes no membership', async () => {
    const server = await start();
    const { newBooth, codeFor } = await openMall(server);
    const code = await codeFor(await newBooth());
    server.clock.now = addHours(server.clock.now, 7 * 24);
    const late = await server.signIn('late@example.com');
    expect((await redeem(late, code)).json()).toMatchObject({
      message: 'Code expired, ask your mall for a new one',
    });
    expect((await pull(late)).memberships).toEqual([]);
  });

  it('gives a booth to one of several who race for it, by one code or by two', async () => {
    const server = await start();
    const { newBooth, codeFor } = await openMall(server);
    const boothId = await newBooth();
    const [first, second] = [await codeFor(boothId), await codeFor(boothId)];
    const replies = await Promise.all(
      [first, first, second].map(async (code, index) =>
        redeem(await server.signIn(`rival${index}@example.com`), code),
      ),
    );
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409, 409]);
  });

  it('ends a revoked vendor’s writes and codes, and restores them for the same account only', async () => {
    const server = await start();
    const { url, manager, vendor, boothId, codeFor } = await openMall(server);
    const itemId = await addItem(vendor, boothId);
    await accepted(manager.post(`${url}/members`, { email: vendor.email, role: 'manager' }));
    const spare = await codeFor(boothId);
    await accepted(manager.delete(`${url}/members/${vendor.id}`));

    expect((await vendor.patch(`/items/${itemId}`, { priceCents: 1 })).statusCode).toBe(403);
    expect((await redeem(vendor, spare)).statusCode).toBe(404);
    const code = await codeFor(boothId);
    expect((await redeem(await server.signIn('next@example.com'), code)).json()).toMatchObject({
      code: 'booth_taken',
    });
    await accepted(redeem(vendor, code));
    await accepted(vendor.patch(`/items/${itemId}`, { priceCents: 1 }));
    expect((await pull(vendor)).memberships).toMatchObject([{ role: 'vendor', status: 'active' }]);
  });

  it('never lowers an active role, or leaves a mall without a manager', async () => {
    const { url, manager, pairedBooth } = await openMall(await start());
    await pairedBooth(manager);
    expect((await accepted<MallOverview>(manager.get(url))).role).toBe('manager');
    expect((await manager.delete(`${url}/members/${manager.id}`)).statusCode).toBe(422);
    expect((await manager.post(`${url}/members`, { email: manager.email, role: 'staff' })).statusCode).toBe(
      422,
    );
  });

  it('allows ten wrong codes an hour, and then not even the right one', async () => {
    const server = await start();
    const { vendor, newBooth, codeFor } = await openMall(server);
    const code = await codeFor(await newBooth());
    const guesses = await Promise.all(Array.from({ length: 12 }, () => redeem(vendor, '00000000')));
    expect(guesses.filter(({ statusCode }) => statusCode === 404)).toHaveLength(10);
    expect((await redeem(vendor, code)).statusCode).toBe(429);
    server.clock.now = addDays(server.clock.now, 1);
    await accepted(redeem(vendor, code));
  });
});
