import { goOffline, goOnline, openTab } from './support/browser';
import { button, field, tap, words } from './support/controls';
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
