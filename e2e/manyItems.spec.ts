import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab } from './support/browser';
import { button, chip, field, row, tap, tapInSheet, words } from './support/controls';
import { expect, test } from './support/test';

async function actOnAllShown(page: Page, action: string) {
  await tap(page, 'Select');
  await tap(page, 'Select all');
  await tap(page, 'Actions');
  await tapInSheet(page, action);
}

test('finding things, then changing many at once with no signal', async ({ page, openApp, vendor }) => {
  const annexId = await vendor.addBooth({ name: 'Annex' });
  await vendor.addItem({ title: 'Tin sign', sku: 'A1', priceCents: 0, boothId: annexId });
  await vendor.addItem({ title: 'Étagère', sku: 'A1', priceCents: 9000, acquiredOn: '2025-06-01' });
  await vendor.addItem({ title: 'Levi’s jacket', sku: 'A2', priceCents: 4000, acquiredOn: '2025-11-01' });
  await openApp();
  await openTab(page, 'Items');
  await expect(words(page, '3 items · $130.00 asking')).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);

  await page.getByRole('searchbox').fill('jacket levis');
  await expect(words(page, '1 item · $40.00 asking')).toBeVisible();
  await tap(page, 'Clear search');

  await actOnAllShown(page, 'Mark down');
  await field(page, 'Percent off').fill('25');
  await expect(words(page, '$130.00 to $97.50')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Mark down 2 items');
  await expect(button(page, /Tin sign.*It has no price yet/)).toBeVisible();
  await page.clock.fastForward(60_000);
  await expect(words(page, 'Marked down 2 items by 25%')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Undo');
  await expect(words(page, 'Put back 2 items')).toBeVisible();
  await expect(row(page, 'Étagère')).toContainText('$90.00');

  await tap(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Over 90 days 2' }).click();
  await expectAccessible(page);
  await tap(page, 'Show 2 items');
  await actOnAllShown(page, 'Move to another booth');
  await tapInSheet(page, /^Annex/);
  await expect(button(page, /Étagère.*“Tin sign” already has SKU A1/)).toBeVisible();
  await tap(page, 'Done');

  await actOnAllShown(page, 'Add a tag');
  await field(page, 'Tags').fill('clearance');
  await tapInSheet(page, 'Tag 2 items');
  await actOnAllShown(page, 'Remove');
  await chip(page, 'Donated').click();
  await tapInSheet(page, 'Remove');
  await expect(words(page, 'No items match')).toBeVisible();

  await goOnline(page);
  const removed = {
    status: 'removed',
    removedReason: 'donated',
    tags: ['clearance'],
    originalPriceCents: null,
  };
  await expect
    .poll(async () => (await vendor.rows('items')).sort((a, b) => a.priceCents - b.priceCents))
    .toMatchObject([
      { title: 'Tin sign', status: 'available' },
      { ...removed, priceCents: 4000, boothId: annexId },
      { ...removed, priceCents: 9000, boothId: vendor.boothId },
    ]);
});

test('a markdown leaves out what is sold, and follows a price changed on another phone', async ({
  page,
  openApp,
  vendor,
}) => {
  const mirrorId = await vendor.addItem({ title: 'Oak mirror', priceCents: 8000 });
  await vendor.addSale({ itemId: await vendor.addItem({ title: 'Crock' }) });
  await openApp();
  await openTab(page, 'Items');
  await actOnAllShown(page, 'Mark down');
  await expect(words(page, '“Crock”. Only stock is marked down.')).toBeVisible();
  await expect(words(page, '$80.00 to $64.00')).toBeVisible();

  await vendor.patch(`/items/${mirrorId}`, { priceCents: 20_000 });
  await page.clock.fastForward(10_000);
  await expect(words(page, '$200.00 to $160.00')).toBeVisible();
  await tap(page, 'Mark down 1 item');
  await expect(row(page, 'Oak mirror')).toContainText('$160.00');
});

test('a long press starts selecting, and its row is lit again once the finger lifts', async ({
  page,
  openApp,
  vendor,
}) => {
  await vendor.addItem({ title: 'Lamp' });
  await openApp();
  await openTab(page, 'Items');
  const { x, y } = (await row(page, 'Lamp').boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 120, y: y + 20 }],
  });
  await expect(page.getByRole('checkbox', { name: 'Lamp' })).toBeChecked();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(row(page, 'Lamp')).toHaveCSS('opacity', '1');
  await expect(words(page, '1 selected')).toBeVisible();
});
