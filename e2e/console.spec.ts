import { randomUUID } from 'node:crypto';
import type { MallOverview, PairingCode } from '@booth/core/mall/wire';
import type { SyncPage } from '@booth/core/wire';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab } from './support/browser';
import { button, field, tap, shown, words } from './support/controls';
import { openMall, startMall } from './support/mall';
import { expect, test } from './support/test';

test('staff pick between two booths’ SKUs, and a retry records one sale', async ({
  page,
  site,
  vendor,
  openApp,
}) => {
  const { url: mall, manager } = await startMall(site);
  const [east, west] = [randomUUID(), randomUUID()];
  await manager.post(`${mall}/booths`, { id: east, name: 'East' });
  await manager.post(`${mall}/booths`, { id: west, name: 'West' });
  await manager.post(`${mall}/members`, { email: 'staff@example.com' });
  const { code } = await manager.post<PairingCode>(`${mall}/pairing-codes`, { boothIds: [east, west] });
  await vendor.post('/pairing/redeem', { code });
  await vendor.addItem({ boothId: east, sku: '007', title: 'Jug' });
  await vendor.addItem({ boothId: west, sku: '007', title: 'Plate', priceCents: 1995, quantity: 5 });
  await vendor.addItem({ boothId: west, sku: 'K7M2QX', title: 'Lamp' });
  await openApp(await site.signIn('staff@example.com'));
  await expect(page.getByRole('button', { name: 'Mall sales' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Mall settings' })).toHaveCount(0);

  await tap(page, 'Record sale');
  await page.getByRole('searchbox').fill('007');
  await page.keyboard.press('Enter');
  await expect(words(page, 'More than one booth has this SKU')).toBeVisible();
  await tap(page, /^Plate/);
  await expect(field(page, 'Fee')).toHaveValue('2.00');
  await tap(page, 'One more');
  await expect(field(page, 'Sale price')).toHaveValue('39.90');
  await expect(field(page, 'Fee')).toHaveValue('3.99');
  await expectAccessible(page, ['light']);

  await page.route('**/sales', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, 'Save sale');
  await expect(words(page, 'This needs a connection')).toBeVisible();
  await tap(page, 'Save sale');
  await expect(words(page, 'Sold “Plate”.').first()).toBeVisible();

  await page.getByRole('searchbox').fill('k7m2qx');
  await page.keyboard.press('Enter');
  await field(page, 'Fee').fill('30');
  await tap(page, 'Save sale');
  await expect(field(page, 'Fee')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Fee').fill('1');
  await page.getByRole('button', { name: 'Save sale' }).dblclick();
  await expect(words(page, 'Sold “Lamp”.').first()).toBeVisible();
  expect(await vendor.rows('sales')).toMatchObject([
    { boothId: west, source: 'mall', quantity: 2, priceCents: 3990, feeCents: 399 },
    { priceCents: 2500, feeCents: 100 },
  ]);

  await tap(page, 'Back');
  await goOffline(page);
  await tap(page, /^Mall sales/);
  await expect(words(page, 'This needs a connection')).toBeVisible();
  await goOnline(page);
  await tap(page, 'Try again');
  await expect(words(page, '$39.90 · 2 × Plate')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Delete/ })).toHaveCount(0);
});

test('the till and the workdays say when a vendor has been revoked', async ({
  page,
  site,
  vendor,
  openApp,
}) => {
  const mall = await openMall(site);
  await mall.pair(vendor);
  await vendor.addItem({ boothId: mall.east, title: 'Jug', sku: '007' });
  await mall.manager.patch(mall.url, { scheduleEnabled: true });
  await mall.post('/workdays', { userId: vendor.id, date: '2026-03-28', shift: 'Morning' });
  await mall.manager.delete(`${mall.url}/members/${vendor.id}`);
  await openApp(mall.manager);

  await tap(page, /^Workdays/);
  await expect(shown(page, 'Mar 28, 2026 · Not covered')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, /^Record sale/);
  await page.getByRole('searchbox').fill('007');
  await tap(page, /^Jug/);
  await expect(words(page, 'This booth’s vendor was revoked')).toBeVisible();
});

test('a manager takes a booth from pairing to rent, payout and leaving', async ({
  page,
  site,
  vendor,
  openApp,
}) => {
  test.slow();
  const { url: mall, manager } = await startMall(site);
  const overview = () => manager.get<MallOverview>(mall);
  await openApp(manager);
  await openTab(page, 'Mall');

  await test.step('settings', async () => {
    await tap(page, /^Mall settings/);
    for (const name of ['Scheduling', 'Work credits']) {
      await page.getByRole('switch', { name }).click();
      await expect(page.getByRole('switch', { name })).toBeChecked();
    }
    await tap(page, 'Back');
  });

  await test.step('a booth and its pairing code', async () => {
    await tap(page, /^Booths/);
    await tap(page, 'Add booth');
    await tap(page, 'Save booth');
    await expect(words(page, 'Enter a booth name.')).toBeVisible();
    await field(page, 'Booth name').fill('East');
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
    await tap(page, 'Keep editing');
    await tap(page, 'Save booth');
    await tap(page, 'Pairing code');
    await page.getByRole('checkbox', { name: 'East' }).click();
    await tap(page, 'Make code');
    await vendor.post('/pairing/redeem', { code: await words(page, /^\w{4}-\w{4}$/).innerText() });
    await tap(page, 'Done');
  });

  await test.step('rent, credits and a payout', async () => {
    await tap(page, /^East.*vendor@example.com/);
    for (const [open, amount, save] of [
      ['Grant credit', '40', 'Save credit'],
      ['Set rent', '150', 'Save rent'],
    ] as const) {
      await tap(page, open);
      await field(page, 'Amount').fill(amount);
      await tap(page, save);
    }
    await tap(page, 'Post payout');
    await field(page, 'Amount').fill('212.50');
    await expect(page.getByText('would be $212.50 more than its sales less fees')).toBeVisible();
    await tap(page, 'Save payout');
    await tap(page, /^March 2026/);
    await tap(page, 'Apply credits');
    await tap(page, 'Save credits');
    await tap(page, /less \$40.00 in credits/);
    await tap(page, 'Mark paid');
    await expect(shown(page, 'Paid')).toBeVisible();

    await tap(page, 'Set rent');
    await page.getByLabel('Due date').fill('2026-03-28');
    await tap(page, /: later$/);
    await tap(page, 'Save rent');
    await tap(page, /^May 2026 .*due Apr 28, 2026/);
    await tap(page, 'Delete rent');
    await page
      .getByRole('dialog', { name: /^Delete the rent/ })
      .getByRole('button', { name: 'Delete rent' })
      .click();
    await expect(button(page, /^May 2026/)).toHaveCount(0);
    await expectAccessible(page, ['light']);
    await tap(page, 'Back');
    await tap(page, 'Back');
  });

  await test.step('a workday, added and moved', async () => {
    await tap(page, /^Workdays/);
    await tap(page, 'Add workday');
    await field(page, 'Shift').fill('Morning');
    await page.getByRole('radio', { name: vendor.email }).click();
    await tap(page, 'Save workday');
    await tap(page, /^Edit the workday/);
    await page.getByLabel('Date', { exact: true }).fill('2026-04-02');
    await tap(page, 'Save workday');
    await expect(words(page, 'Apr 2, 2026')).toBeVisible();
    await tap(page, 'Back');
  });

  expect(await vendor.get<SyncPage>('/sync?since=')).toMatchObject({
    rents: [
      { periodMonth: '2026-03', amountCents: 15000, creditsAppliedCents: 4000, status: 'paid' },
      { periodMonth: '2026-05', deletedAt: expect.any(String) },
    ],
    payouts: [{ periodMonth: '2026-02', amountCents: 21250, paidAt: '2026-03-15' }],
    workdays: [{ date: '2026-04-02', shift: 'Morning' }],
  });

  await test.step('a mistaken sale', async () => {
    const boothId = (await overview()).booths[0]?.id;
    await manager.post('/sales', {
      id: randomUUID(),
      boothId,
      freeTitle: 'Jug',
      priceCents: 900,
      soldAt: site.context.now().toISOString(),
    });
    await tap(page, /^Mall sales/);
    await expect(page.getByText('1 sale$9.00', { exact: true })).toBeVisible();
    await tap(page, 'Delete the sale of Jug');
    await tap(page, 'Delete sale');
    await expect(words(page, 'No sales in this period')).toBeVisible();
    await tap(page, 'Back');
  });

  await test.step('staff arrive, and the vendor leaves', async () => {
    await tap(page, /^Vendors and staff/);
    await tap(page, 'Add staff');
    await field(page, 'Email').fill('staff@example.com');
    await tap(page, 'Add to the mall');
    await tap(page, `Revoke ${vendor.email}`);
    await tap(page, 'Revoke');
    await expect(words(page, 'Revoked · East')).toBeVisible();
    await tap(page, 'Back');
    await tap(page, /^Booths/);
    await tap(page, /^East/);
    await tap(page, 'Archive booth');
    await tap(page, 'Archive');
    await expect(words(page, 'East (archived)')).toBeVisible();
  });

  expect((await overview()).members).toMatchObject([
    { role: 'manager' },
    { role: 'staff' },
    { role: 'vendor', status: 'revoked' },
  ]);
});
