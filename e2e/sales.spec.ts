import { toBuffer as drawBarcode } from '@bwip-js/node';
import type { Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { photoForm, plainPicture } from '../server/src/photos/testing/pictures';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, restart } from './support/browser';
import { button, field, heading, tap, words } from './support/controls';
import { expect, test } from './support/test';

async function sell(page: Page, title: RegExp) {
  await tap(page, 'Record sale');
  await tap(page, title);
  await tap(page, 'Save sale');
  await button(page, 'Done').waitFor();
}

/** The width of a picture's bright green area, over its height. */
async function shapeOfGreenIn(picture: Sharp) {
  const { data, info } = await picture.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const [columns, rows] = [new Set(), new Set()];
  for (let pixel = 0; pixel < info.width * info.height; pixel += 1) {
    if (data[pixel * 3]! > 50 || data[pixel * 3 + 1]! < 200) continue;
    columns.add(pixel % info.width);
    rows.add(Math.floor(pixel / info.width));
  }
  return columns.size / rows.size;
}

/** Gives the page a camera that sees one tag. */
async function holdUpTag(page: Page, sku: string) {
  const png = await drawBarcode({
    bcid: 'code128',
    text: sku,
    scale: 4,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  });
  await page.context().grantPermissions(['camera']);
  await page.evaluate(
    async (bytes) => {
      const tag = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), {
        width: tag.width,
        height: tag.height,
      });
      setInterval(() => canvas.getContext('2d')?.drawImage(tag, 0, 0), 100);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...png],
  );
}

test('Check 3, Self-recorded sale: the celebration opens and the item becomes Sold', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.addItem({ title: 'Quilt' });
  const greenSquareOnWhite = plainPicture(200, 200, 'lime').extend({
    top: 300,
    bottom: 300,
    left: 200,
    right: 200,
    background: 'white',
  });
  const { photoUrl } = await vendor.post<{ photoUrl: string }>(
    '/photos',
    photoForm(await greenSquareOnWhite.jpeg().toBuffer()),
  );
  const lampId = await vendor.addItem({
    title: 'Brass table lamp',
    priceCents: 2500,
    costCents: 1000,
    photoUrl,
  });
  await openApp();

  await tap(page, 'Record sale');
  await field(page, 'What sold').fill('lamp brass');
  await tap(page, /^Brass table lamp/);
  await expect(field(page, 'Sale price')).toHaveValue('25.00');
  await field(page, 'Fee').fill('2.50');
  await expect(words(page, '$12.50')).toBeVisible();
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await button(page, 'Save sale').dblclick();

  await expect(words(page, 'Your first sale')).toBeVisible();
  await expect(page.getByTestId('confetti')).toBeAttached();
  const firstCheer = await page.getByRole('heading', { level: 1 }).innerText();
  await expect(page.getByTestId('sold-card')).toContainText(
    /Brass table lamp\$25\.00Booth 12 · Mar 15, 2026$/,
  );
  await expect(page.getByTestId('sold-card')).not.toContainText(/10\.00|2\.50/);
  await expect(page.getByTestId('sold-card').getByTestId('photo')).toBeVisible();
  const download = page.waitForEvent('download');
  await tap(page, 'Share card');
  const picture = sharp(await (await download).path());
  expect((await picture.metadata()).format).toBe('png');
  expect(await shapeOfGreenIn(picture), 'The photo is there, unstretched').toBeCloseTo(1, 1);

  await tap(page, 'Done');
  await expect(button(page, /^Brass table lamp \$25\.00 Self Fee \$2\.50$/)).toBeVisible();
  expect(await vendor.rows('sales')).toMatchObject([{ itemId: lampId, priceCents: 2500, feeCents: 250 }]);
  expect((await vendor.rows('items')).find(({ id }) => id === lampId)?.status).toBe('sold');

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await restart(page);
  await sell(page, /^Quilt/);
  await expect(page.getByRole('heading', { level: 1 })).not.toHaveText(firstCheer);
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await expect(words(page, 'Your first sale')).toHaveCount(0);
  await expectAccessible(page);
});

