import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { plainPicture } from '../server/src/photos/testing/pictures';
import { readPages } from '../server/src/tags/testing/printedPages';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab } from './support/browser';
import { button, field, tap, words } from './support/controls';
import { expect, test } from './support/test';

async function openQuickAdd(page: Page) {
  await openTab(page, 'Items');
  await tap(page, 'Quick add');
}

async function actOn(page: Page, titles: string[], action: string) {
  await tap(page, 'Select');
  for (const title of titles) await page.getByRole('checkbox', { name: title }).click();
  await tap(page, 'Actions');
  await tap(page, action);
}

test('a lot bought with no signal is priced, tagged and put out in two booths', async ({
  page,
  vendor,
  openApp,
  openDevice,
}) => {
  test.slow();
  const annexId = await vendor.addBooth({ name: 'Annex' });
  await vendor.addItem({ title: 'Oak mirror', priceCents: 8000, acquiredOn: '2025-06-01' });
  await openApp();
  await openQuickAdd(page);
  await goOffline(page);

  await test.step('at the estate sale', async () => {
    await tap(page, 'Start adding');
    await expect(words(page, 'Choose a booth.')).toBeVisible();
    await page.getByRole('radio', { name: 'Booth 12' }).click();
    await field(page, 'Source').fill('Elm Street');
    await field(page, 'Tags').fill('kitchen');
    await tap(page, 'Start adding');

    const camera = page.waitForEvent('filechooser');
    await tap(page, 'Take photo');
    await (
      await camera
    ).setFiles({ name: 'lamp.jpg', mimeType: 'image/jpeg', buffer: await plainPicture().jpeg().toBuffer() });
    await expect(field(page, 'Title')).toBeFocused();
    await page.keyboard.type('Brass lamp');
    await tap(page, 'Next find');
    await expect(field(page, 'Title')).toHaveValue('');
    await field(page, 'Title').fill('Pyrex bowl');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Title')).toHaveValue('');
    await field(page, 'Title').fill('Étagère');
    await page.getByRole('switch', { name: 'Bought as a lot' }).click();
    await field(page, 'Total paid').fill('100');
    await tap(page, 'Split $100.00 over 2 finds');
    await expect(words(page, 'Cost $50.00')).toHaveCount(2);
  });

  await test.step('the app is killed, and carries on where it was', async () => {
    await page.goto('/app/');
    await openQuickAdd(page);
    await expect(field(page, 'Title')).toHaveValue('Étagère');
    await tap(page, 'Next find');
    await tap(page, 'Split $100.00 over 3 finds');
    await expect(words(page, /^Cost /)).toHaveText(['Cost $33.33', 'Cost $33.33', 'Cost $33.34']);
  });

  await test.step('priced at home', async () => {
    await page.getByRole('radio', { name: 'By asking price' }).click();
    await expect(words(page, '3 finds still need a price')).toBeVisible();
    await field(page, 'Price of Étagère').fill('120');
    await page.keyboard.press('Enter');
    await expect(field(page, 'Price of Pyrex bowl')).toBeFocused();
    await field(page, 'Price of Pyrex bowl').fill('1.2.3');
    await field(page, 'Price of Brass lamp').fill('60');
    await expect(words(page, 'Enter an amount such as')).toBeVisible();
    await field(page, 'Price of Pyrex bowl').fill('20');
    await tap(page, 'Split $100.00 over 3 finds');
    await expect(words(page, /^Cost /)).toHaveText(['Cost $60.00', 'Cost $10.00', 'Cost $30.00']);
    await expectAccessible(page, ['light']);
  });

  await test.step('tagged on a part-used sheet', async () => {
    await tap(page, 'Print tags');
    await page.getByRole('radio', { name: 'Label 29' }).click();
    await tap(page, 'Make 3 tags on 2 sheets');
    await expect(words(page, 'Tags need a connection')).toBeVisible();
    await expectAccessible(page, ['light']);
    await goOnline(page);
    await tap(page, 'Make 3 tags on 2 sheets');

    const download = page.waitForEvent('download');
    await tap(page, 'Share PDF');
    const sheets = readPages(await readFile(await (await download).path(), 'base64'));
    expect(sheets.map((sheet) => sheet.words.map(({ text }) => text))).toEqual([
      expect.arrayContaining(['lamp', '$60.00', 'bowl', '$20.00']),
      expect.arrayContaining(['Étagère', '$120.00']),
    ]);
    await tap(page, 'Done');
    await tap(page, 'Finish');
  });

  await test.step('two booths restocked, and old stock marked down', async () => {
    await actOn(page, ['Brass lamp', 'Pyrex bowl', 'Étagère'], 'Mark available');
    await actOn(page, ['Étagère'], 'Move to another booth');
    await page.getByRole('dialog').getByText('Annex').click();
    await actOn(page, ['Oak mirror'], 'Mark down');
    await field(page, 'Percent off').fill('25');
    await tap(page, 'Mark down 1 item');
  });

  const find = {
    status: 'available',
    source: 'Elm Street',
    acquiredOn: '2026-03-15',
    tags: ['kitchen'],
    boothId: vendor.boothId,
  };
  await expect
    .poll(async () => (await vendor.rows('items')).sort((a, b) => a.title.localeCompare(b.title, 'en')))
    .toMatchObject([
      { ...find, title: 'Brass lamp', costCents: 3000, taggedPriceCents: 6000, photoUrl: expect.any(String) },
      { ...find, title: 'Étagère', costCents: 6000, taggedPriceCents: 12000, boothId: annexId },
      { title: 'Oak mirror', priceCents: 6000, originalPriceCents: 8000, taggedPriceCents: null },
      { ...find, title: 'Pyrex bowl', costCents: 1000, taggedPriceCents: 2000 },
    ]);

  const tablet = await openDevice(vendor);
  await openTab(tablet, 'Items');
  for (const device of [page, tablet]) {
    for (const card of [/^Brass lamp.*\$60/, /^Étagère.*\$120/, /^Pyrex bowl.*\$20/, /^Oak mirror.*\$60/]) {
      await expect(button(device, card)).toBeVisible();
    }
    await expect(words(device, 'Pending')).toHaveCount(0);
  }
});

test('a removed find leaves the run and its lot, and its toast stays behind', async ({
  page,
  vendor,
  openApp,
}) => {
  await openApp(vendor);
  await openTab(page, 'Items');
  await tap(page, /^Quick add/);
  await tap(page, 'Start adding');
  for (const title of ['Crock', 'Quilt', 'Radio']) {
    await field(page, 'Title').fill(title);
    await tap(page, 'Next find');
    await expect(field(page, 'Title')).toHaveValue('');
  }
  await tap(page, /Quilt/);
  await tap(page, 'More actions');
  await tap(page, 'Remove');
  await expect(button(page, 'Undo')).toBeVisible();
  await tap(page, 'Edit');
  await expect(button(page, 'Save')).toBeVisible();
  // Sooner than the toast would go by itself.
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 4_000 });
  await tap(page, 'Back');
  await tap(page, 'Back');

  await page.getByRole('switch', { name: 'Bought as a lot' }).click();
  await field(page, 'Total paid').fill('30');
  await tap(page, 'Split $30.00 over 2 finds');
  await expect(words(page, /^Cost /)).toHaveText(['Cost $15.00', 'Cost $15.00']);
});
