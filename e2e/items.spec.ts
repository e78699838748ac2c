import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { photoForm, plainPicture } from '../server/src/photos/testing/pictures';
import { expectAccessible } from './support/accessibility';
import { goOffline, openTab, restart } from './support/browser';
import { button, chip, field, row, tap, tapInSheet, words } from './support/controls';
import { expect, test } from './support/test';

async function choosePhoto(page: Page, width: number, height: number, orientation = 1) {
  const buffer = await plainPicture(width, height).withMetadata({ orientation }).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a photo from the library');
  await (await chooser).setFiles({ name: 'find.jpg', mimeType: 'image/jpeg', buffer });
}

test('check 2, add a find: it survives a restart half filled, and its photo shows offline', async ({
  page,
  openApp,
  openDevice,
  vendor,
}) => {
  await openApp();
  await openTab(page, 'Items');
  await expect(words(page, 'Add your first find')).toBeVisible();
  await tap(page, 'Add item');
  await field(page, 'Title').fill('Lamp');
  await choosePhoto(page, 4032, 3024, 6);
  await expect(button(page, 'Cover photo')).toBeVisible();
  await field(page, 'Price').fill('12.345');
  await tap(page, 'Save');
  await expect(words(page, 'Enter an amount such as 25 or 19.99.')).toBeVisible();
  await expectAccessible(page);

  await restart(page);
  await openTab(page, 'Items');
  await tap(page, /Finish adding your find/);
  await expect(field(page, 'Title')).toHaveValue('Lamp');
  await field(page, 'Price').fill('25.00');
  await tap(page, 'Save');
  await expect(row(page, 'Lamp')).toContainText('Available in booth');
  await expect(row(page, 'Lamp')).toContainText('$25.00');

  async function uploadedShape() {
    const [item] = await vendor.rows('items');
    const headers = { authorization: `Bearer ${vendor.token}` };
    if (!item) return false;
    const reply = await fetch(`${vendor.origin}${item.photoUrl}`, { headers });
    return reply.ok && sharp(await reply.arrayBuffer()).metadata();
  }
  await expect.poll(uploadedShape).toMatchObject({ width: 1200, height: 1600 });

  const tablet = await openDevice(vendor);
  await openTab(tablet, 'Items');
  await expect(row(tablet, 'Lamp').getByTestId('photo')).toBeVisible();
  await goOffline(tablet);
  await restart(tablet);
  await openTab(tablet, 'Items');
  await expect(row(tablet, 'Lamp').getByTestId('photo')).toBeVisible();
});

test('a photo that reaches the server after its item shows without a restart', async ({
  page,
  openApp,
  vendor,
}) => {
  const id = randomUUID();
  await vendor.addItem({ title: 'Lamp', photoUrl: `/photos/${id}` });
  const notThereYet = page.waitForResponse((reply) => reply.url().includes(id) && reply.status() === 404);
  await openApp();
  await openTab(page, 'Items');
  await notThereYet;

  await vendor.post('/photos', photoForm(await plainPicture(80, 60).jpeg().toBuffer(), id));
  await page.clock.fastForward(60_000);
  await expect(row(page, 'Lamp').getByTestId('photo')).toBeVisible();
});

test('check 5, remove and restore: by Undo, and from the Removed filter', async ({
  page,
  openApp,
  vendor,
}) => {
  await vendor.addItem({ title: 'Oak stool', status: 'offBooth' });
  await openApp();
  await openTab(page, 'Items');

  await tap(page, 'Actions for Oak stool');
  await tapInSheet(page, 'Remove');
  await expect(row(page, 'Oak stool')).toBeHidden();
  await tap(page, 'Undo');
  await expect(row(page, 'Oak stool')).toContainText('Off booth');

  await tap(page, 'Actions for Oak stool');
  await tapInSheet(page, 'Remove');
  await chip(page, 'Removed').click();
  await row(page, 'Oak stool').click();
  await chip(page, 'Donated').click();
  await expect
    .poll(() => vendor.rows('items'))
    .toMatchObject([{ status: 'removed', removedReason: 'donated' }]);
  await tap(page, 'Restore');
  await expect(button(page, 'Record sale')).toBeVisible();
  await expect.poll(() => vendor.rows('items')).toMatchObject([{ status: 'available', removedReason: null }]);
});

