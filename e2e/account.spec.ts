import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { goOffline, goOnline, openTab, restart } from './support/browser';
import { field, shown, tap, tapInSheet } from './support/controls';
import { expect, test } from './support/test';

async function addFind(page: Page, title: string) {
  await tap(page, 'Add item');
  await field(page, 'Title').fill(title);
  await field(page, 'Price').fill('25');
  await tap(page, 'Save');
  await expect(page.getByRole('tab', { name: 'Items' })).toBeVisible();
}

test('Check 1, New independent account; then its settings, and deleting it', async ({
  page,
  site,
  clock,
  signIn,
}) => {
  const email = 'dealer@example.com';
  await page.goto('/');
  await field(page, 'Email').fill('dealer at example');
  await tap(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('email');
  await expectAccessible(page, ['light', 'dark']);

  await goOffline(page);
  await field(page, 'Email').fill(email);
  await tap(page, 'Send code');
  await expect(shown(page, /^Sign-in needs a connection/)).toBeVisible();
  await goOnline(page);
  await tap(page, 'Try again');

  await field(page, '6-digit code').waitFor();
  await clock.set(new Date(clock.now().getTime() + 11 * 60_000));
  await field(page, '6-digit code').fill(site.inbox.codeFor(email));
  await expect(shown(page, /^Code expired/)).toBeVisible();
  await tap(page, 'Send a new code');
  await expect(shown(page, 'A new code is on its way')).toBeVisible();
  await field(page, '6-digit code').fill(site.inbox.codeFor(email).replace(/^.../, ' $& '));

  await tap(page, /^Start independent/);
  await tap(page, 'Create booth');
  await expect(shown(page, 'Enter a booth name.')).toBeVisible();
  await field(page, 'Booth name').fill('Case 4');
  await tap(page, 'Create booth');
  await expect(shown(page, 'Add your first find')).toBeVisible();

  await tap(page, 'Account');
  await expect(page.getByRole('button', { name: 'Accounting sync (coming soon)' })).toBeDisabled();
  await tap(page, /^Currency/);
  await page.getByRole('radio', { name: 'Euro' }).click();
  await page.getByRole('switch', { name: 'Scheduled-day reminder' }).click();
  await page.getByRole('radio', { name: 'Same morning' }).click();
  await page.getByRole('switch', { name: 'Rent' }).click();
  await expectAccessible(page, ['light', 'dark']);
  await expect(shown(page, 'Everything is synced')).toBeVisible();

  await tap(page, /^Sign out/);
  await tapInSheet(page, 'Sign out');
  await signIn(email);
  await tap(page, 'Account');
  await expect(shown(page, 'Euro (€)')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Same morning' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Rent' })).not.toBeChecked();

  await tap(page, /^Delete account/);
  await tap(page, 'Delete everything');
  await expect(shown(page, 'Your account has been deleted.')).toBeVisible();
  await signIn(email);
  await expect(shown(page, 'Start independent')).toBeVisible();
});

test('Sign-in offers a retry after 15 seconds, and blocks after five wrong codes', async ({
  page,
  site,
  clock,
}) => {
  await page.goto('/');
  await page.route('**/auth/code', () => {}, { times: 1 });
  await field(page, 'Email').fill('dealer@example.com');
  await Promise.all([page.waitForRequest('**/auth/code'), tap(page, 'Send code')]);
  await clock.set(new Date(clock.now().getTime() + 15_000));
  await tap(page, 'Try again');

  await field(page, '6-digit code').waitFor();
  const code = Number(site.inbox.codeFor('dealer@example.com'));
  for (let miss = 1; miss <= 6; miss++) {
    const wrong = String((code + miss) % 1_000_000).padStart(6, '0');
    await Promise.all([page.waitForResponse('**/auth/verify'), field(page, '6-digit code').fill(wrong)]);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  }
  await expect(page.getByRole('alert')).toContainText(/Too many attempts.*Wait 15 minutes/);
});

