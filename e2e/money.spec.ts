import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { goOffline, openTab } from './support/browser';
import { expect, test } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const total = (page: Page, label: string) => button(page, new RegExp(`^${label} (· |−?\\$)`));
const shown = (page: Page, text: string) => page.getByText(text, { exact: true }).filter({ visible: true });

async function expectTotals(page: Page, totals: Record<string, string>) {
  for (const [label, amount] of Object.entries(totals)) {
    await expect(total(page, label).getByText(amount, { exact: true }), label).toBeVisible();
  }
}

async function chooseBooth(page: Page, name: string) {
  await button(page, /^Booth: /).click();
  await page.getByRole('radio', { name }).click();
}

test('check 4: independent totals', async ({ page, vendor, openApp }) => {
  await vendor.addItem({ title: 'Brass table lamp', priceCents: 2500, costCents: 1000 });
  await openApp();
  await button(page, 'Record sale').click();
  await field(page, 'What sold').fill('lamp');
  await button(page, /^Brass table lamp/).click();
  await field(page, 'Fee').fill('2.50');
  await button(page, 'Save sale').click();
  await button(page, 'Done').click();

  await openTab(page, 'Money');
  await expectTotals(page, { Sales: '$25.00', Fees: '$2.50', 'Cost of goods': '$10.00', Net: '$12.50' });
  await expect(button(page, 'March 2026, $12.50')).toBeVisible();
  await expectAccessible(page);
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
    await button(page, 'Enter a statement').click();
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
      await button(page, 'Add line').click();
      await expect(field(page, 'What sold')).toHaveValue('');
    }
    await button(page, 'Save 5 sales').click();
    await button(page, 'Done').click();
    await openTab(page, 'Money');
    await expectTotals(page, { Sales: '$284.00' });
  });

  await test.step('the typo and a return, from the sales behind the total', async () => {
    await total(page, 'Sales').click();
    await button(page, /^Quilt/).click();
    await button(page, 'Edit sale').click();
    await field(page, 'Sale price').fill('120');
    await field(page, 'Fee').fill('12');
    await button(page, 'Save sale').click();
    await expect(button(page, 'Edit sale')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, /^Lamp/).click();
    await button(page, /^Record a return/).click();
    await page.getByRole('switch', { name: 'The fee came back' }).uncheck();
    await button(page, 'Save return').click();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
  });

  await test.step('rent, and a cost filled in', async () => {
    await button(page, /Add rent$/).click();
    await field(page, 'Amount').fill('-100');
    await page.getByLabel('First charged on').fill('2026-03-01');
    await button(page, 'Save').click();
    await expect(shown(page, 'An amount cannot be negative.')).toBeVisible();
    await field(page, 'Amount').fill('100');
    await button(page, 'Save').click();
    await expectTotals(page, {
      Sales: '$154.00',
      Fees: '$19.40',
      'Cost of goods': '$45.00',
      Net: '$89.60',
      'After rent and expenses': '−$10.40',
    });
    await expect(shown(page, '$10.40 to go')).toBeVisible();

    await button(page, /^3 sales: cost unknown/).click();
    await field(page, 'Cost: Vase').fill('8');
    await button(page, 'Save costs').click();
    await expect(field(page, 'Cost: Vase')).toBeHidden();
    await button(page, 'Back').click();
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

    await button(page, 'February 2026, $120.00').click();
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

  await button(page, 'Set its last month').click();
  await field(page, 'Amount').fill('120');
  await button(page, 'New amount starts in: earlier').click();
  await page.getByRole('switch', { name: 'Set a last month' }).check();
  await button(page, 'Last month charged: earlier').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expectTotals(page, { Expenses: '$0.00' });
  await page.getByRole('radio', { name: 'This year' }).click();
  await total(page, 'Expenses').click();
  await expect(button(page, /^Rent /)).toHaveText([
    /Feb 1, 2026.*\$120\.00.*Pending/s,
    /Jan 1, 2026.*\$100\.00/s,
  ]);
  await button(page, 'Back').click();

  await button(page, /^Year summary/).click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share as CSV').click()]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toContain('2026,Rent and expenses,Rent,220.00,');
  expect(csv).toContain('2026,Stock at cost,Closing stock,30.00,1');
  await button(page, 'Back').click();

  await button(page, /^What sells, what sits/).click();
  await page.getByRole('radio', { name: 'What sits' }).click();
  await button(page, 'Mark down: Over 180 days').click();
  await expect(shown(page, 'Oak trunk')).toBeVisible();
  await expect(shown(page, 'Tin sign')).toBeHidden();
});
