import { expectAccessible } from './support/accessibility';
import { restart } from './support/browser';
import { button, field, heading, shown, tap, words } from './support/controls';
import { expect, test } from './support/test';

test('a statement is typed without leaving the keyboard, survives a restart and is celebrated once', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.patch(`/booths/${vendor.boothId}`, { commissionPct: 10 });
  const lampId = await vendor.addItem({ title: 'Brass table lamp', sku: '007', priceCents: 2500 });
  await openApp();
  async function type(...answers: string[]) {
    for (const answer of answers) {
      await page.keyboard.insertText(answer);
      await page.keyboard.press('Enter');
    }
  }

  await tap(page, 'Enter a statement');
  await page.getByLabel('Date', { exact: true }).fill('2026-03-07');
  await field(page, 'Statement total').fill('41');
  await field(page, 'What sold').fill('brass table lamp');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Sale price')).toHaveValue('25.00');
  await page.keyboard.press('Enter');
  await type('Postcard', '2', 'Postcard', '2');
  await tap(page, 'Next day');
  await field(page, 'What sold').focus();
  await type('Tin sign', '21');
  await expect(field(page, 'What sold')).toBeFocused();
  await expect(page.getByRole('status').filter({ hasText: '$50.00 of $41.00' })).toContainText('$9.00 over');

  await type('007');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('alert').filter({ hasText: '“Brass table lamp” is already on line 1.' }),
  ).toBeVisible();
  await tap(page, 'Change item');
  await field(page, 'What sold').clear();
  await tap(page, /^4 Tin sign/);
  await field(page, 'Sale price').fill('12');
  await tap(page, 'Update line');
  await expectAccessible(page);

  await vendor.addSale({ itemId: lampId, priceCents: 100 });
  await restart(page);
  await expect(button(page, /^Brass table lamp \$1\.00/)).toBeVisible();
  await tap(page, 'Enter a statement');
  await expect(shown(page, 'Matches')).toBeVisible();
  await tap(page, 'Save 4 sales');
  await expect(page.getByRole('heading', { name: 'Line 1' })).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'already sold' })).toBeVisible();
  await tap(page, 'Change item');
  await field(page, 'What sold').fill('Other lamp');
  await tap(page, 'Update line');
  await tap(page, 'Save 4 sales');

  await expect(page.getByTestId('sold-card')).toContainText('4 sales$41.00');
  await tap(page, 'Done');
  await expect(heading(page, 'Sun, Mar 8, 2026: $12.00')).toBeVisible();
  await expect(heading(page, 'Sat, Mar 7, 2026: $29.00')).toBeVisible();
  const fees = async () => (await vendor.rows('sales')).map(({ feeCents }) => feeCents);
  await expect.poll(fees).toEqual([10, 250, 20, 20, 120]);
});

test('a statement a few cents from its total after fees says so', async ({ page, openApp, vendor }) => {
  await vendor.patch(`/booths/${vendor.boothId}`, { commissionPct: 10 });
  await openApp();
  await tap(page, 'Enter a statement');
  await field(page, 'Statement total').fill('90.02');
  await field(page, 'What sold').fill('Trunk');
  await field(page, 'Sale price').fill('100');
  await tap(page, 'Add line');
  await expect(words(page, 'After fees, your lines come to $90.00.')).toBeVisible();
  await tap(page, 'Save 1 sale');
  await expect(page.getByRole('dialog')).toContainText('$100.00 ($90.00 after fees)');
});

test('a price typed after picking an item replaces its asking price', async ({ page, openApp, vendor }) => {
  await vendor.addItem({ title: 'Brass sign', sku: 'K003', priceCents: 4700 });
  await vendor.addItem({ title: 'Oak stool', priceCents: 3000 });
  await openApp();
  await tap(page, 'Enter a statement');
  await field(page, 'What sold').focus();
  await page.keyboard.type('K003\n40\nOak');
  await tap(page, /^Oak stool/);
  await page.keyboard.type('25\n');
  await expect(button(page, /^1 Brass sign \$40\.00/)).toBeVisible();
  await expect(button(page, /^2 Oak stool \$25\.00/)).toBeVisible();
});

test('a corrected line at the asking price follows its quantity', async ({ page, openApp, vendor }) => {
  await vendor.addItem({ title: 'Mug', priceCents: 665, quantity: 3 });
  await openApp();
  await tap(page, 'Enter a statement');
  await field(page, 'What sold').fill('Mug');
  await tap(page, /^Mug/);
  await field(page, 'Quantity').fill('3');
  await tap(page, 'Add line');
  await tap(page, /^1 3 × Mug \$19\.95/);
  await tap(page, 'One fewer');
  await tap(page, 'Update line');
  await expect(button(page, /^1 2 × Mug \$13\.30/)).toBeVisible();
});
