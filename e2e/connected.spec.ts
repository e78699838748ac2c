import { randomUUID } from 'node:crypto';
import type { SyncPage } from '@booth/core/wire';
import type { Page } from '@playwright/test';
import { doMallChores } from '../server/src/reminders/mallChores';
import { expectAccessible } from './support/accessibility';
import { openTab, restart } from './support/browser';
import { button, field, shown, tap } from './support/controls';
import { openMall } from './support/mall';
import { expect, test } from './support/test';

const celebration = (page: Page) => page.getByTestId('sold-card');

/** Headless Chromium has no notification tray, so this one lists them in the page, as buttons. */
async function installTray(page: Page, permission: NotificationPermission) {
  await page.addInitScript(`window.Notification = class {
    static permission = '${permission}';
    static async requestPermission() { window.wasAskedToNotify = true; }
    constructor(title, { body }) {
      const alert = Object.assign(document.createElement('button'), { textContent: 'Push: ' + body });
      alert.style.cssText = 'position: fixed; top: 200px; z-index: 99';
      alert.onclick = () => { alert.remove(); this.onclick(); };
      document.body.append(alert);
    }
  }`);
}

/** Skips the wait between two syncs, and resolves once one that began afterwards has been answered. */
async function nextSync(page: Page) {
  const [request] = await Promise.all([page.waitForRequest('**/sync*'), page.clock.fastForward(10_000)]);
  await request.response();
}

/** Until then, a sale counts as one that came while the app was away. */
async function finishOpening(page: Page) {
  await page.waitForFunction(() => 'wasAskedToNotify' in window);
  await nextSync(page);
  await nextSync(page);
}

