import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { goOffline, openTab } from './support/browser';
import { button, field, shown, tap } from './support/controls';
import { expect, test } from './support/test';

const total = (page: Page, label: string) => button(page, new RegExp(`^${label} (· |−?\\$)`));

async function expectTotals(page: Page, totals: Record<string, string>) {
  for (const [label, amount] of Object.entries(totals)) {
    await expect(total(page, label).getByText(amount, { exact: true }), label).toBeVisible();
  }
}

async function chooseBooth(page: Page, name: string) {
  await tap(page, /^Booth: /);
  await page.getByRole('radio', { name }).click();
}

test('check 4: independent totals', async ({ page, vendor, openApp }) => {
  await vendor.addItem({ title: 'Brass table lamp', priceCents: 2500, costCents: 1000 });
  await openApp();
  await tap(page, 'Record sale');
  await field(page, 'What sold').fill('lamp');
  await tap(page, /^Brass table lamp/);
  await field(page, 'Fee').fill('2.50');
  await tap(page, 'Save sale');
  await tap(page, 'Done');

  await openTab(page, 'Money');
  await expectTotals(page, { Sales: '$25.00', Fees: '$2.50', 'Cost of goods': '$10.00', Net: '$12.50' });
  await expect(button(page, 'March 2026, $12.50')).toBeVisible();
  await expectAccessible(page);
  await total(page, 'Fees').click();
  await expect(shown(page, '1 sale · $25.00 in sales')).toBeVisible();
  await tap(page, 'Back');
  await total(page, 'Cost of goods').click();
  await expect(button(page, /^Brass table lamp \$10\.00 .*Sold \$25\.00/)).toBeVisible();
  await expect(page.getByRole('heading', { name: /^Today, .*: \$10\.00/ })).toBeVisible();
});

test('a vendor’s month: two booths, a statement, a typo, a return and rent', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.patch(`/booths/${vendor.boothId}`, { commissionPct: 10 });
  await vendor.addItem({ title: 'Lamp', sku: 'L1', priceCents: 4000, costCents: 1000 });
  await vendor.addItem({ title: 'Quilt', sku: 'Q1', priceCents: 12_000, costCents: 4500 });
  await vendor.addItem({ title: 'Vase', sku: 'V1', priceCents: 3000 });
  await vendor.addSale({ priceCents: 5000, costCents: 1500, soldAt: '2026-02-10T12:00:00-06:00' });
  await vendor.addSale({ priceCents: 10_000, costCents: 0, soldAt: '2026-02-20T12:00:00-06:00' });
  const loft = await vendor.addBooth({ name: 'Loft' });
  await vendor.addSale({
    boothId: loft,
    freeTitle: 'Mirror',
    priceCents: 8000,
    feeCents: 800,
    costCents: 2000,
  });
  const rent = { kind: 'rent', amountCents: 7000, spentOn: '2026-01-31', monthly: true };
  await vendor.post('/expenses', { id: randomUUID(), boothId: loft, ...rent });
  await openApp();

  await test.step('the statement, with the quilt mistyped', async () => {
    await chooseBooth(page, 'Booth 12');
    await tap(page, 'Enter a statement');
    await page.getByLabel('Date', { exact: true }).fill('2026-03-07');
    const lines = [
      ['L1', '40'],
      ['Q1', '210'],
      ['V1', '30'],
      ['Postcard', '2'],
      ['Postcard', '2'],
    ] as const;
    for (const [what, price] of lines) {
      await field(page, 'What sold').fill(what);
      await page.keyboard.press('Enter');
      await field(page, 'Sale price').fill(price);
      await tap(page, 'Add line');
      await expect(field(page, 'What sold')).toHaveValue('');
    }
    await tap(page, 'Save 5 sales');
    await tap(page, 'Done');
    await openTab(page, 'Money');
    await expectTotals(page, { Sales: '$284.00' });
  });

  await test.step('the typo and a return, from the sales behind the total', async () => {
    await total(page, 'Sales').click();
    await tap(page, /^Quilt/);
    await tap(page, 'Edit sale');
    await field(page, 'Sale price').fill('120');
    await field(page, 'Fee').fill('12');
    await tap(page, 'Save sale');
    await expect(button(page, 'Edit sale')).toBeVisible();
    await tap(page, 'Back');
    await tap(page, /^Lamp/);
    await tap(page, /^Record a return/);
    await page.getByRole('switch', { name: 'The fee came back' }).uncheck();
    await tap(page, 'Save return');
    await tap(page, 'Back');
    await tap(page, 'Back');
  });

  await test.step('rent, and a cost filled in', async () => {
    await tap(page, /Add rent$/);
    await field(page, 'Amount').fill('-100');
    await page.getByLabel('First charged on').fill('2026-03-01');
    await tap(page, 'Save');
    await expect(shown(page, 'An amount cannot be negative.')).toBeVisible();
    await field(page, 'Amount').fill('100');
    await tap(page, 'Save');
    await expectTotals(page, {
      Sales: '$154.00',
      Fees: '$19.40',
      'Cost of goods': '$45.00',
      Net: '$89.60',
      'After rent and expenses': '−$10.40',
    });
    await expect(shown(page, '$10.40 to go')).toBeVisible();

    await tap(page, /^3 sales: cost unknown/);
    await field(page, 'Cost: Vase').fill('8');
    await tap(page, 'Save costs');
    await expect(field(page, 'Cost: Vase')).toBeHidden();
    await tap(page, 'Back');
    await expect(shown(page, '2 sales: cost unknown')).toBeVisible();
  });

  await test.step('both booths together, and the month before', async () => {
    await chooseBooth(page, 'All booths');
    await expectTotals(page, {
      Sales: '$234.00',
      Fees: '$27.40',
      'Cost of goods': '$73.00',
      Net: '$133.60',
      'After rent and expenses': '$33.60',
    });
    await expect(shown(page, '$103.60 more than Feb 1 – 15, 2026')).toBeVisible();
    await expect(shown(page, 'Net covers $133.60 of $170.00')).toBeVisible();
    await expect(button(page, 'Booth 12 Sales $154.00 Net $81.60 After expenses −$18.40')).toBeVisible();
    await expect(button(page, 'Loft Sales $80.00 Net $52.00 After expenses $52.00')).toBeVisible();
    await expect
      .poll(() => vendor.get('/money?from=2026-03-01&to=2026-03-31'))
      .toMatchObject({ salesCents: 23_400, netCents: 13_360, afterExpensesCents: 3360, costUnknownCount: 2 });

    await tap(page, 'February 2026, $120.00');
    await expectTotals(page, { Net: '$120.00', 'After rent and expenses': '$50.00' });
    await expect(shown(page, 'Rent covered')).toBeVisible();
  });
});