test('the fuller item: profit, tags, its own SKU, a chosen cover, more stock and a copy', async ({
  page,
  openApp,
  vendor,
}) => {
  await vendor.patch(`/booths/${vendor.boothId}`, { commissionPct: 10 });
  await vendor.addItem({ title: 'Mixing bowl', sku: '007', tags: ['Pyrex'] });
  await openApp();
  await openTab(page, 'Items');
  await tap(page, 'Add item');
  await choosePhoto(page, 80, 60);
  await expect(button(page, 'Cover photo')).toBeVisible();
  await field(page, 'Title').fill('Teacup');
  await field(page, 'Price').fill('25');
  await field(page, 'Cost').fill('10');
  await expect(words(page, 'Profit at this price: $12.50')).toBeVisible();
  await tap(page, /More details/);
  await tap(page, /Pyrex/);
  await field(page, 'Tags').fill('half typed');
  await field(page, 'Quantity').fill('4');
  await field(page, 'SKU').fill('007');
  await tap(page, 'Save');
  await expect(words(page, '“Mixing bowl” already has SKU 007.')).toBeVisible();
  await field(page, 'SKU').fill('008');
  await tap(page, 'Save');

  await tap(page, 'Scan a tag');
  await field(page, 'Or type the SKU').fill('008');
  await tap(page, 'Find this SKU');
  await tap(page, 'More actions');
  await tapInSheet(page, 'Add stock');
  await tap(page, 'One more');
  await tapInSheet(page, 'Add stock');
  await expect(words(page, '6 of 6')).toBeVisible();
  await expectAccessible(page);

  const teacups = async () => (await vendor.rows('items')).filter(({ title }) => title === 'Teacup');
  await expect.poll(teacups).toMatchObject([{ sku: '008', tags: ['Pyrex', 'half typed'], quantity: 4 }]);
  const [{ photoUrl: firstCover } = {}] = await teacups();
  await tap(page, 'Edit');
  await choosePhoto(page, 60, 80);
  await tap(page, 'Photo 2');
  await tapInSheet(page, 'Make it the cover');
  await tap(page, 'Save');
  await expect.poll(teacups).toMatchObject([{ morePhotoUrls: [firstCover] }]);

  await tap(page, 'Enlarge the photo of Teacup');
  await tap(page, 'Zoom in');
  await expect(button(page, 'Zoom out')).toBeEnabled();
  await expectAccessible(page);
  await tap(page, 'Back');

  await tap(page, 'More actions');
  await tapInSheet(page, 'Duplicate');
  await tap(page, 'Save');
  await expect
    .poll(teacups)
    .toMatchObject([{ sku: '008' }, { quantity: 1, costCents: 1000, morePhotoUrls: [firstCover] }]);
});

test('a price typed over the old one keeps its first digit, however busy the page', async ({
  page,
  openApp,
  vendor,
  clock,
}) => {
  await vendor.addItem({ title: 'Lamp' });
  await openApp();
  await openTab(page, 'Items');
  await tap(page, 'Actions for Lamp');
  await tapInSheet(page, /^Edit/);
  await expect(field(page, 'Price')).toHaveValue('25.00');

  await page.clock.pauseAt(clock.now().getTime() + 3_600_000);
  await field(page, 'Price').click();
  await page.keyboard.press('1');
  await page.clock.runFor(100);
  await page.keyboard.press('5');
  await expect(field(page, 'Price')).toHaveValue('15');

  await field(page, 'Title').tap();
  await field(page, 'Price').tap();
  await page.keyboard.type('30');
  await expect(field(page, 'Price')).toHaveValue('30');
});
