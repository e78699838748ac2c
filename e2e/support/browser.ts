import type { BrowserContext, BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';
import { findChromium } from '../../scripts/programs.js';
import type { Account } from './client';

export const systemChromium: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
};

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/Chicago',
} satisfies BrowserContextOptions;

/** Reports uncaught errors, breaches of the content policy, and any request to another origin. */
export function watchForFaults(device: BrowserContext, origin: string, report: (fault: string) => void) {
  device.on('weberror', (error) => report(`Page error: ${error.error().stack ?? error.error()}`));
  device.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) report(message.text());
  });
  device.on('request', (request) => {
    const url = new URL(request.url());
    if (/^(http|ws)/.test(url.protocol) && url.origin !== origin) report(`Request to ${url}`);
  });
}

/** Opens the app on a device that has just signed in, and has yet to pull anything. */
export async function openSignedIn(page: Page, { origin, id, email, token }: Account, path = '/app/') {
  // Any document on the origin reaches its storage, and this one starts no app.
  await page.goto(`${origin}/app/sw.js`);
  await page.evaluate(
    ({ token, account }) =>
      new Promise((resolve) => {
        localStorage.setItem('token', token);
        const opening = indexedDB.open('booth-books');
        opening.onupgradeneeded = () => opening.result.createObjectStore('values');
        opening.onsuccess = () => {
          const writing = opening.result.transaction('values', 'readwrite');
          writing.objectStore('values').put(JSON.stringify(account), 'current-account');
          writing.oncomplete = () => resolve(opening.result.close());
        };
      }),
    { token, account: { id, email } },
  );
  await page.goto(origin + path);
}

/** Closes the app and opens it again, once whatever it has begun to store is stored. */
export async function restart(page: Page) {
  await page.evaluate(() =>
    new Promise((resolve) => {
      const opening = indexedDB.open('booth-books');
      // A read waits its turn behind every write.
      opening.onsuccess = () =>
        (opening.result.transaction('values').objectStore('values').count().onsuccess = resolve);
    }).then(() => {}),
  );
  await page.reload();
}

// Chromium's own offline switch can lapse during a reload, so the page's requests are cut off as well.
const cutOffWhileOffline = `{
  const send = fetch;
  fetch = (url, options) => localStorage.offline && !/^(blob|data):/.test(url)
    ? Promise.reject(new TypeError('Failed to fetch'))
    : send(url, options);
}`;

/** Airplane mode, once the app has stored itself for it. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.addInitScript(cutOffWhileOffline);
  await page.evaluate(`${cutOffWhileOffline}; localStorage.offline = 'yes'`);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.evaluate(`delete localStorage.offline`);
  await page.context().setOffline(false);
  await page.evaluate(`dispatchEvent(new Event('online'))`);
}

export const openTab = (page: Page, name: 'Sales' | 'Items' | 'Money' | 'Schedule' | 'Mall') =>
  page.getByRole('tab', { name }).click();