test('offline: rent is raised and ended, the year is shared, and old stock leads to a markdown', async ({
  page,
  vendor,
  openApp,
}) => {
  await vendor.addItem({ title: 'Oak trunk', priceCents: 9000, costCents: 3000, acquiredOn: '2025-06-01' });
  await vendor.addItem({ title: 'Tin sign', acquiredOn: '2026-03-01' });
  const rent = { kind: 'rent', amountCents: 10_000, spentOn: '2026-01-01', monthly: true };
  await vendor.post('/expenses', { id: randomUUID(), boothId: vendor.boothId, ...rent });
  await vendor.patch(`/booths/${vendor.boothId}`, { archived: true });
  await vendor.addBooth({ name: 'Loft' });
  await openApp();
  await openTab(page, 'Money');
  await expectTotals(page, { Expenses: '$100.00' });
  await goOffline(page);

  await tap(page, 'Set its last month');
  await field(page, 'Amount').fill('120');
  await tap(page, 'New amount starts in: earlier');
  await page.getByRole('switch', { name: 'Set a last month' }).check();
  await tap(page, 'Last month charged: earlier');
  await expectAccessible(page);
  await tap(page, 'Save');
  await expectTotals(page, { Expenses: '$0.00' });
  await page.getByRole('radio', { name: 'This year' }).click();
  await total(page, 'Expenses').click();
  await expect(button(page, /^Rent /)).toHaveText([
    /Feb 1, 2026.*\$120\.00.*Pending/s,
    /Jan 1, 2026.*\$100\.00/s,
  ]);
  await tap(page, 'Back');

  await tap(page, /^Year summary/);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Share as CSV')]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain('2026,Rent and expenses,Rent,220.00,');
  expect(csv).toContain('2026,Stock at cost,Closing stock,30.00,1');
  await expectAccessible(page);
  await tap(page, 'Back');

  await tap(page, /^What sells, what sits/);
  await page.getByRole('radio', { name: 'What sits' }).click();
  await expectAccessible(page);
  await tap(page, 'Mark down: Over 180 days');
  await expect(shown(page, 'Oak trunk')).toBeVisible();
  await expect(shown(page, 'Tin sign')).toBeHidden();
});

test('costs typed down a long list each reach their own sale', async ({ page, openApp, vendor }) => {
  const numbers = Array.from({ length: 30 }, (_, index) => index + 1);
  for (const number of numbers) await vendor.addSale({ freeTitle: `Find ${number}` });
  await openApp();
  await openTab(page, 'Money');
  await tap(page, /^30 sales: cost unknown/);

  await field(page, 'Cost: Find 1').click();
  for (const number of numbers) {
    await expect(field(page, `Cost: Find ${number}`)).toBeFocused();
    await page.keyboard.type(number === 1 ? '1.234' : String(number));
    if (number === numbers.length) break;
    await field(page, `Cost: Find ${number + 1}`).waitFor();
    await page.keyboard.press(number % 2 ? 'Tab' : 'Enter');
  }
  await tap(page, 'Save costs');
  await tap(page, 'Show me');
  await expect(field(page, 'Cost: Find 1')).toBeInViewport();
  await field(page, 'Cost: Find 1').fill('1');
  await expectAccessible(page);
  await tap(page, 'Save costs');

  await expect
    .poll(async () => (await vendor.rows('sales')).map(({ freeTitle, costCents }) => [freeTitle, costCents]))
    .toEqual(numbers.map((number) => [`Find ${number}`, 100 * number]));
});

test('a mistyped earlier rent is corrected, and the later rise stays', async ({ page, vendor, openApp }) => {
  const id = randomUUID();
  const rent = { kind: 'rent', amountCents: 10_000, spentOn: '2026-01-01', monthly: true };
  await vendor.post('/expenses', { id, boothId: vendor.boothId, ...rent });
  await vendor.post(`/expenses/${id}/amounts`, { fromMonth: '2026-03', amountCents: 12_000 });
  await openApp();
  await openTab(page, 'Money');
  await page.getByRole('radio', { name: 'This year' }).click();
  await total(page, 'Expenses').click();

  await tap(page, /^Rent Feb 1/);
  await expect(field(page, 'Amount')).toHaveValue('100.00');
  await field(page, 'Amount').fill('105');
  await expect(page.getByText('It is charged until the change in March 2026.')).toBeVisible();
  await tap(page, 'Save');
  await expect(button(page, /^Rent /)).toHaveText([
    /Mar 1.*120/s,
    /Feb 1.*105/s,
    /Jan 1.*105/s,
    /Apr 1.*120/s,
  ]);
});
