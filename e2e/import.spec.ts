import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab } from './support/browser';
import { words } from './support/controls';
import { expect, test } from './support/test';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();

async function pickFile(page: Page, contents: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, /Choose (a|another) file/);
  await (await chooser).setFiles({ name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(contents) });
}

async function download(page: Page, button: string): Promise<Buffer> {
  const downloaded = page.waitForEvent('download');
  await press(page, button);
  return readFile(await (await downloaded).path());
}

const sheet = [
  'Item,Asking,Outlay,Bought',
  'Walnut mirror,$120.00,40,02/03/2026',
  'Milk jug,18,2.50,01/02/2026',
  'Tin sign,ask me,5,',
].join('\n');

test('a vendor picks a sheet, corrects the preview, imports it and undoes it later', async ({
  page,
  vendor,
  openApp,
}) => {
  await openApp();
  await openTab(page, 'Items');
  await press(page, /Import/);
  await pickFile(page, Buffer.from('Item,Price\nCafé,5', 'latin1'));
  await expect(words(page, /save it as .*CSV UTF-8/)).toBeVisible();

  await goOffline(page);
  await pickFile(page, sheet);
  await expect(words(page, 'This needs a connection')).toBeVisible();
  await goOnline(page);
  await press(page, 'Try again');

  await expect(page.getByRole('button', { name: 'Answer above to import' })).toBeDisabled();
  await expect(words(page, 'Row 4: Tin sign')).toBeVisible();
  await page.getByRole('radio', { name: 'Day first: Mar 2, 2026' }).click();
  await expect(page.getByRole('button', { name: 'Import 2 items' })).toBeEnabled();
  await press(page, /^Columns/);
  await expectAccessible(page, ['light', 'dark']);
  await press(page, /Outlay: Not imported/);
  await page.getByRole('radio', { name: 'Cost of one' }).click();
  await expect(words(page, 'Cost $40.00')).toBeVisible();
  expect(await vendor.rows('items')).toEqual([]);

  await press(page, 'Import 2 items');
  await expect(page.getByRole('heading', { name: 'Imported 2 items' })).toBeVisible();
  expect(await vendor.rows('items')).toMatchObject([
    { title: 'Walnut mirror', priceCents: 12000, costCents: 4000, acquiredOn: '2026-03-02' },
    { title: 'Milk jug' },
  ]);
  await press(page, 'See my items');
  await expect(words(page, 'Walnut mirror')).toBeVisible();

  const [mirror] = await vendor.rows('items');
  await vendor.patch(`/items/${mirror?.id}`, { priceCents: 11000 });
  await press(page, 'Account');
  await press(page, /^Import/);
  await press(page, 'Undo stock.csv');
  await press(page, 'Yes, undo it');
  await expect(words(page, 'Deleted 1 item.')).toBeVisible();
  await expect(words(page, 'It was edited since.')).toBeVisible();
});

test('a vendor saves spreadsheets with no signal, and everything with one', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.addItem({ title: '=1+1', sku: '007', priceCents: 1999 });
  await openApp();
  await press(page, 'Account');
  await press(page, /^Export/);
  expect(String(await download(page, 'Download all my data'))).toMatch(/^PK.*items\.csv/s);
  expect(String(await download(page, 'Save sales'))).toContain('Date sold,Title');
  await expectAccessible(page, ['light', 'dark']);

  await goOffline(page);
  expect(String(await download(page, 'Save items'))).toContain("'=1+1,007,Available in booth,19.99,,1,");
  await press(page, 'Download all my data');
  await expect(words(page, 'This needs a connection')).toBeVisible();
});
