import { randomUUID } from 'node:crypto';
import { editFeed } from '../server/src/ledger/editFeeds';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab } from './support/browser';
import { button, field, row, tap, tapInSheet, words } from './support/controls';
import { openMall } from './support/mall';
import { expect, test } from './support/test';

test('refused finds are discarded, fixed and tried again, and a clashing SKU is replaced', async ({
  page,
  vendor,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Items');
  await expect(words(page, 'Add your first find')).toBeVisible();
  await goOffline(page);
  for (const title of ['Crock', 'Quilt', 'Radio']) {
    await tap(page, 'Add item');
    await field(page, 'Title').fill(title);
    await field(page, 'Price').fill('25');
    if (title === 'Crock') {
      await tap(page, /^More details/);
      await field(page, 'SKU').fill('A-1');
    }
    await tap(page, 'Save');
    await expect(page.getByRole('button', { name: `Actions for ${title}` })).toBeVisible();
  }

  await vendor.addItem({ title: 'Lamp', sku: 'a-1' });
  await vendor.patch(`/booths/${vendor.boothId}`, { archived: true });
  await goOnline(page);
  await tap(page, 'Waiting to sync: 3 changes not accepted');
  await expect(words(page, 'Booth 12 is archived.')).toHaveCount(3);
  await button(page, 'Discard').last().click();
  await tap(page, 'Discard change');
  await expect(words(page, 'Booth 12 is archived.')).toHaveCount(2);

  await vendor.patch(`/booths/${vendor.boothId}`, { archived: false });
  await button(page, 'Fix').last().click();
  await field(page, 'Price').fill('80');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Try again' })).toHaveCount(1);
  await tap(page, 'Try again');
  await expect(words(page, /A-1 was taken, so it is now \w{6}/)).toBeVisible();

  const stored = async () =>
    (await vendor.rows('items')).map(({ title, priceCents }) => `${title} ${priceCents}`).sort();
  await expect.poll(stored).toEqual(['Crock 2500', 'Lamp 2500', 'Quilt 8000']);
});

test('refused sales take no stock, and are kept though their items were sold, removed or deleted', async ({
  page,
  vendor,
  openApp,
}) => {
  const mug = await vendor.addItem({ title: 'Mug', priceCents: 1000, quantity: 3 });
  const radio = await vendor.addItem({ title: 'Radio', costCents: 1500 });
  const vase = await vendor.addItem({ title: 'Vase', priceCents: 3000, costCents: 1000 });
  await openApp();
  await button(page, 'Record sale').waitFor();
  await goOffline(page);
  async function sell(title: string, more?: string) {
    await tap(page, 'Record sale');
    await row(page, title).click();
    if (more) await tap(page, more);
    await tap(page, 'Save sale');
    await tap(page, 'Done');
  }
  await sell('Mug', 'One more');
  await sell('Radio');
  await sell('Vase');

  await vendor.addSale({ itemId: mug, quantity: 2, priceCents: 1800 });
  await vendor.patch(`/items/${radio}`, { status: 'removed' });
  await vendor.delete(`/items/${vase}`);
  await goOnline(page);
  await expect(button(page, /^2 × Mug \$18\.00/)).toBeVisible();
  await expect(button(page, /^Vase \$30\.00.*Failed/)).toBeVisible();
  await openTab(page, 'Items');
  await expect(button(page, /^Mug .* 1 left.*Available/)).toBeVisible();
  await openTab(page, 'Sales');
  await sell('Mug');

  await tap(page, 'Waiting to sync: 3 changes not accepted');
  await expect(words(page, 'New sale: Vase$30.00 · Mar 15, 2026')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Restore the item and sell it');
  await button(page, 'Keep as a sale without the item').last().click();
  await expect(words(page, '1 change not accepted')).toBeVisible();

  const stored = async () =>
    (await vendor.rows('sales'))
      .map(({ itemId, freeTitle, quantity, costCents }) => [itemId ?? freeTitle, quantity, costCents].join())
      .sort();
  await expect.poll(stored).toEqual([`${mug},2,`, `${mug},1,`, `${radio},1,`, 'Vase,1,1000'].sort());
  expect(await vendor.rows('items')).toContainEqual(
    expect.objectContaining({ id: radio, status: 'sold', removals: [] }),
  );
});

test('a revoked vendor is told so, and moves a waiting find to a booth of their own', async ({
  page,
  site,
  openApp,
}) => {
  const mall = await openMall(site);
  const vendor = await site.signIn('tenant@example.com');
  await mall.pair(vendor);
  await openApp(vendor);
  await openTab(page, 'Items');
  await tap(page, 'Add item');
  await goOffline(page);
  await page.getByRole('radio', { name: 'West' }).click();
  await field(page, 'Title').fill('Teapot');
  await field(page, 'Price').fill('33');
  await tap(page, 'Save');
  await expect(row(page, 'Teapot')).toBeVisible();

  await mall.manager.delete(`${mall.url}/members/${vendor.id}`);
  await goOnline(page);
  await expect(words(page, 'Your access to Old Mill has ended')).toBeVisible();
  await tap(page, 'Waiting to sync: 1 change not accepted');
  const boothId = await vendor.addBooth({ name: 'Barn' });
  await tap(page, 'Sync now');
  await tap(page, 'Put it in another booth');
  await tapInSheet(page, /^Barn/);
  await expect.poll(() => vendor.rows('items')).toMatchObject([{ title: 'Teapot', boothId }]);
});

test('an item left with more sales than stock by a restore is flagged until one is deleted', async ({
  page,
  site,
  vendor,
  openApp,
}) => {
  const itemId = await vendor.addItem({ title: 'Stool' });
  await vendor.addSale({ itemId });
  const [[item], [sale]] = [await vendor.rows('items'), await vendor.rows('sales')];
  await site.context.write((tx) =>
    editFeed(tx, vendor.id, (feed) => {
      feed.put({ kind: 'sales', row: { ...sale!, id: randomUUID(), priceCents: 2000 } });
      feed.put({ kind: 'items', row: { ...item!, unitsSold: 2 } });
    }),
  );
  await openApp();

  await tap(page, 'Waiting to sync: An item needs checking');
  await tap(page, /^Sold twice: Stool/);
  await expect(words(page, 'Delete a sale that was recorded twice')).toBeVisible();
  await tap(page, /^Sold for \$20\.00/);
  await tap(page, /^Delete sale/);
  await tap(page, 'Delete');
  await expect(button(page, /^Sold for/)).toHaveCount(1);
  await expect(words(page, 'It has more sales than stock')).toBeHidden();
});