test('a refused sale says why at the field and loses nothing; then it is returned, linked and deleted', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.patch(`/booths/${vendor.boothId}`, { commissionPct: 10, cardFeePct: 3 });
  const itemId = await vendor.addItem({
    title: 'Jadeite mug',
    sku: 'MUG-7',
    priceCents: 665,
    costCents: 100,
    quantity: 3,
  });
  await openApp();
  async function expectRefusal(message: string | RegExp) {
    await tap(page, 'Save sale');
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
  }

  await tap(page, 'Record sale');
  await holdUpTag(page, 'MUG-7');
  await tap(page, 'Scan a tag');
  await button(page, 'Change item').waitFor();
  await field(page, 'Quantity').fill('4');
  await expectRefusal('Only 3 of “Jadeite mug” left.');
  await tap(page, 'One fewer');
  await page.getByRole('switch', { name: 'Paid by card' }).click();
  await expect(field(page, 'Sale price')).toHaveValue('19.95');
  await expect(field(page, 'Fee')).toHaveValue('2.60');

  await tap(page, 'Change item');
  await field(page, 'What sold').fill('Green cups');
  await field(page, 'Sale price').fill('-5');
  await expectRefusal('An amount cannot be negative.');
  await expect(field(page, 'Sale price')).toHaveValue('-5');
  await field(page, 'Sale price').fill('20');
  await field(page, 'Fee').fill('21');
  await expectRefusal('The fee cannot be more than the price.');
  await tap(page, /^Use the usual fee/);
  await page.getByLabel('Date', { exact: true }).fill('2026-03-16');
  await expectRefusal('Choose today or an earlier day.');
  await expectAccessible(page);
  await page.getByLabel('Date', { exact: true }).fill('2026-03-10');
  await tap(page, 'Save sale');
  await tap(page, 'Done');

  await tap(page, /^3 × Green cups \$20\.00/);
  await tap(page, /^Link to an item/);
  await field(page, 'What sold').fill('jade');
  await tap(page, /^Jadeite mug/);
  await tap(page, 'Save sale');
  await expect(words(page, '$14.40')).toBeVisible();

  await tap(page, /^Record a return/);
  await tap(page, 'Save return');
  await expect(words(page, 'Returned on Mar 15, 2026. The fee did not come back.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Back');
  await expect(heading(page, 'Today, Mar 15, 2026: −$20.00')).toBeVisible();
  await expect(heading(page, 'Tue, Mar 10, 2026: $20.00')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('searchbox', { name: 'Search sales' }).fill('teapot');
  await expect(words(page, 'No sales match')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Search sales' }).fill('JADEITE');

  await tap(page, /^3 × Jadeite mug −\$20\.00 Return/);
  await tap(page, /^Take the return back/);
  await expect.poll(() => vendor.rows('items')).toMatchObject([{ id: itemId, status: 'sold' }]);
  await tap(page, /^Delete sale/);
  await tap(page, 'Delete');
  await tap(page, 'Clear search');
  await expect(words(page, 'No sales yet')).toBeVisible();
  await expect.poll(() => vendor.rows('items')).toMatchObject([{ id: itemId, status: 'available' }]);
});

test('a sale edited down from three to two loses a third of its amounts, unless they are typed over', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.addSale({ freeTitle: 'Mug', quantity: 3, priceCents: 3000, feeCents: 300, costCents: 900 });
  await openApp();
  await tap(page, /^3 × Mug/);
  await tap(page, 'Edit sale');
  await field(page, 'Your cost').fill('7');
  await tap(page, 'One fewer');
  await expect(field(page, 'Sale price')).toHaveValue('20.00');
  await tap(page, 'Save sale');
  await expect
    .poll(() => vendor.rows('sales'))
    .toMatchObject([{ quantity: 2, priceCents: 2000, feeCents: 200, costCents: 700 }]);
});

test('two phones sell the last unit offline, and the later sale is kept without the item', async ({
  page,
  vendor,
  openApp,
  openDevice,
}) => {
  const itemId = await vendor.addItem({ title: 'Oak mirror', priceCents: 6000, costCents: 2000 });
  await openApp();
  const other = await openDevice(vendor);
  for (const phone of [page, other]) {
    await button(phone, 'Record sale').waitFor();
    await goOffline(phone);
    await sell(phone, /^Oak mirror/);
    await tap(phone, 'Done');
    await expect(button(phone, /^Oak mirror.*Pending/)).toBeVisible();
  }

  await goOnline(page);
  await expect(button(page, /^Oak mirror \$60\.00 Self No fee/)).toBeVisible();
  await goOnline(other);
  await tap(other, /^Oak mirror.*Failed/);
  await expect(words(other, '“Oak mirror” is already sold.')).toBeVisible();
  await tap(other, 'Keep as a sale without the item');

  await expect
    .poll(() => vendor.rows('sales'))
    .toMatchObject([
      { itemId, priceCents: 6000 },
      { itemId: null, freeTitle: 'Oak mirror', priceCents: 6000, costCents: 2000 },
    ]);
  await tap(other, 'Back');
  await expect(heading(other, 'Today, Mar 15, 2026: $120.00')).toBeVisible();
});
