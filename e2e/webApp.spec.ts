import { goOffline, openTab } from './support/browser';
import { words } from './support/controls';
import { expect, test } from './support/test';

test('after one visit the web app reloads with no connection, screens never yet opened included', async ({
  page,
  vendor,
  signIn,
}) => {
  await page.goto('/');
  await signIn(vendor.email);
  await expect(page.getByRole('button', { name: /^Booth: / })).toBeVisible();

  await goOffline(page);
  await page.reload();
  await openTab(page, 'Money');
  await page.getByRole('button', { name: 'Account' }).click();
  await expect(words(page, 'Accounting sync (coming soon)')).toBeVisible();
  expect(
    await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'error').length),
  ).toBe(0);
});
