import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { openSignedIn, watchForFaults } from './browser';
import type { Account, Vendor } from './client';
import { startSite, type Site } from './site';

export { expect };

/** Sunday, 1 pm on the phones. Every test starts here, whatever the real date, and time runs on from it. */
const START = new Date('2026-03-15T18:00:00Z');

interface Fixtures {
  /** The server's and every device's time. `set` jumps them all, firing any timers that fall due. */
  clock: { now(): Date; set(time: Date | string): Promise<void>; devices: BrowserContext[] };
  site: Site;
  /** vendor@example.com with one booth, for seeding through the API. No page is opened. */
  vendor: Vendor;
  /** Opens `page` already signed in, as `vendor` unless another account is given. */
  openApp(account?: Account): Promise<void>;
  /** Another phone: signed in as `account`, or at the Welcome screen. */
  openDevice(account?: Account): Promise<Page>;
  /** Signs in through the screens, with the code from the email. */
  signIn(email: string, device?: Page): Promise<void>;
  prepareDevice(device: BrowserContext): Promise<void>;
}

export const test = base.extend<Fixtures>({
  async clock({}, use) {
    let offsetMs = START.getTime() - Date.now();
    const now = () => new Date(Date.now() + offsetMs);
    const devices: BrowserContext[] = [];
    async function set(time: Date | string) {
      const jumpMs = new Date(time).getTime() - now().getTime();
      offsetMs += jumpMs;
      for (const { clock } of devices)
        await (jumpMs > 0 ? clock.fastForward(jumpMs) : clock.setSystemTime(now()));
    }
    await use({ now, set, devices });
  },

  async site({ clock }, use) {
    const site = await startSite(clock.now);
    await use(site);
    await site.stop();
  },

  baseURL: ({ site }, use) => use(site.origin),
  vendor: async ({ site }, use) => use(await site.addVendor()),

  async prepareDevice({ site, clock }, use) {
    const faults: string[] = [];
    await use(async (device) => {
      watchForFaults(device, site.origin, (fault) => faults.push(fault));
      await device.clock.install({ time: clock.now() });
      clock.devices.push(device);
    });
    expect(faults, 'No page error, and no request to another origin').toEqual([]);
  },

  async context({ context, prepareDevice }, use) {
    await prepareDevice(context);
    await use(context);
  },

  openApp: ({ page, vendor }, use) => use((account = vendor) => openSignedIn(page, account)),

  async openDevice({ browser, prepareDevice, site }, use) {
    const devices: BrowserContext[] = [];
    await use(async (account) => {
      const device = await browser.newContext();
      devices.push(device);
      await prepareDevice(device);
      const page = await device.newPage();
      await (account ? openSignedIn(page, account) : page.goto(`${site.origin}/app/`));
      return page;
    });
    for (const device of devices) await device.close();
  },

  signIn: ({ page, site }, use) =>
    use(async (email, device = page) => {
      if (!device.url().startsWith(site.origin)) await device.goto(`${site.origin}/app/`);
      await device.getByRole('textbox', { name: 'Email' }).fill(email);
      await device.getByRole('button', { name: 'Send code' }).click();
      const codeField = device.getByRole('textbox', { name: '6-digit code' });
      await codeField.waitFor();
      await codeField.fill(site.inbox.codeFor(email));
      await codeField.waitFor({ state: 'hidden' });
    }),
});