test('Check 9, Booth selection persists; booths are edited and archived', async ({
  page,
  vendor,
  openApp,
}) => {
  const boothId = await vendor.addBooth({ name: 'Booth B' });
  await vendor.addItem({ title: 'Oak mirror' });
  await vendor.addItem({ title: 'Jadeite bowl', boothId });
  await openApp();

  await tap(page, 'Booth: All booths');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Booth B' }).click();
  await openTab(page, 'Items');
  await expect(shown(page, 'Jadeite bowl')).toBeVisible();
  await expect(shown(page, 'Oak mirror')).toBeHidden();
  await openTab(page, 'Money');
  await expect(page.getByRole('button', { name: 'Booth: Booth B' })).toBeVisible();
  await restart(page);
  await expect(page.getByRole('button', { name: 'Booth: Booth B' })).toBeVisible();

  await tap(page, 'Account');
  await tap(page, /^Booth B/);
  await field(page, 'Booth name').fill('Back wall');
  await field(page, 'Commission').fill('120');
  await tap(page, 'Save');
  await expect(shown(page, 'Enter a percentage from 0 to 100.')).toBeVisible();
  await page.goBack();
  await tap(page, 'Keep editing');
  await field(page, 'Commission').fill('12,5');
  await tap(page, 'Save');
  await tap(page, /^Back wall/);
  await tap(page, /^Archive booth/);
  await tap(page, 'Archive');
  await expect
    .poll(() => vendor.rows('booths'))
    .toContainEqual(expect.objectContaining({ name: 'Back wall', commissionPct: 12.5, archived: true }));

  await tap(page, 'Back');
  await tap(page, 'Booth: All booths');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([/All booths/, /Booth 12/]);
});

test('Check 10, Offline sync; a sale that another phone beat is kept without its item', async ({
  page,
  vendor,
  openApp,
}) => {
  const itemId = await vendor.addItem({ title: 'Oak mirror' });
  await openApp();
  await tap(page, 'Record sale');
  await goOffline(page);
  await field(page, 'What sold').fill('oak');
  await tap(page, /^Oak mirror/);
  await tap(page, 'Save sale');
  await tap(page, 'Done');
  await openTab(page, 'Items');
  await addFind(page, 'Brass lamp');

  await restart(page);
  await openTab(page, 'Items');
  await expect(shown(page, 'Brass lamp')).toBeVisible();
  await expect(shown(page, /^Pending$/)).toBeVisible();
  await vendor.addSale({ itemId });
  await goOnline(page);
  await expect(shown(page, /^Pending$/)).toBeHidden();
  expect(await vendor.rows('items')).toContainEqual(expect.objectContaining({ title: 'Brass lamp' }));

  await tap(page, 'Waiting to sync: 1 change not accepted');
  await expect(shown(page, '“Oak mirror” is already sold.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Keep as a sale without the item');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect(await vendor.rows('sales')).toContainEqual(
    expect.objectContaining({ itemId: null, freeTitle: 'Oak mirror' }),
  );
});

test('Lost token: five waiting writes sync after sign-in, to the same account only', async ({
  page,
  site,
  vendor,
  openApp,
  signIn,
}) => {
  const neighbour = await site.addVendor('neighbour@example.com');
  const titles = ['Crock', 'Lamp', 'Quilt', 'Radio', 'Trunk'];
  await openApp();
  await openTab(page, 'Items');
  await goOffline(page);
  for (const title of titles) await addFind(page, title);
  await tap(page, 'Account');
  await tap(page, /^Sign out/);
  await expect(shown(page, '5 changes have not been sent')).toBeVisible();
  await tap(page, 'Stay signed in');

  await page.evaluate(() => localStorage.removeItem('token'));
  await restart(page);
  await expect(shown(page, /^Please sign in again/)).toBeVisible();
  await goOnline(page);
  await signIn(neighbour.email);
  await openTab(page, 'Items');
  await expect(shown(page, 'Add your first find')).toBeVisible();
  await tap(page, 'Add item');
  await field(page, 'Title').fill('Half typed');
  await restart(page);
  await tap(page, 'Account');
  await tap(page, /^Sign out/);
  await expect(shown(page, 'You have unsaved work')).toBeVisible();
  await tapInSheet(page, 'Sign out anyway');

  await signIn(vendor.email);
  await expect
    .poll(async () => (await vendor.rows('items')).map(({ title }) => title).sort())
    .toEqual(titles);
  expect(await neighbour.rows('items')).toEqual([]);
});

test('A second tab waits until it is told to take over', async ({ page, context, openApp }) => {
  await openApp();
  await expect(page.getByRole('tab', { name: 'Sales' })).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await tap(second, 'Use it here');
  await expect(second.getByRole('tab', { name: 'Sales' })).toBeVisible();
  await expect(shown(page, 'Open in another tab')).toBeVisible();
});
