import { randomUUID } from 'node:crypto';
import type { Rent } from '@booth/core/mall/records';
import type { BoothAccount, MallItem, MallOverview, NotificationsReply } from '@booth/core/mall/wire';
import { expect, it } from 'vitest';
import { photoForm, plainPicture } from '../photos/testing/pictures';
import { doMallChores } from '../reminders/mallChores';
import { accepted, addBooth, addItem, addSale, create, pull, saleOf, sendBatch } from '../testing/books';
import { openMall } from '../testing/mall';
import { describeOnEachEngine, type TestUser } from '../testing/server';

const MARCH = 'from=2026-03-01&to=2026-03-31';

async function uploadPhoto(user: TestUser) {
  const form = photoForm(await plainPicture(8, 8).jpeg().toBuffer());
  return (await accepted<{ photoUrl: string }>(user.post('/photos', form))).photoUrl;
}

describeOnEachEngine('the mall console', (start) => {
  it('records a sale once, with the mall’s fee and day, tells the vendor, and takes all that back', async () => {
    const { url, manager, staff, vendor, boothId } = await openMall(await start());
    const itemId = await addItem(vendor, boothId, { sku: 'L1' });
    const sale = {
      id: randomUUID(),
      ...saleOf(boothId, itemId, { priceCents: 1995, soldAt: '2026-03-01T05:30:00Z' }),
    };
    await Promise.all([1, 2].map(() => accepted(staff.post('/sales', sale, { 'idempotency-key': 'tap' }))));

    expect(await pull(vendor)).toMatchObject({
      items: [{ status: 'sold' }],
      sales: [{ feeCents: 200, soldOn: '2026-02-28', source: 'mall', recordedBy: staff.id }],
      notifications: [{ type: 'sale', refId: sale.id, message: 'Brass lamp sold for $19.95 at elm mall.' }],
    });
    expect(await accepted(staff.get(`${url}/sales?from=2026-02-28&to=2026-02-28`))).toMatchObject({
      sales: [{ title: 'Brass lamp', sku: 'L1' }],
    });

    await accepted(manager.delete(`/sales/${sale.id}`));
    expect((await pull(vendor)).items).toMatchObject([{ status: 'available' }]);
    expect(await accepted(vendor.get('/notifications'))).toMatchObject({
      notifications: [{ title: 'Sale deleted', refId: sale.id }],
      unreadCount: 1,
    });
  });

  it('does not restore an item removed from a mall booth', async () => {
    const { vendor, boothId } = await openMall(await start());
    const item = `/items/${await addItem(vendor, boothId)}`;
    await accepted(vendor.patch(item, { status: 'removed' }));
    const attempts = [
      await vendor.patch(item, { status: 'available' }),
      await vendor.patch(item, { quantity: 2 }),
      await vendor.post(`${item}/restocks`, { restockId: randomUUID(), units: 1 }),
    ];
    expect(attempts.map(({ statusCode }) => statusCode)).toEqual([403, 403, 403]);
  });

  it('takes a sale up to the mall’s midnight, and none after it', async () => {
    const { staff, boothId } = await openMall(await start());
    await addSale(staff, boothId, null, { soldAt: '2026-03-16T04:59:00Z' });
    for (const soldAt of ['2026-03-16T05:00:00Z', '9999-12-31T23:00:00-12:00']) {
      const reply = await staff.post('/sales', { id: randomUUID(), ...saleOf(boothId, null, { soldAt }) });
      expect(reply.json()).toMatchObject({ field: 'soldAt', message: 'Choose today or an earlier day.' });
    }
  });

  it('finds a SKU behind any number of an archived booth’s', async () => {
    const { url, manager, vendor, boothId, pairedBooth } = await openMall(await start());
    const find = { type: 'item.create', boothId, title: 'Spoon', priceCents: 100 };
    await sendBatch(
      vendor,
      Array.from({ length: 60 }, (_, index) => ({ ...find, id: randomUUID(), sku: `${1000 + index}` })),
    );
    await addItem(vendor, await pairedBooth(vendor), { sku: '1075' });
    await accepted(manager.patch(`${url}/booths/${boothId}`, { archived: true }));
    expect(await accepted(manager.get(`${url}/items?sku=10`))).toMatchObject({
      items: [{ sku: '1075', boothName: 'Booth 7' }],
    });
  });

  it('counts rent that credits cover as paid, until something is owed again', async () => {
    const { url, manager, boothId } = await openMall(await start());
    const march = { boothId, periodMonth: '2026-03', amountCents: 9000, dueDate: '2026-03-01' };
    const setRent = (amountCents: number) =>
      accepted<Rent>(manager.post(`${url}/rents`, { ...march, amountCents }));
    const { id, status } = await setRent(0);
    const change = async (fields: object) => (await manager.patch(`${url}/rents/${id}`, fields)).json();
    await create(manager, `${url}/credits`, { boothId, amountCents: 9000 });

    expect([status, (await setRent(9000)).status]).toEqual(['paid', 'overdue']);
    expect(await change({ creditsAppliedCents: 9000 })).toMatchObject({ status: 'paid' });
    expect(await change({ paid: false })).toMatchObject({ code: 'not_allowed' });
    expect(await change({ creditsAppliedCents: 8000 })).toMatchObject({ status: 'overdue' });
    await change({ paid: true });
    expect(await change({ creditsAppliedCents: 7000 })).toMatchObject({ status: 'paid' });
    expect([(await setRent(8500)).status, (await setRent(9500)).status]).toEqual(['paid', 'overdue']);
  });

  it('deletes a mistaken rent, frees its credits and tells the vendor', async () => {
    const { url, manager, vendor, boothId } = await openMall(await start());
    const april = { boothId, periodMonth: '2026-04', amountCents: 9000, dueDate: '2026-04-01' };
    const rent = `${url}/rents/${(await accepted<Rent>(manager.post(`${url}/rents`, april))).id}`;
    await create(manager, `${url}/credits`, { boothId, amountCents: 2500 });
    await accepted(manager.patch(rent, { creditsAppliedCents: 2000 }));

    await accepted(manager.delete(rent));

    expect(await accepted(vendor.get('/schedule'))).toMatchObject({ creditBalanceCents: 2500 });
    const { notifications } = await accepted<NotificationsReply>(vendor.get('/notifications'));
    expect(notifications.filter(({ type }) => type === 'rent')).toMatchObject([
      { title: 'Rent deleted', message: '$90.00 for Booth 7, April 2026, no longer counts.' },
    ]);
    expect((await manager.patch(rent, { paid: true })).statusCode).toBe(404);
    expect(await accepted(manager.post(`${url}/rents`, april))).toMatchObject({
      creditsAppliedCents: 0,
      deletedAt: null,
    });
  });

  it('finds a SKU in every booth that has it, and nothing of a vendor’s independent booth', async () => {
    const server = await start();
    const { url, staff, vendor, boothId, pairedBooth } = await openMall(server);
    const neighbour = await server.signIn('neighbour@example.com');
    const [shown, hidden] = [await uploadPhoto(vendor), await uploadPhoto(vendor)];
    await addItem(vendor, boothId, { sku: 'A70', photoUrl: shown });
    await addItem(vendor, boothId, { sku: 'a7' });
    await addItem(neighbour, await pairedBooth(neighbour), { sku: 'A7' });
    const privateId = await addItem(vendor, await addBooth(vendor), {
      sku: 'A7',
      title: 'Private',
      photoUrl: hidden,
    });

    const { items } = await accepted<{ items: MallItem[] }>(staff.get(`${url}/items?sku=A7`));
    expect(items.map(({ exact }) => exact)).toEqual([true, true, false]);
    expect(await accepted(staff.get(`${url}/items?sku=%25`))).toEqual({ items: [] });
    expect([(await staff.get(shown)).statusCode, (await staff.get(hidden)).statusCode]).toEqual([200, 404]);
    const refusal = await staff.post('/sales', { id: randomUUID(), ...saleOf(boothId, privateId) });
    expect(refusal.statusCode).toBe(404);
    expect(refusal.body).not.toContain('Private');
  });

  it('keeps rent, credits and payouts, and turns rent overdue at the mall’s midnight', async () => {
    const server = await start();
    const { url, manager, vendor, boothId } = await openMall(server);
    const march = { boothId, periodMonth: '2026-03', amountCents: 9000, dueDate: '2026-03-16' };
    await accepted(manager.post(`${url}/rents`, { ...march, amountCents: 8000 }));
    const rent = `${url}/rents/${(await accepted<Rent>(manager.post(`${url}/rents`, march))).id}`;
    await create(manager, `${url}/credits`, { boothId, amountCents: 2500 });
    await create(manager, `${url}/payouts`, {
      boothId,
      periodMonth: '2026-02',
      amountCents: 41_000,
      paidAt: '2026-03-05',
    });
    expect((await manager.patch(rent, { creditsAppliedCents: 2501 })).statusCode).toBe(422);
    await accepted(manager.patch(rent, { creditsAppliedCents: 2000 }));
    expect(await accepted(vendor.get('/schedule'))).toMatchObject({ enabled: true, creditBalanceCents: 500 });

    async function rentsAt(moment: string) {
      server.clock.now = new Date(moment);
      await Promise.all([doMallChores(server.context), doMallChores(server.context)]);
      return (await pull(vendor)).rents;
    }
    expect(await rentsAt('2026-03-16T23:59:00-05:00')).toMatchObject([{ amountCents: 9000, status: 'due' }]);
    expect(await rentsAt('2026-03-17T00:00:00-05:00')).toMatchObject([{ status: 'overdue' }]);
    await accepted(manager.patch(rent, { paid: true }));
    const { notifications } = await accepted<NotificationsReply>(vendor.get('/notifications'));
    expect(notifications.slice(0, 3).map(({ title }) => title)).toEqual([
      'Rent paid',
      'Rent overdue',
      'Rent due',
    ]);

    await accepted(manager.patch(url, { scheduleEnabled: false }));
    expect(await pull(vendor)).toMatchObject({
      memberships: [{ mall: { scheduleEnabled: false } }],
      payouts: [{ amountCents: 41_000 }],
    });
  });

  it('keeps the mall’s records whole, and nothing else, when a vendor deletes their account', async () => {
    const server = await start();
    const { url, manager, vendor, boothId } = await openMall(server);
    const photoUrl = await uploadPhoto(vendor);
    const secrets = { costCents: 7_654_321, source: 'Secret barn', photoUrl };
    await addSale(manager, boothId, await addItem(vendor, boothId, secrets));
    const ownBoothId = await addBooth(vendor);
    await addSale(vendor, ownBoothId, await addItem(vendor, ownBoothId, secrets));
    await create(manager, `${url}/payouts`, {
      boothId,
      periodMonth: '2026-02',
      amountCents: 100,
      paidAt: '2026-03-05',
    });
    await accepted(
      manager.post(`${url}/rents`, {
        boothId,
        periodMonth: '2026-03',
        amountCents: 9000,
        dueDate: '2026-03-31',
      }),
    );
    const mallRecords = () =>
      Promise.all([
        accepted<BoothAccount>(manager.get(`${url}/booths/${boothId}`)),
        accepted(manager.get(`${url}/sales?${MARCH}`)),
      ]);
    const before = await mallRecords();

    expect((await vendor.delete('/me')).statusCode).toBe(204);
    expect((await vendor.get('/sync')).statusCode).toBe(410);
    expect(await mallRecords()).toEqual(before);
    expect(before[0].months).toMatchObject([{ saleCount: 1, rentCents: 9000 }, { payoutCents: 100 }]);
    const { booths, members } = await accepted<MallOverview>(manager.get(url));
    expect(booths).toMatchObject([{ archived: true }]);
    expect(members.at(-1)).toMatchObject({ userId: vendor.id, email: null, status: 'revoked' });

    const { db, photos } = server.context;
    const stored = await Promise.all(
      (['records', 'users', 'outcomes'] as const).map((table) => db.selectFrom(table).selectAll().execute()),
    );
    for (const gone of [vendor.email, ':7654321', secrets.source, photoUrl, ownBoothId])
      expect(JSON.stringify(stored)).not.toContain(gone);
    expect(await photos.get(photoUrl.slice('/photos/'.length), 'full')).toBeNull();
    expect((await pull(await server.signIn(vendor.email))).booths).toEqual([]);
  });
});