test('check 8, expired pairing code; then check 6, booth destination, and check 12, removed connected item', async ({
  page,
  site,
  clock,
  openApp,
}) => {
  const mall = await openMall(site);
  const stale = await mall.newCode();
  await clock.set('2026-03-22T18:05:00Z');
  const vendor = await site.signIn('new@example.com');
  await openApp(vendor);

  await test.step('check 8: expired pairing code', async () => {
    await tap(page, /^Connect to a mall/);
    await field(page, 'Pairing code').fill(stale);
    await tap(page, 'Connect');
    await expect(shown(page, 'Code expired, ask your mall for a new one')).toBeVisible();
    expect((await vendor.get<SyncPage>('/sync')).memberships).toEqual([]);
  });

  await test.step('a fresh code pairs, however it is typed and though its reply is lost', async () => {
    await field(page, 'Pairing code').fill((await mall.newCode()).toLowerCase().replace(/^.{4}/, ' $&-'));
    await page.route('**/pairing/redeem', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await tap(page, 'Connect');
    await expect(shown(page, /^This needs a connection/)).toBeVisible();
    await tap(page, 'Connect');
    for (const name of ['Old Mill', 'East', 'West']) await expect(shown(page, name)).toBeVisible();
    await tap(page, 'Continue');
    await expect(shown(page, 'Add your first find')).toBeVisible();
  });

  await test.step('check 6: booth destination', async () => {
    await button(page, 'Add item').first().click();
    await field(page, 'Title').fill('Oak stool');
    await field(page, 'Price').fill('25');
    await tap(page, 'Save');
    await expect(shown(page, 'Choose the booth that this find goes to.')).toBeVisible();
    expect(await vendor.rows('items')).toEqual([]);
    await page.getByRole('radio', { name: 'West' }).click();
    await tap(page, 'Save');
    await expect.poll(() => vendor.rows('items')).toMatchObject([{ boothId: mall.west }]);
  });

  await test.step('check 12: removed connected item', async () => {
    await tap(page, /^Oak stool/);
    await tap(page, 'More actions');
    await tap(page, /^Remove/);
    await page
      .getByRole('dialog', { name: /^Remove/ })
      .getByRole('button', { name: 'Remove' })
      .click();
    await expect(shown(page, 'Removed').first()).toBeVisible();
    await expect(button(page, /Restore|Undo/)).toHaveCount(0);
    await tap(page, 'Back');
    await expect(page.getByRole('radio', { name: 'Removed' })).toHaveCount(0);
  });
});

test('check 7: mall sale notification', async ({ page, site, vendor, openApp }) => {
  const mall = await openMall(site);
  await mall.pair(vendor);
  await mall.post('/members', { email: 'staff@example.com' });
  const staff = await site.signIn('staff@example.com');
  const itemId = await vendor.addItem({ boothId: mall.east, title: 'Milk glass vase' });
  await mall.sell({ freeTitle: 'Sold before this phone' });
  await installTray(page, 'granted');
  await openApp();
  await finishOpening(page);

  await mall.sell({ itemId }, staff);
  await nextSync(page);
  await expect(button(page, /^Push: /)).toHaveText(['Push: Milk glass vase sold for $25.00 at Old Mill.']);
  await expect(celebration(page)).toBeHidden();
  await tap(page, /^Push: /);
  await expect(celebration(page)).toContainText('Milk glass vase');
  await tap(page, 'Done');
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();

  await restart(page);
  await finishOpening(page);
  await expect(celebration(page).or(button(page, /^Push: /))).toHaveCount(0);
});

test('with push denied, a sale is listed, and celebrated at the next open', async ({
  page,
  site,
  vendor,
  openApp,
}) => {
  const mall = await openMall(site);
  await mall.pair(vendor);
  await installTray(page, 'denied');
  await openApp();
  await finishOpening(page);
  await mall.sell({ freeTitle: 'Tin sign' });
  await mall.post('/payouts', {
    boothId: mall.east,
    periodMonth: '2026-02',
    amountCents: 4200,
    paidAt: '2026-03-05',
  });
  await nextSync(page);
  await expect(button(page, 'Notifications, 2 unread')).toBeVisible();
  await expect(celebration(page)).toBeHidden();

  await restart(page);
  await expect(celebration(page)).toContainText('Tin sign');
  await tap(page, 'Done');
  await tap(page, 'Notifications, 1 unread');
  await expect(shown(page, /^Tin sign sold/)).toBeVisible();
  await tap(page, /^Payout posted/);
  await expect(shown(page, 'Paid Mar 5, 2026')).toBeVisible();
  await expect(button(page, 'Notifications')).toBeVisible();

  const id = randomUUID();
  await mall.sell({ id, freeTitle: 'Mug', quantity: 2 });
  await mall.manager.delete(`/sales/${id}`);
  await restart(page);
  await finishOpening(page);
  await tap(page, 'Notifications, 1 unread');
  await expect(shown(page, 'Old Mill deleted the sale of 2 × Mug for $25.00.')).toBeVisible();
});

test('check 11: scheduled-day reminder', async ({ page, site, vendor, clock, openApp }) => {
  const mall = await openMall(site);
  await mall.pair(vendor);
  await openApp();
  await openTab(page, 'Schedule');
  await expect(shown(page, 'Your mall has not enabled scheduling')).toBeVisible();

  await mall.manager.patch(mall.url, { scheduleEnabled: true, workCreditsEnabled: true });
  await mall.post('/workdays', { userId: vendor.id, date: '2026-03-16', shift: '10 to 2' });
  await mall.post('/credits', { boothId: mall.east, amountCents: 1500 });
  await tap(page, /^Account/);
  await page.getByRole('switch', { name: 'Scheduled-day reminder' }).click();
  await expect(page.getByRole('radio', { name: 'The evening before' })).toBeChecked();
  await tap(page, 'Back');
  await expect(shown(page, 'Mon, Mar 16, 2026')).toBeVisible();
  await expect(shown(page, '$15.00')).toBeVisible();
  await expect.poll(() => vendor.get('/me')).toMatchObject({ reminderEnabled: true });
  await expectAccessible(page);

  async function remindersBy(mallTime: string) {
    await clock.set(`2026-03-15T${mallTime}:00-05:00`);
    await doMallChores(site.context);
    return site.inbox.messages.filter(({ source }) => source.includes('you work at Old Mill tomorrow'));
  }
  expect(await remindersBy('17:59')).toEqual([]);
  expect(await remindersBy('18:00')).toMatchObject([{ to: [vendor.email] }]);
  expect(await remindersBy('18:01')).toHaveLength(1);
});

test('Money holds both kinds of booth, and keeps a mall’s summaries once access is revoked', async ({
  page,
  site,
  vendor,
  openApp,
}) => {
  const mall = await openMall(site);
  await mall.pair(vendor);
  await vendor.addSale({ priceCents: 1000 });
  await mall.sell({ freeTitle: 'Quilt', priceCents: 8000 });
  await mall.sell({ freeTitle: 'Late on the last day', soldAt: '2026-03-01T05:30:00Z' });
  await mall.manager.patch(mall.url, { workCreditsEnabled: true });
  await mall.post('/credits', { boothId: mall.east, amountCents: 1500 });
  const rent = { boothId: mall.east, periodMonth: '2026-03', amountCents: 9000, dueDate: '2026-03-01' };
  await mall.manager.patch(`${mall.url}/rents/${await mall.post('/rents', rent)}`, {
    creditsAppliedCents: 1500,
  });
  await mall.post('/payouts', {
    boothId: mall.east,
    periodMonth: '2026-02',
    amountCents: 2250,
    paidAt: '2026-03-05',
  });
  await openApp();
  await openTab(page, 'Money');

  await expect(button(page, /^Sales in all booths \$90\.00/)).toBeVisible();
  await expect(button(page, /^Net · March 2026 \$10\.00/)).toBeVisible();
  await expect(button(page, /^Mall sales · March 2026 \$80\.00/)).toBeVisible();
  for (const text of ['Overdue', '$75.00', /^Last synced Mar 15/])
    await expect(shown(page, text)).toBeVisible();
  const february = page.getByRole('group', { name: 'February 2026' });
  const figures = /Number of sales1Sales\$25\.00Fees\$2\.50Payouts\$22\.50Rent\$0\.00/;
  await expect(february).toHaveText(figures);

  await mall.manager.delete(`${mall.url}/members/${vendor.id}`);
  await nextSync(page);
  await expect(shown(page, /^Your access to this mall has ended/)).toBeVisible();
  await expect(february).toHaveText(figures);
  await expect(shown(page, 'Overdue')).toBeHidden();
  await openTab(page, 'Sales');
  await expect(button(page, /^Postcard/)).toBeVisible();
  await expect(button(page, /^Quilt/)).toHaveCount(0);
  await tap(page, /^Booth: /);
  await expect(page.getByRole('radio', { name: 'Booth 12' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'East' })).toHaveCount(0);
});
